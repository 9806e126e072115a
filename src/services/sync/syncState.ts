import { eq, sql } from 'drizzle-orm';
import { isInWorkspace } from '../database/conditions';
import type { Database } from '../database/database';
import { prepareQuery, STORE_PLACEHOLDERS } from '../database/preparedQuery';
import { syncDevice, syncStates } from '../database/schema/syncStates';
import { workspaces } from '../database/schema/workspaces';
import type { WorkspaceStore } from '../database/workspaceStore';

export type SyncState = typeof syncStates.$inferSelect;

const getStateQuery = prepareQuery((orm) =>
  orm.select().from(syncStates).where(isInWorkspace(STORE_PLACEHOLDERS, syncStates)),
);
const getDeviceQuery = prepareQuery((orm) => orm.select().from(syncDevice));
const getClockOffsetUpdate = prepareQuery((orm) =>
  orm
    .update(workspaces)
    .set({ clockOffsetMs: sql`${sql.placeholder('clockOffsetMs')}` })
    .where(eq(workspaces.id, STORE_PLACEHOLDERS.workspaceId)),
);

export function findSyncState(store: WorkspaceStore): Promise<SyncState | undefined> {
  return getStateQuery(store.database).get(store);
}

export async function updateSyncState(
  store: WorkspaceStore,
  changes: Partial<SyncState>,
): Promise<void> {
  await store.database.orm.update(syncStates).set(changes).where(isInWorkspace(store, syncStates));
  store.database.publishChange('syncOp');
}

export async function saveClockOffset(store: WorkspaceStore, clockOffsetMs: number): Promise<void> {
  await getClockOffsetUpdate(store.database).run({ ...store, clockOffsetMs });
}

export async function getDeviceId(database: Database): Promise<string> {
  const device = await getDeviceQuery(database).get();
  if (!device) {
    throw new Error('sync_device must contain one row, got 0');
  }
  return device.id;
}
