import {
  type FileErrorCode,
  MAX_COLUMN_COUNT,
  MAX_FILE_MEGABYTES,
  MAX_ROW_COUNT,
  type RowIssue,
} from '@/domain/fileImport/importIssues';
import { MAX_TEXT_LENGTH } from '@/domain/records';
import { MAX_TAG_NAME_LENGTH } from '@/domain/tags/tag';
import type { Translate } from './messages';

const FILE_LIMITS: Partial<Record<FileErrorCode, number>> = {
  tooLarge: MAX_FILE_MEGABYTES,
  tooManyRows: MAX_ROW_COUNT,
  tooManyColumns: MAX_COLUMN_COUNT,
};

export function translateFileError(t: Translate, code: FileErrorCode): string {
  return t(`fileImport.fileErrors.${code}`, { max: FILE_LIMITS[code] ?? '' });
}

export function translateRowIssue(t: Translate, { code, value }: RowIssue): string {
  const max = code === 'tagTooLong' ? MAX_TAG_NAME_LENGTH : MAX_TEXT_LENGTH;
  return t(`fileImport.rowIssues.${code}`, { value, max });
}
