import { once } from 'es-toolkit';
import { type ImportField, type ImportRecordType, isAddressField } from '../importFields';
import { buildNameIndex, toLookupKey } from '../lookupKey';
import { AMBIGUOUS_TITLE_NAMES, CONTACT_HEADER_NAMES, DEAL_HEADER_NAMES } from './headerNames';

const MAX_HEADER_LENGTH = 100;

/** The prefixes that tell several addresses of one row apart, the preferred one first. */
export const ADDRESS_GROUPS = [
  'business',
  'work',
  'mailing',
  'company',
  'billing',
  'shipping',
  'address1',
  'address2',
  'address3',
  'organization',
  'home',
  'other',
];

const OBJECT_PREFIX = /^(person|contact|deal|opportunity|organi[sz]ation)/;
const ADDRESS_AFFIXES = new RegExp(
  `^(person|contact|deal)?(${ADDRESS_GROUPS.join('|')})?(address(?=.))?|of(postal|company)?address$|geschaftlich$`,
  'g',
);
const CHANNEL_AFFIXES =
  /^(business|work|office|home|other|primary|secondary|company|main|direct|mobile|cell|car)+|\d|(work|home|other|mobile|value|geschaftlich|privat)$/g;
const DEAL_EVIDENCE: ImportField[] = ['title', 'value', 'stage', 'probability', 'expectedClose'];

const getHeaderIndexes = once(() => ({
  contact: buildNameIndex(CONTACT_HEADER_NAMES),
  deal: buildNameIndex({ ...CONTACT_HEADER_NAMES, ...DEAL_HEADER_NAMES }),
  ambiguousTitle: buildNameIndex({ title: AMBIGUOUS_TITLE_NAMES }),
}));

export function findHeaderField(header: string, recordType: ImportRecordType): ImportField | null {
  if (header.length > MAX_HEADER_LENGTH) {
    return null;
  }
  const index = getHeaderIndexes()[recordType];
  const key = toLookupKey(header.replace(/[(（[].*/, ''));
  const unprefixedKey = key.replace(OBJECT_PREFIX, '');
  const addressField = index.get(key.replace(ADDRESS_AFFIXES, ''));
  const channelField = index.get(unprefixedKey.replace(CHANNEL_AFFIXES, ''));
  return (
    index.get(key) ??
    index.get(unprefixedKey) ??
    (isAddressField(addressField) ? addressField : null) ??
    (channelField === 'email' || channelField === 'phone' ? channelField : null)
  );
}

/** Returns an empty string for a header without a prefix. */
export function getAddressGroup(header: string): string {
  const key = toLookupKey(header);
  return ADDRESS_GROUPS.find((group) => key !== group && key.startsWith(group)) ?? '';
}

export function detectRecordType(headers: string[]): ImportRecordType {
  const fields = headers.map((header) => findHeaderField(header, 'deal'));
  const evidenceCount = DEAL_EVIDENCE.filter((field) => fields.includes(field)).length;
  const isTitledAmount =
    fields.includes('value') &&
    headers.some(isAmbiguousTitle) &&
    !fields.includes('phone') &&
    !fields.some(isAddressField);
  return evidenceCount >= 2 || isTitledAmount ? 'deal' : 'contact';
}

/** Returns the field of each column, or null for a column that is not imported. */
export function mapHeaders(
  headers: string[],
  recordType: ImportRecordType,
): (ImportField | null)[] {
  const fields = headers.map((header) => findHeaderField(header, recordType));
  if (recordType === 'deal' && !fields.includes('title')) {
    const candidateIndexes = [...headers.keys()].filter((index) =>
      isAmbiguousTitle(headers[index] ?? ''),
    );
    const titleIndex = candidateIndexes.find((index) => !fields[index]) ?? candidateIndexes[0];
    if (titleIndex !== undefined) {
      fields[titleIndex] = 'title';
    }
  }
  // "Name" beside "Vorname" is the last name, and "Nombre" beside "Apellidos" is the first name.
  const nameIndex = headers.findIndex(
    (header, index) => fields[index] === 'fullName' && isAmbiguousTitle(header),
  );
  if (nameIndex >= 0 && fields.includes('firstName') !== fields.includes('lastName')) {
    fields[nameIndex] = fields.includes('firstName') ? 'lastName' : 'firstName';
  }
  // Without a stage column, "Status" usually holds stages. The stage mapping covers won and lost.
  return fields.includes('stage')
    ? fields
    : fields.map((field) => (field === 'status' ? 'stage' : field));
}

function isAmbiguousTitle(header: string): boolean {
  return getHeaderIndexes().ambiguousTitle.has(toLookupKey(header));
}
