import { and, desc, eq, notInArray, sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import { v7 as createUuid } from 'uuid';
import { isWarning } from '@/domain/fileImport/importIssues';
import { countOutcomes, type ImportCounts, type ImportRun } from '@/domain/fileImport/importRun';
import { isInWorkspace } from '../conditions';
import { importChanges, importRuns } from '../schema/imports';
import { runTransaction, type WorkspaceStore } from '../workspaceStore';

const RETAINED_RUN_COUNT = 5;
const RETAINED_ISSUE_COUNT = 1000;

export type NewImportRun = Pick<
  ImportRun,
  'fileName' | 'recordType' | 'recordCount' | 'skippedCount' | 'issues'
>;

/** Returns the new run's id. The oldest runs are removed, and can then no longer be undone. */
export function createImportRun(store: WorkspaceStore, run: NewImportRun): Promise<string> {
  return runTransaction(store, async (transaction) => {
    const { orm } = transaction.database;
    const id = createUuid();
    await orm.insert(importRuns).values({
      ...run,
      ...countOutcomes([]),
      id,
      workspaceId: store.workspaceId,
      startedAt: new Date(store.getDeviceTime()).toISOString(),
      issues: sortBy(run.issues, [isWarning]).slice(0, RETAINED_ISSUE_COUNT),
      isUndone: false,
    });
    const retainedIds = (await listImportRuns(transaction)).map((retainedRun) => retainedRun.id);
    await orm
      .delete(importRuns)
      .where(and(isInWorkspace(store, importRuns), notInArray(importRuns.id, retainedIds)));
    await orm
      .delete(importChanges)
      .where(
        and(isInWorkspace(store, importChanges), notInArray(importChanges.runId, retainedIds)),
      );
    transaction.database.publishChange('import');
    return id;
  });
}

/** The latest run comes first. */
export function listImportRuns(store: WorkspaceStore): Promise<ImportRun[]> {
  return store.database.orm
    .select()
    .from(importRuns)
    .where(isInWorkspace(store, importRuns))
    .orderBy(desc(importRuns.id))
    .limit(RETAINED_RUN_COUNT);
}

export async function addImportCounts(
  store: WorkspaceStore,
  runId: string,
  counts: ImportCounts,
): Promise<void> {
  await store.database.orm
    .update(importRuns)
    .set({
      createdCount: sql`${importRuns.createdCount} + ${counts.createdCount}`,
      updatedCount: sql`${importRuns.updatedCount} + ${counts.updatedCount}`,
      unchangedCount: sql`${importRuns.unchangedCount} + ${counts.unchangedCount}`,
    })
    .where(eq(importRuns.id, runId));
  store.database.publishChange('import');
}

export async function markImportUndone(store: WorkspaceStore, runId: string): Promise<void> {
  await store.database.orm
    .update(importRuns)
    .set({ isUndone: true })
    .where(eq(importRuns.id, runId));
  store.database.publishChange('import');
}
