import {
  type FileErrorCode,
  MAX_COLUMN_COUNT,
  MAX_FILE_MEGABYTES,
  MAX_ROW_COUNT,
  type RowIssue,
  type RowIssueCode,
} from '@/domain/fileImport/importIssues';
import { MAX_TEXT_LENGTH } from '@/domain/records';
import { MAX_TAG_NAME_LENGTH } from '@/domain/tags/tag';
import { MAX_VISIT_INTERVAL_WEEKS } from '@/domain/visits/visitInterval';
import type { Translate } from './messages';

const FILE_LIMITS: Partial<Record<FileErrorCode, number>> = {
  tooLarge: MAX_FILE_MEGABYTES,
  tooManyRows: MAX_ROW_COUNT,
  tooManyColumns: MAX_COLUMN_COUNT,
};

const VALUE_LIMITS: Partial<Record<RowIssueCode, number>> = {
  tooLong: MAX_TEXT_LENGTH,
  tagTooLong: MAX_TAG_NAME_LENGTH,
  invalidVisitInterval: MAX_VISIT_INTERVAL_WEEKS,
};

export function translateFileError(t: Translate, code: FileErrorCode): string {
  return t(`fileImport.fileErrors.${code}`, { max: FILE_LIMITS[code] ?? '' });
}

export function translateRowIssue(t: Translate, { code, value }: RowIssue): string {
  return t(`fileImport.rowIssues.${code}`, { value, max: VALUE_LIMITS[code] ?? '' });
}
