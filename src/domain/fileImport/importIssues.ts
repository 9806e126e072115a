import type { FieldValues } from './importFields';

export const MAX_FILE_MEGABYTES = 50;
export const MAX_ROW_COUNT = 100_000;
export const MAX_COLUMN_COUNT = 1000;

/** What a decoder puts in place of bytes that are invalid in its encoding. */
export const REPLACEMENT_CHARACTER = '\ufffd';

export type FileErrorCode =
  'tooLarge' | 'tooManyRows' | 'tooManyColumns' | 'spreadsheet' | 'notText' | 'empty';

/** The whole file is refused. */
export class ImportFileError extends Error {
  constructor(readonly code: FileErrorCode) {
    super(`import file is refused with code ${code}`);
  }
}

/** A shared workspace has no stages until the owner's device has pushed them and this one has pulled. */
export class MissingStagesError extends Error {
  constructor() {
    super('importing deals requires at least 1 stage, got 0');
  }
}

/** The record is imported without the value. */
const WARNING_CODES = [
  'invalidEmail',
  'invalidPhone',
  'invalidCoordinates',
  'invalidVisitInterval',
  'unknownCountry',
  'missingAmount',
  'tagTooLong',
  'tooManyValues',
] as const;

/** The row is skipped. */
type RowErrorCode =
  | 'encoding'
  | 'unclosedQuote'
  | 'extraCells'
  | 'notARecord'
  | 'incompleteCard'
  | 'tooLong'
  | 'nameRequired'
  | 'titleRequired'
  | 'contactRequired'
  | 'invalidAmount'
  | 'ambiguousAmount'
  | 'invalidCurrency'
  | 'invalidProbability'
  | 'invalidStatus'
  | 'invalidDate'
  | 'ambiguousDate';

export type RowIssueCode = RowErrorCode | (typeof WARNING_CODES)[number];

export interface RowIssue {
  rowNumber: number;
  code: RowIssueCode;
  /** The text that caused the issue. */
  value: string;
}

export type ReportIssue = (code: RowIssueCode, value?: string) => void;

export interface SourceRow {
  /** The row's number in a spreadsheet, or the card's position in a vCard file. */
  rowNumber: number;
  values: FieldValues;
  /** Set when the row's structure is invalid, so that `values` cannot be trusted. */
  error?: Omit<RowIssue, 'rowNumber'>;
}

export function isWarning({ code }: RowIssue): boolean {
  return WARNING_CODES.some((warningCode) => warningCode === code);
}
