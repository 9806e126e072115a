import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { omit } from 'es-toolkit';
import { MAX_BATCH_OP_COUNT, takeBatch } from '@/domain/sync/batch';
import type { SyncOp } from '@/domain/sync/syncOp';
import { isInWorkspace, isOneOf, type StoreScope } from '../database/conditions';
import { prepareQuery, STORE_PLACEHOLDERS } from '../database/preparedQuery';
import { syncOps } from '../database/schema/syncOps';
import type { WorkspaceStore } from '../database/workspaceStore';

const OP_COLUMNS = omit(getTableColumns(syncOps), ['sequence']);

/** Matches the ops or rejections of the store's user in the store's workspace. */
export function isOwnOp(
  store: StoreScope,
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

const getRecordOpsQuery = prepareQuery((orm) =>
  orm
    .select(OP_COLUMNS)
    .from(syncOps)
    .where(
      and(
        isOwnOp(STORE_PLACEHOLDERS, syncOps),
        isOneOf(syncOps.entityId, sql.placeholder('recordIds')),
      ),
    )
    // The unary plus stops SQLite from scanning the whole queue in order to avoid a sort.
    .orderBy(sql`+${syncOps.sequence}`),
);

export function listPendingOpsOfRecords(
  store: WorkspaceStore,
  recordIds: string[],
): Promise<SyncOp[]> {
  return getRecordOpsQuery(store.database).all({ ...store, recordIds });
}

const getAnyOpQuery = prepareQuery((orm) =>
  orm
    .select({ sequence: syncOps.sequence })
    .from(syncOps)
    .where(isOwnOp(STORE_PLACEHOLDERS, syncOps))
    .limit(1),
);

export async function hasPendingOps(store: WorkspaceStore): Promise<boolean> {
  return (await getAnyOpQuery(store.database).get(store)) !== undefined;
}

const getOldestOpsQuery = prepareQuery((orm) =>
  orm
    .select({ ...OP_COLUMNS, byteCount: sql<number>`length(CAST(${syncOps.payload} AS BLOB))` })
    .from(syncOps)
    .where(isOwnOp(STORE_PLACEHOLDERS, syncOps))
    .orderBy(syncOps.sequence)
    .limit(MAX_BATCH_OP_COUNT),
);

export async function readNextBatch(store: WorkspaceStore): Promise<SyncOp[]> {
  return takeBatch(await getOldestOpsQuery(store.database).all(store));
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
