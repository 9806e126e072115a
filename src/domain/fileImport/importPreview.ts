import type { DecimalSeparator } from '../money/parseAmount';
import type { CsvTable } from './csv/csvLayout';
import type { CsvMapping } from './csv/csvMapping';
import type { ImportField, ImportRecordType } from './importFields';
import { isWarning, REPLACEMENT_CHARACTER, type RowIssue, type SourceRow } from './importIssues';
import type { DealFormats } from './records/dealFormats';
import type { ImportedContact } from './records/readContact';
import type { ImportedDeal } from './records/readDeal';
import type { ImportStage, StageTarget } from './records/stageMapping';
import type { DateOrder } from './values/dateText';

export const DEFAULT_ENCODING = 'utf-8';

/** The encodings in which spreadsheets and mail programs save text in the app's regions. */
export const ENCODINGS = [
  DEFAULT_ENCODING,
  'windows-1252',
  'macintosh',
  'windows-1250',
  'shift_jis',
  'gb18030',
  'big5',
  'euc-kr',
] as const;

export type ImportSource =
  { format: 'csv'; table: CsvTable } | { format: 'vcard'; rows: SourceRow[] };

/** What the user has changed in the preview. Everything else is automatic. */
export interface ImportChoices {
  encoding?: string;
  recordType?: ImportRecordType;
  hasHeaderRow?: boolean;
  fieldsByColumn?: Record<number, ImportField | null>;
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
  /** Pairs of a stage name in the file and its target. A later pair replaces an earlier one. */
  stageTargets?: [string, StageTarget][];
  currency?: string;
  /** For addresses without a country. */
  countryCode?: string;
  /** For deals that name no contact. */
  fallbackContactId?: string;
}

/** The workspace's data that reading deals depends on. */
export interface ImportContext {
  stages: ImportStage[];
  currency: string;
  /** By lower-case address. */
  contactIdsByEmail: Map<string, string>;
  /** By normalized name. */
  contactIdsByCompany: Map<string, string>;
}

export interface ImportPreview {
  recordType: ImportRecordType;
  /** Null for a vCard file. */
  mapping: CsvMapping | null;
  /** Null for contacts. */
  dealFormats: DealFormats | null;
  contacts: ImportedContact[];
  deals: ImportedDeal[];
  issues: RowIssue[];
}

export function countRecords({ contacts, deals }: ImportPreview): number {
  return contacts.length + deals.length;
}

export function countSkippedRows({ issues }: ImportPreview): number {
  return issues.filter((issue) => !isWarning(issue)).length;
}

/** Counts the deals that need a fallback contact, or have been given `fallbackContactId`. */
export function countDealsWithoutContact(
  { deals, issues }: ImportPreview,
  fallbackContactId?: string,
): number {
  const assignedDeals = deals.filter(({ contactId }) => contactId === fallbackContactId);
  return assignedDeals.length + issues.filter(({ code }) => code === 'contactRequired').length;
}

export function hasEncodingError({ issues, mapping }: ImportPreview): boolean {
  return (
    issues.some(({ code }) => code === 'encoding') ||
    Boolean(mapping?.columns.some(({ header }) => header.includes(REPLACEMENT_CHARACTER)))
  );
}

/** True until the user has chosen the date order or the decimal separator that a row needs. */
export function hasAmbiguousValues({ issues }: ImportPreview): boolean {
  return issues.some(({ code }) => code === 'ambiguousDate' || code === 'ambiguousAmount');
}
