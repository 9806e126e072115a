import { and } from 'drizzle-orm';
import { compact, groupBy } from 'es-toolkit';
import type { EntityName } from '@/domain/entities';
import { applyOps } from '@/domain/sync/applyOp';
import type { SyncOp } from '@/domain/sync/syncOp';
import { isInWorkspace, isOneOf } from '../database/conditions';
import { ENTITY_NAMES, ENTITY_TABLES, storeRecords } from '../database/entityTables';
import { getRecordsById } from '../database/recordReads';
import type { WorkspaceStore } from '../database/workspaceStore';

type RecordKey = Pick<SyncOp, 'entity' | 'entityId'>;

export function listRecordIds(keys: RecordKey[], entity: EntityName): string[] {
  return keys.filter((key) => key.entity === entity).map((key) => key.entityId);
}

/** Removes rows from this device only: it leaves no tombstone and queues no op. */
export async function evictRecords(store: WorkspaceStore, keys: RecordKey[]): Promise<void> {
  for (const entity of new Set(keys.map((key) => key.entity))) {
    const table = ENTITY_TABLES[entity];
    await store.database.orm
      .delete(table)
      .where(and(isInWorkspace(store, table), isOneOf(table.id, listRecordIds(keys, entity))));
    store.database.publishChange(entity);
  }
}

/** Applies `ops` to the stored records without queueing them. */
export async function replayOps(store: WorkspaceStore, ops: SyncOp[]): Promise<void> {
  for (const entity of ENTITY_NAMES) {
    const opsByRecordId = groupOpsByRecordId(ops, entity);
    const recordsById = await getRecordsById(store, entity, Object.keys(opsByRecordId));
    const records = Object.entries(opsByRecordId).map(([id, recordOps]) =>
      applyOps(recordsById.get(id), recordOps),
    );
    await storeRecords(store.database, entity, compact(records));
  }
}

export function groupOpsByRecordId(ops: SyncOp[], entity: EntityName): Record<string, SyncOp[]> {
  const entityOps = ops.filter((op) => op.entity === entity);
  return groupBy(entityOps, (op) => op.entityId);
}
