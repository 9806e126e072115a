import { and, eq, exists } from 'drizzle-orm';
import type { SyncSummary } from '@/domain/sync/syncStatus';
import type { Database } from '../database/database';
import { countPendingUploads } from '../database/repositories/photos';
import { syncOps, syncRejections } from '../database/schema/syncOps';
import { syncStates } from '../database/schema/syncStates';
import { runTransaction, type WorkspaceStore } from '../database/workspaceStore';
import { isOwnOp } from './opQueue';
import { findSyncState } from './syncState';

export function readSyncSummary(store: WorkspaceStore): Promise<SyncSummary> {
  return runTransaction(store, async (transaction) => {
    const { orm } = transaction.database;
    const state = await findSyncState(transaction);
    return {
      pendingOpCount: await orm.$count(syncOps, isOwnOp(store, syncOps)),
      pendingPhotoCount: await countPendingUploads(transaction),
      rejectionCount: await orm.$count(syncRejections, isOwnOp(store, syncRejections)),
      isFirstPull: state?.isFirstPull ?? true,
      uploadOpCount: state?.uploadOpCount ?? null,
      lastSyncAt: state?.lastSyncAt ?? null,
    };
  });
}

/** Returns the shared workspaces in which the account `userId` has queued ops. */
export async function listWorkspaceIdsWithPendingOps(
  { orm }: Database,
  userId: string,
): Promise<string[]> {
  const pendingOps = orm
    .select({ sequence: syncOps.sequence })
    .from(syncOps)
    .where(and(eq(syncOps.workspaceId, syncStates.workspaceId), eq(syncOps.userId, userId)));
  const rows = await orm
    .select({ workspaceId: syncStates.workspaceId })
    .from(syncStates)
    .where(exists(pendingOps));
  return rows.map((row) => row.workspaceId);
}
