import { and, type Column, eq, inArray, type SQL } from 'drizzle-orm';
import { sum } from 'es-toolkit';
import type { WorkspaceSummary } from '@/domain/workspaces/workspace';
import { isInWorkspace } from '../conditions';
import type { Database } from '../database';
import { photos } from '../schema/photos';
import { syncOps, syncRejections } from '../schema/syncOps';
import { members, workspaceAccess } from '../schema/workspaces';
import { createWorkspaceStore } from '../workspaceStore';
import { countUnsentPhotos } from './photos';
import { listVisibleWorkspaces } from './workspaces';

export async function listWorkspaceSummaries(
  database: Database,
  accountId: string | null,
): Promise<WorkspaceSummary[]> {
  const workspaces = await listVisibleWorkspaces(database, accountId);
  return Promise.all(
    workspaces.map(async (workspace) => {
      const userId = accountId && !workspace.isSolo ? accountId : workspace.ownerId;
      const store = createWorkspaceStore(database, workspace.id, userId);
      const memberCount = await database.orm.$count(members, isInWorkspace(store, members));
      return { workspace, userId, memberCount };
    }),
  );
}

/**
 * Counts the queued ops, the rejected ops and the unsent photos of `accountId` in `workspaceId`, or
 * in all of its shared workspaces.
 */
export async function countUnsentChanges(
  database: Database,
  accountId: string,
  workspaceId?: string,
): Promise<number> {
  const isInScope = (table: { userId: Column; workspaceId: Column }): SQL | undefined =>
    and(eq(table.userId, accountId), workspaceId ? eq(table.workspaceId, workspaceId) : undefined);
  const sharedWorkspaceIds = database.orm
    .select({ id: workspaceAccess.workspaceId })
    .from(workspaceAccess)
    .where(isInScope(workspaceAccess));
  const counts = await Promise.all([
    database.orm.$count(syncOps, isInScope(syncOps)),
    database.orm.$count(syncRejections, isInScope(syncRejections)),
    countUnsentPhotos(database, inArray(photos.workspaceId, sharedWorkspaceIds)),
  ]);
  return sum(counts);
}
