import { MAX_TEXT_LENGTH } from '../../records';
import { abbreviateText } from '../cellText';
import type { FieldValues, ImportField } from '../importFields';
import {
  isWarning,
  REPLACEMENT_CHARACTER,
  type ReportIssue,
  type RowIssue,
  type SourceRow,
} from '../importIssues';

export type RecordReader<ImportedRecord> = (
  values: FieldValues,
  reportIssue: ReportIssue,
) => ImportedRecord;

export interface RowResult<ImportedRecord> {
  /** Null when the row is skipped. `issues` then contains only the reason. */
  record: ImportedRecord | null;
  issues: RowIssue[];
}

export function readRow<ImportedRecord>(
  row: SourceRow,
  readRecord: RecordReader<ImportedRecord>,
): RowResult<ImportedRecord> {
  const issues: RowIssue[] = [];
  const reportIssue: ReportIssue = (code, text = '') => {
    issues.push({ rowNumber: row.rowNumber, code, value: abbreviateText(text) });
  };

  const rowError = findRowError(row);
  if (rowError) {
    reportIssue(rowError.code, rowError.value);
    return { record: null, issues };
  }
  const record = readRecord(row.values, reportIssue);
  const valueError = issues.find((issue) => !isWarning(issue));
  return valueError ? { record: null, issues: [valueError] } : { record, issues };
}

/** Returns the field's first value on one line, or an empty string. */
export function getText(values: FieldValues, field: ImportField): string {
  return values[field]?.[0]?.replace(/ *\n\s*/g, ' ') ?? '';
}

export function findRowError({ values, error }: SourceRow): SourceRow['error'] {
  for (const texts of Object.values(values)) {
    for (const value of texts) {
      if (value.includes(REPLACEMENT_CHARACTER)) {
        return { code: 'encoding', value };
      }
      if (value.length > MAX_TEXT_LENGTH) {
        return { code: 'tooLong', value };
      }
    }
  }
  return error;
}
