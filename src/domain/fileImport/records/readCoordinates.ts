import type { Coordinates } from '../../geo/coordinates';
import { joinNonEmpty } from '../../text';
import type { FieldValues } from '../importFields';
import type { ReportIssue } from '../importIssues';
import { getText } from './readRow';

export function readCoordinates(values: FieldValues, reportIssue: ReportIssue): Coordinates | null {
  const pair = getText(values, 'coordinates');
  const texts = pair
    ? pair.replace(/^geo:/i, '').split(pair.includes('.') ? /[,; ]+/ : /; *|,? +/)
    : [getText(values, 'latitude'), getText(values, 'longitude')];
  const [lat = NaN, lng = NaN] = texts.map(parseDegrees);
  // Other tools write 0, 0 for a record that they have not geocoded.
  if (!texts.some(Boolean) || (lat === 0 && lng === 0)) {
    return null;
  }
  if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180) {
    return { lat, lng };
  }
  reportIssue('invalidCoordinates', joinNonEmpty(texts, ', '));
  return null;
}

function parseDegrees(text: string): number {
  const decimalText = text.normalize('NFKC').replace(',', '.').replace('−', '-').replace(/°$/, '');
  return decimalText ? Number(decimalText) : NaN;
}
