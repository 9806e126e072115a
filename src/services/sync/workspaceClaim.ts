import { getTableColumns } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { SyncOp } from '@/domain/sync/syncOp';
import { DERIVED_COLUMNS, ENTITY_NAMES, ENTITY_TABLES } from '../database/entityTables';
import { replaceRows } from '../database/replaceRows';
import { syncStates } from '../database/schema/syncStates';
import { runTransaction, type WorkspaceStore } from '../database/workspaceStore';
import { evictRecords, replayOps } from './localRecords';
import { listPendingOps } from './opQueue';
import { listRejections } from './rejections';
import { findSyncState, type SyncState, updateSyncState } from './syncState';

const SCHEMA_SIGNATURE = ENTITY_NAMES.map((entity) => {
  const columns: Record<string, unknown> = getTableColumns(ENTITY_TABLES[entity]);
  return `${entity}(${Object.keys(omit(columns, DERIVED_COLUMNS)).sort().join()})`;
}).join();

/**
 * Prepares a shared workspace for `store.userId` to read, write and sync it. The accounts on a
 * device share one copy of the records, which contains the unsent changes of one account only.
 */
export function claimWorkspace(store: WorkspaceStore): Promise<SyncState> {
  return runTransaction(store, async (transaction) => {
    const previous = await findSyncState(transaction);
    const isClaimed = previous?.userId === store.userId;
    if (isClaimed && previous.schemaSignature === SCHEMA_SIGNATURE) {
      return previous;
    }
    if (previous && !isClaimed) {
      await releaseClaim(transaction);
      await replayOps(transaction, await listUnsentOps(transaction));
    }
    const state = buildClaimedState(store, await findSyncState(transaction));
    await replaceRows(transaction.database, syncStates, [state]);
    transaction.database.publishChange('syncOp');
    return state;
  });
}

/** Takes the claiming account's unsent changes out of the records. Its queue keeps them. */
export async function releaseClaim(store: WorkspaceStore): Promise<void> {
  const state = await findSyncState(store);
  if (!state?.userId) {
    return;
  }
  const unsentOps = await listUnsentOps({ ...store, userId: state.userId });
  await evictRecords(store, unsentOps);
  await updateSyncState(store, {
    userId: null,
    ...(unsentOps.length > 0 && { needsFullPull: true, isFirstPull: true }),
  });
}

async function listUnsentOps(store: WorkspaceStore): Promise<SyncOp[]> {
  const rejections = await listRejections(store);
  const retainedOps = rejections.filter((rejection) => rejection.isMissingOnServer);
  return [...retainedOps, ...(await listPendingOps(store))];
}

function buildClaimedState(store: WorkspaceStore, previous: SyncState | undefined): SyncState {
  const claim = { userId: store.userId, schemaSignature: SCHEMA_SIGNATURE };
  if (previous) {
    // An older version of the app dropped the fields and entities that it did not know.
    const needsFullPull = previous.needsFullPull || previous.schemaSignature !== SCHEMA_SIGNATURE;
    return { ...previous, ...claim, needsFullPull };
  }
  return {
    ...claim,
    workspaceId: store.workspaceId,
    cursor: null,
    needsFullPull: false,
    hasStaleRecords: false,
    isFirstPull: true,
    uploadOpCount: null,
    lastSyncAt: null,
  };
}
