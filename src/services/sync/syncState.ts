import { eq } from 'drizzle-orm';
import { isInWorkspace } from '../database/conditions';
import type { Database } from '../database/database';
import { syncDevice, syncStates } from '../database/schema/syncStates';
import { workspaces } from '../database/schema/workspaces';
import type { WorkspaceStore } from '../database/workspaceStore';

export type SyncState = typeof syncStates.$inferSelect;

export function findSyncState(store: WorkspaceStore): Promise<SyncState | undefined> {
  return store.database.orm.select().from(syncStates).where(isInWorkspace(store, syncStates)).get();
}

export async function updateSyncState(
  store: WorkspaceStore,
  changes: Partial<SyncState>,
): Promise<void> {
  await store.database.orm.update(syncStates).set(changes).where(isInWorkspace(store, syncStates));
  store.database.publishChange('syncOp');
}

export async function saveClockOffset(store: WorkspaceStore, clockOffsetMs: number): Promise<void> {
  await store.database.orm
    .update(workspaces)
    .set({ clockOffsetMs })
    .where(eq(workspaces.id, store.workspaceId));
}

export async function getDeviceId(database: Database): Promise<string> {
  const device = await database.orm.select().from(syncDevice).get();
  if (!device) {
    throw new Error('sync_device must contain one row, got 0');
  }
  return device.id;
}
