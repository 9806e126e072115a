import { isEqual } from 'es-toolkit';
import type { EntityName, EntityRecord } from '@/domain/entities';
import { applyOp } from '@/domain/sync/applyOp';
import type { SyncOp } from '@/domain/sync/syncOp';
import type { SyncResponse } from '../api/sync';
import { storeRecords } from '../database/entityTables';
import { getRecordsById } from '../database/recordReads';
import type { WorkspaceStore } from '../database/workspaceStore';
import { groupOpsByRecordId, listRecordIds } from './localRecords';
import { listPendingOpsOfRecords } from './opQueue';

type PulledRecord = EntityRecord<EntityName>;

const CHANGE_KEYS = {
  stage: 'stages',
  tag: 'tags',
  contact: 'contacts',
  deal: 'deals',
  activity: 'activities',
  route: 'routes',
  photo: 'photos',
} as const satisfies Record<EntityName, keyof SyncResponse['changes']>;

export function getPulledRecords(response: SyncResponse, entity: EntityName): PulledRecord[] {
  // A server older than the app omits the entities that it does not know.
  return response.changes[CHANGE_KEYS[entity]] ?? [];
}

/** Stores the server's records with this user's unsent ops on top. */
export async function storePulledRecords(
  store: WorkspaceStore,
  entity: EntityName,
  pulledRecords: PulledRecord[],
  pushedOps: SyncOp[],
): Promise<void> {
  const ids = pulledRecords.map((record) => record.id);
  const opsByRecordId = groupOpsByRecordId(await listPendingOpsOfRecords(store, ids), entity);
  // The server returns each pushed record. Storing an unchanged one would refetch every screen.
  const storedRecordsById = await getRecordsById(store, entity, listRecordIds(pushedOps, entity));
  const changedRecords = pulledRecords
    .map((record) => opsByRecordId[record.id]?.reduce(applyOp, record) ?? record)
    .filter((record) => !isEqual(record, storedRecordsById.get(record.id)));
  await storeRecords(store.database, entity, changedRecords);
}
