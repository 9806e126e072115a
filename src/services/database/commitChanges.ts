import { eq } from 'drizzle-orm';
import { v7 as createUuid } from 'uuid';
import type { EntityName, EntityRecord } from '@/domain/entities';
import type { SyncOp } from '@/domain/sync/syncOp';
import { isInWorkspace } from './conditions';
import { storeRecords } from './entityTables';
import { prepareQuery, STORE_PLACEHOLDERS } from './preparedQuery';
import { replaceRows } from './replaceRows';
import { syncOps } from './schema/syncOps';
import { syncStates } from './schema/syncStates';
import { workspaces } from './schema/workspaces';
import { runTransaction, type WorkspaceStore } from './workspaceStore';

export interface RecordChange<Name extends EntityName> extends Pick<SyncOp, 'op' | 'payload'> {
  /** The whole record after the change. */
  record: EntityRecord<Name>;
}

/** The single write path: stores each record and its SyncOp in one transaction. */
export async function commitChanges<Name extends EntityName>(
  store: WorkspaceStore,
  entity: Name,
  changes: RecordChange<Name>[],
): Promise<void> {
  if (changes.length === 0) {
    return;
  }
  const records = changes.map((change) => change.record);
  const ops = changes.map((change) => buildSyncOp(store, entity, change));
  await runTransaction(store, async (transaction) => {
    await requireClaim(transaction);
    await storeRecords(transaction.database, entity, records);
    await enqueueSyncOps(transaction, ops);
  });
}

export function buildSyncOp<Name extends EntityName>(
  store: WorkspaceStore,
  entity: Name,
  { op, payload, record }: RecordChange<Name>,
): SyncOp {
  return {
    id: createUuid(),
    workspaceId: store.workspaceId,
    userId: store.userId,
    entity,
    entityId: record.id,
    op,
    payload,
    createdAt: record.updatedAt,
    attempts: 0,
  };
}

export async function enqueueSyncOps({ database }: WorkspaceStore, ops: SyncOp[]): Promise<void> {
  await replaceRows(database, syncOps, ops);
  database.publishChange('syncOp');
}

const getClaimQuery = prepareQuery((orm) =>
  orm
    .select({ userId: syncStates.userId })
    .from(syncStates)
    .where(isInWorkspace(STORE_PLACEHOLDERS, syncStates)),
);

/** A store can outlive an upload or an account switch, after which its ops would never be sent. */
async function requireClaim(store: WorkspaceStore): Promise<void> {
  const claim = await getClaimQuery(store.database).get(store);
  if (claim && claim.userId !== store.userId) {
    throw new Error(`user ${store.userId} has not claimed workspace ${store.workspaceId}`);
  }
}

const getClockOffsetQuery = prepareQuery((orm) =>
  orm
    .select({ clockOffsetMs: workspaces.clockOffsetMs })
    .from(workspaces)
    .where(eq(workspaces.id, STORE_PLACEHOLDERS.workspaceId)),
);

/** Returns the device time, corrected by its offset from the server at the last sync. */
export async function getCorrectedTime(store: WorkspaceStore): Promise<number> {
  const workspace = await getClockOffsetQuery(store.database).get(store);
  if (!workspace) {
    throw new Error(`workspace ${store.workspaceId} does not exist on this device`);
  }
  return store.getDeviceTime() + workspace.clockOffsetMs;
}
