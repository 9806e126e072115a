import { and, eq } from 'drizzle-orm';
import { sum } from 'es-toolkit';
import type { WorkspaceSummary } from '@/domain/workspaces/workspace';
import { isInWorkspace } from '../conditions';
import type { Database } from '../database';
import { syncOps, syncRejections } from '../schema/syncOps';
import { members } from '../schema/workspaces';
import { createWorkspaceStore } from '../workspaceStore';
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

/** Counts the queued and rejected ops of `accountId` in `workspaceId`, or in all of its workspaces. */
export async function countUnsentChanges(
  database: Database,
  accountId: string,
  workspaceId?: string,
): Promise<number> {
  const rowCounts = [syncOps, syncRejections].map((table) => {
    const isInScope = workspaceId ? eq(table.workspaceId, workspaceId) : undefined;
    return database.orm.$count(table, and(eq(table.userId, accountId), isInScope));
  });
  return sum(await Promise.all(rowCounts));
}
