const ADDRESS_FIELDS = [
  'address',
  'street',
  'houseNumber',
  'line2',
  'city',
  'postalCode',
  'region',
  'country',
  'latitude',
  'longitude',
  'coordinates',
] as const;

const CONTACT_FIELDS = [
  'fullName',
  'firstName',
  'lastName',
  'company',
  'email',
  'phone',
  'tags',
  ...ADDRESS_FIELDS,
  'visitIntervalWeeks',
] as const;

const DEAL_FIELDS = [
  'title',
  'value',
  'currency',
  'stage',
  'status',
  'probability',
  'expectedClose',
  'closedAt',
  'lostReason',
] as const;

/** The fields to which a column can be mapped. A row of a deal file also describes its contact. */
export const IMPORT_FIELDS = {
  contact: CONTACT_FIELDS,
  deal: [...DEAL_FIELDS, ...CONTACT_FIELDS],
} as const;

export type ImportRecordType = keyof typeof IMPORT_FIELDS;
export type ImportField = (typeof IMPORT_FIELDS.deal)[number];

/** The non-empty texts of one CSV row or one vCard. A single-valued field uses the first. */
export type FieldValues = Partial<Record<ImportField, string[]>>;

export function isAddressField(field: ImportField | null | undefined): boolean {
  return ADDRESS_FIELDS.some((addressField) => addressField === field);
}
