import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from '@/components/ui/EmptyState';
import { SyncContext } from '@/context/SyncContext';
import { useWorkspace, useWorkspaceStore } from '@/context/WorkspaceContext';
import { useClosedWorkspaceSync, useSyncScheduler } from '@/hooks/useSyncScheduler';
import { claimWorkspace } from '@/services/sync/workspaceClaim';

/** Runs sync, and renders a shared workspace only after the account has claimed its records. */
export function SyncProvider({ children }: { children: ReactNode }): ReactNode {
  const store = useWorkspaceStore();
  const controls = useSyncScheduler();
  useClosedWorkspaceSync();
  const { isSolo } = useWorkspace();
  const claim = useQuery({
    queryKey: [store.workspaceId, store.userId, 'sync', 'claim'],
    queryFn: () => claimWorkspace(store),
    enabled: !isSolo,
    staleTime: Infinity,
    gcTime: 0,
  });

  if (!isSolo && !claim.data) {
    return claim.isError && <ErrorState onRetry={claim.refetch} />;
  }
  return <SyncContext value={controls}>{children}</SyncContext>;
}
