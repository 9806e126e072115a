import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '@/context/ServicesContext';
import type { WorkspaceSummary } from '@/domain/workspaces/workspace';
import { createWorkspaceStore } from '@/services/database/workspaceStore';
import { startPhotoCleanup } from '@/services/photos/photoCleanup';
import { startPhotoQueue } from '@/services/photos/photoQueue';
import { useDisplayedActivityIds } from './useDisplayedActivityIds';
import { useHasValidSession, useSession, useVisibleWorkspaces } from './useSession';

/** Transfers the photos of each of the account's shared workspaces, whichever is open. */
export function usePhotoQueues(): void {
  const { adapters, apiClient, database } = useServices();
  const accountId = useSession().account?.id;
  const hasValidSession = useHasValidSession();
  const displayedActivityIds = useDisplayedActivityIds();
  // A stable list, so that renaming a workspace does not abort a transfer.
  const selectIds = useShallow(listSharedWorkspaceIds);
  const workspaceIds = selectIds(useVisibleWorkspaces().data ?? []);

  useEffect(() => {
    if (!accountId || !hasValidSession) {
      return;
    }
    const stopFunctions = workspaceIds
      .map((workspaceId) => createWorkspaceStore(database, workspaceId, accountId))
      .map((store) => startPhotoQueue(store, { ...adapters, apiClient, displayedActivityIds }));
    return () => stopFunctions.forEach((stopQueue) => stopQueue());
  }, [
    accountId,
    hasValidSession,
    workspaceIds,
    adapters,
    apiClient,
    database,
    displayedActivityIds,
  ]);
}

export function usePhotoCleanup(): void {
  const { adapters, database } = useServices();
  useEffect(() => startPhotoCleanup(database, adapters.photoStorage), [database, adapters]);
}

function listSharedWorkspaceIds(summaries: WorkspaceSummary[]): string[] {
  return summaries
    .filter(({ workspace }) => !workspace.isSolo)
    .map(({ workspace }) => workspace.id);
}
