import { compact, mapValues } from 'es-toolkit';
import { cleanText } from '../cellText';
import type { FieldValues } from '../importFields';
import type { SourceRow } from '../importIssues';
import {
  type ContentLine,
  decodeValue,
  parseContentLines,
  splitValue,
  unescapeValue,
} from './contentLines';

export function isVcardText(text: string): boolean {
  return /^BEGIN: *VCARD/im.test(text.slice(0, 4096));
}

/** Yields one row for each card of a vCard 2.1, 3.0 or 4.0 file. */
export function* parseVcardRows(text: string, encoding: string): Generator<SourceRow> {
  let rowNumber = 0;
  for (const lines of groupLinesByCard(text)) {
    rowNumber += 1;
    yield lines.some(({ name }) => name === 'END')
      ? { rowNumber, values: readCard(lines, encoding) }
      : { rowNumber, values: {}, error: { code: 'incompleteCard', value: '' } };
  }
}

function* groupLinesByCard(text: string): Generator<ContentLine[]> {
  let lines: ContentLine[] | null = null;
  let isInAgent = false;
  for (const line of parseContentLines(text)) {
    // Version 2.1 nests the card of a person's assistant below an AGENT property.
    if (isInAgent || (line.name === 'BEGIN' && lines?.at(-1)?.name === 'AGENT')) {
      isInAgent = line.name !== 'END';
    } else if (line.name === 'BEGIN') {
      if (lines) {
        yield lines;
      }
      lines = [];
    } else {
      lines?.push(line);
    }
  }
  if (lines) {
    yield lines;
  }
}

function readCard(lines: ContentLine[], encoding: string): FieldValues {
  const getLines = (name: string): ContentLine[] =>
    lines.filter((line) => line.name === name && /[^;\s]/.test(line.value));
  const getTexts = (name: string): string[] =>
    getLines(name).map((line) => unescapeValue(decodeValue(line, encoding)));
  const getComponents = (name: string): string[] => {
    const candidates = getLines(name);
    const line =
      candidates.find(({ parameters }) => /PREF(?!=[2-9])/.test(parameters)) ?? candidates[0];
    return line ? splitValue(decodeValue(line, encoding), ';') : [];
  };

  const [lastName, firstName] = getComponents('N');
  const [company] = getComponents('ORG');
  const [postOfficeBox, extendedAddress, street, city, region, postalCode, country] =
    getComponents('ADR');
  const textsByField = {
    firstName: [firstName],
    lastName: [lastName],
    // The card of a company repeats the company as its formatted name.
    fullName: getTexts('FN').filter((name) => name.trim() !== company?.trim()),
    company: [company],
    email: getTexts('EMAIL'),
    phone: getTexts('TEL'),
    tags: getLines('CATEGORIES').flatMap((line) => splitValue(decodeValue(line, encoding), ',')),
    address: getLines('ADR').length === 0 ? getTexts('LABEL') : [],
    street: [street],
    line2: [extendedAddress, postOfficeBox],
    city: [city],
    region: [region],
    postalCode: [postalCode],
    country: [country],
    coordinates: getTexts('GEO'),
  };
  return mapValues(textsByField, (texts) => compact(texts.map((text = '') => cleanText(text))));
}
