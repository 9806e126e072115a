import { countBy } from 'es-toolkit';
import type { Instant } from '../records';
import type { ImportRecordType } from './importFields';
import type { RowIssue } from './importIssues';

/** What became of the rows that have been stored. */
export interface ImportCounts {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
}

export type RowOutcome = 'created' | 'updated' | 'unchanged';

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

export function countOutcomes(outcomes: RowOutcome[]): ImportCounts {
  const { created = 0, updated = 0, unchanged = 0 } = countBy(outcomes, (outcome) => outcome);
  return { createdCount: created, updatedCount: updated, unchangedCount: unchanged };
}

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
