import { and, eq, sql } from 'drizzle-orm';
import type { EntityName } from '@/domain/entities';
import { isInWorkspace } from '../database/conditions';
import { ENTITY_NAMES, ENTITY_TABLES } from '../database/entityTables';
import { syncStaleRecords } from '../database/schema/syncStates';
import type { WorkspaceStore } from '../database/workspaceStore';
import { evictRecords } from './localRecords';
import { hasIdOf } from './opQueue';
import { listRejectedCreateIds } from './rejections';
import { updateSyncState } from './syncState';

/** Starts a mark and sweep: any record may be one whose tombstone the server has purged. */
export async function markAllRecordsStale(store: WorkspaceStore): Promise<void> {
  for (const entity of ENTITY_NAMES) {
    const table = ENTITY_TABLES[entity];
    await store.database.orm.run(sql`
      INSERT OR IGNORE INTO ${syncStaleRecords}
      SELECT ${table.workspaceId}, ${entity}, ${table.id} FROM ${table}
      WHERE ${isInWorkspace(store, table)}`);
  }
  await updateSyncState(store, { hasStaleRecords: true });
}

export async function unmarkStaleRecords(
  store: WorkspaceStore,
  entity: EntityName,
  records: { id: string }[],
): Promise<void> {
  await store.database.orm
    .delete(syncStaleRecords)
    .where(
      and(
        isInWorkspace(store, syncStaleRecords),
        eq(syncStaleRecords.entity, entity),
        hasIdOf(syncStaleRecords, records),
      ),
    );
}

/** Evicts what the full pull did not return. The queue must be empty, or it would evict creates. */
export async function sweepStaleRecords(store: WorkspaceStore): Promise<void> {
  const retainedIds = await listRejectedCreateIds(store);
  const staleKeys = await store.database.orm
    .select({ entity: syncStaleRecords.entity, entityId: syncStaleRecords.id })
    .from(syncStaleRecords)
    .where(isInWorkspace(store, syncStaleRecords));
  const purgedKeys = staleKeys.filter((key) => !retainedIds.has(key.entityId));
  await evictRecords(store, purgedKeys);
  await clearStaleMarks(store);
}

export async function clearStaleMarks(store: WorkspaceStore): Promise<void> {
  await store.database.orm.delete(syncStaleRecords).where(isInWorkspace(store, syncStaleRecords));
  await updateSyncState(store, { hasStaleRecords: false });
}
