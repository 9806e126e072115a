import type { Instant } from '../records';
import type { ImportRecordType } from './importFields';
import type { RowIssue } from './importIssues';

/** What became of the rows that have been stored. */
export interface ImportCounts {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
}

export const EMPTY_COUNTS: ImportCounts = { createdCount: 0, updatedCount: 0, unchangedCount: 0 };

export interface ImportRun extends ImportCounts {
  id: string;
  fileName: string;
  recordType: ImportRecordType;
  startedAt: Instant;
  /** The number of valid rows. */
  recordCount: number;
  skippedCount: number;
  issues: RowIssue[];
  isUndone: boolean;
}

export type ImportStatus = 'running' | 'interrupted' | 'finished' | 'undone';

export function countStoredRows(counts: ImportCounts): number {
  return counts.createdCount + counts.updatedCount + counts.unchangedCount;
}

/** `isActive` is not stored, so a run that ended with the app's process shows as interrupted. */
export function getImportStatus(run: ImportRun, isActive: boolean): ImportStatus {
  if (run.isUndone) {
    return 'undone';
  }
  if (countStoredRows(run) === run.recordCount) {
    return 'finished';
  }
  return isActive ? 'running' : 'interrupted';
}
