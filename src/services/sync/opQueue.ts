import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { omit } from 'es-toolkit';
import { MAX_BATCH_OP_COUNT, takeBatch } from '@/domain/sync/batch';
import type { SyncOp } from '@/domain/sync/syncOp';
import { isInWorkspace, isOneOf } from '../database/conditions';
import { syncOps } from '../database/schema/syncOps';
import type { WorkspaceStore } from '../database/workspaceStore';

const OP_COLUMNS = omit(getTableColumns(syncOps), ['sequence']);

/** Matches the ops or rejections of the store's user in the store's workspace. */
export function isOwnOp(
  store: WorkspaceStore,
  table: { workspaceId: SQLiteColumn; userId: SQLiteColumn },
): SQL | undefined {
  return and(isInWorkspace(store, table), eq(table.userId, store.userId));
}

export function hasIdOf(table: { id: SQLiteColumn }, rows: { id: string }[]): SQL {
  const ids = rows.map((row) => row.id);
  return isOneOf(table.id, ids);
}

export function listPendingOps(store: WorkspaceStore): Promise<SyncOp[]> {
  return store.database.orm
    .select(OP_COLUMNS)
    .from(syncOps)
    .where(isOwnOp(store, syncOps))
    .orderBy(syncOps.sequence);
}

export function listPendingOpsOfRecords(
  store: WorkspaceStore,
  recordIds: string[],
): Promise<SyncOp[]> {
  // The unary plus stops SQLite from scanning the whole queue in order to avoid a sort.
  return store.database.orm
    .select(OP_COLUMNS)
    .from(syncOps)
    .where(and(isOwnOp(store, syncOps), isOneOf(syncOps.entityId, recordIds)))
    .orderBy(sql`+${syncOps.sequence}`);
}

export async function hasPendingOps(store: WorkspaceStore): Promise<boolean> {
  const rows = await store.database.orm
    .select({ sequence: syncOps.sequence })
    .from(syncOps)
    .where(isOwnOp(store, syncOps))
    .limit(1);
  return rows.length > 0;
}

export async function readNextBatch(store: WorkspaceStore): Promise<SyncOp[]> {
  const queue = await store.database.orm
    .select({ ...OP_COLUMNS, byteCount: sql<number>`length(CAST(${syncOps.payload} AS BLOB))` })
    .from(syncOps)
    .where(isOwnOp(store, syncOps))
    .orderBy(syncOps.sequence)
    .limit(MAX_BATCH_OP_COUNT);
  return takeBatch(queue);
}

export async function incrementAttempts(store: WorkspaceStore, ops: SyncOp[]): Promise<void> {
  await store.database.orm
    .update(syncOps)
    .set({ attempts: sql`${syncOps.attempts} + 1` })
    .where(hasIdOf(syncOps, ops));
}

export async function dequeueOps(store: WorkspaceStore, ops: SyncOp[]): Promise<void> {
  await store.database.orm.delete(syncOps).where(hasIdOf(syncOps, ops));
  store.database.publishChange('syncOp');
}
