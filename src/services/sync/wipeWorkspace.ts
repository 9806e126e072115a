import { omitBy } from 'es-toolkit';
import type { ChangeTopic } from '../database/database';
import { ENTITY_NAMES } from '../database/entityTables';
import { removeWorkspaceAccess } from '../database/repositories/workspaces';
import { syncOps, syncRejections } from '../database/schema/syncOps';
import { runTransaction, type WorkspaceStore } from '../database/workspaceStore';
import type { PreferenceStore } from '../preferences/preferenceStore';
import { isOwnOp } from './opQueue';
import { findSyncState } from './syncState';
import { releaseClaim } from './workspaceClaim';

const WORKSPACE_TABLES_QUERY = `
  SELECT tables.name FROM sqlite_master AS tables
  JOIN pragma_table_info(tables.name) AS columns ON columns.name = 'workspace_id'
  WHERE tables.type = 'table'`;

const WIPED_TOPICS: ChangeTopic[] = [...ENTITY_NAMES, 'member', 'syncOp', 'deviceLink', 'import'];

/**
 * Removes a workspace from this device. While another account on the device is still a member,
 * it removes only the access and the unsent changes of `store.userId`.
 */
export async function wipeWorkspace(
  store: WorkspaceStore,
  preferences: PreferenceStore,
): Promise<void> {
  const isCopyDeleted = await runTransaction(store, async (transaction) => {
    const isUnused = await removeWorkspaceAccess(transaction);
    await (isUnused ? deleteWorkspaceRows(transaction) : deleteUnsentChanges(transaction));
    WIPED_TOPICS.forEach((topic) => transaction.database.publishChange(topic));
    return isUnused;
  });
  if (isCopyDeleted) {
    const keyPrefix = `${store.workspaceId}/`;
    const remaining = omitBy(preferences.getState(), (_value, key) => key.startsWith(keyPrefix));
    preferences.setState(remaining, true);
  }
}

/** Reads the table names from the schema, so that a table added later cannot be overlooked. */
async function deleteWorkspaceRows({ database, workspaceId }: WorkspaceStore): Promise<void> {
  for (const [tableName] of await database.execute(WORKSPACE_TABLES_QUERY)) {
    await database.execute(`DELETE FROM "${tableName}" WHERE workspace_id = ?`, [workspaceId]);
  }
}

async function deleteUnsentChanges(store: WorkspaceStore): Promise<void> {
  if ((await findSyncState(store))?.userId === store.userId) {
    await releaseClaim(store);
  }
  await store.database.orm.delete(syncOps).where(isOwnOp(store, syncOps));
  await store.database.orm.delete(syncRejections).where(isOwnOp(store, syncRejections));
}
