import { compact } from 'es-toolkit';
import type { Address } from '../../contacts/address';
import { MAX_TEXT_LENGTH } from '../../records';
import { joinNonEmpty, normalizeText } from '../../text';
import type { FieldValues } from '../importFields';
import type { ReportIssue } from '../importIssues';
import { findCountryCode } from '../values/countries';
import { type AddressParts, splitAddress } from '../values/splitAddress';
import { getText } from './readRow';

const HOUSE_NUMBER_FIRST_COUNTRIES = new Set(['US', 'CA', 'GB', 'IE', 'AU', 'NZ', 'FR', 'LU']);

export function readAddress(
  values: FieldValues,
  defaultCountryCode: string,
  reportIssue: ReportIssue,
): Address | null {
  const parts = readAddressParts(values);
  const getPart = (field: keyof AddressParts): string =>
    getText(values, field) || (parts[field] ?? '');
  const [street = '', ...otherLines] = compact(
    (values.street?.[0] ?? parts.street ?? '').split('\n').map((line) => line.trim()),
  );
  const lines = {
    line2: joinNonEmpty([...otherLines, ...(values.line2 ?? [])], ', ') || null,
    city: getPart('city'),
    postalCode: getPart('postalCode'),
    region: getPart('region') || null,
  };
  if (!street && !Object.values(lines).some(Boolean)) {
    return null;
  }

  const country = getPart('country');
  const countryCode = country ? (findCountryCode(country) ?? '') : defaultCountryCode;
  if (country && !countryCode) {
    reportIssue('unknownCountry', country);
  }
  const houseNumber = values.street ? getText(values, 'houseNumber') : '';
  const line1 = joinNonEmpty(
    HOUSE_NUMBER_FIRST_COUNTRIES.has(countryCode) ? [houseNumber, street] : [street, houseNumber],
    ' ',
  );
  const longLine = [line1, lines.line2].find((line) => line && line.length > MAX_TEXT_LENGTH);
  if (longLine) {
    reportIssue('tooLong', longLine);
  }
  return { line1, ...lines, countryCode };
}

/** An "Address" column holds the whole address, or only the street when the city has a column. */
function readAddressParts(values: FieldValues): AddressParts {
  const text = values.address?.[0];
  if (!text) {
    return {};
  }
  const parts = splitAddress(text);
  const city = getText(values, 'city');
  if (!city || normalizeText(city) === normalizeText(parts.city ?? '')) {
    return parts;
  }
  return { street: joinNonEmpty([text, getText(values, 'houseNumber')], ' ') };
}
