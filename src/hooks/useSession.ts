import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '@/context/ServicesContext';
import type { WorkspaceSummary } from '@/domain/workspaces/workspace';
import { listWorkspaceSummaries } from '@/services/database/repositories/workspaceSummaries';
import type { SessionState } from '@/services/session/session';
import { usePreference } from './usePreference';

const VISIBLE_WORKSPACES_KEY = ['visibleWorkspaces'];

export function useSession(): SessionState {
  return useStore(useServices().session.state);
}

/** True when requests can be authenticated. */
export function useHasValidSession(): boolean {
  const { account, isExpired } = useSession();
  return account !== null && !isExpired;
}

export function useActiveWorkspaceId(): ReturnType<typeof usePreference<string>> {
  return usePreference<string>('activeWorkspaceId');
}

/** The workspaces on this device that the current account, or a signed-out user, may open. */
export function useVisibleWorkspaces(): UseQueryResult<WorkspaceSummary[]> {
  const { database } = useServices();
  const accountId = useSession().account?.id ?? null;
  return useQuery({
    queryKey: [...VISIBLE_WORKSPACES_KEY, accountId],
    queryFn: () => listWorkspaceSummaries(database, accountId),
    meta: { topics: ['workspace', 'member'] },
    // When the account changes, its shared workspaces close at once and solo ones stay open.
    placeholderData: (previous) => previous?.filter(({ workspace }) => workspace.isSolo),
    gcTime: 0,
    staleTime: Infinity,
  });
}

export function useActiveWorkspace(): WorkspaceSummary | null {
  const [workspaceId] = useActiveWorkspaceId();
  return useVisibleWorkspaces().data?.find(({ workspace }) => workspace.id === workspaceId) ?? null;
}

/** Returns a function that shows the Map of a workspace, or with null the choice of workspaces. */
export function useOpenWorkspace(): (workspaceId: string | null) => Promise<void> {
  const queryClient = useQueryClient();
  const [, setWorkspaceId] = useActiveWorkspaceId();
  return async (workspaceId) => {
    // A workspace that was just stored is not in the cached list yet.
    await queryClient.refetchQueries({ queryKey: VISIBLE_WORKSPACES_KEY });
    setWorkspaceId(workspaceId);
  };
}
