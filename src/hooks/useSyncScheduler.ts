import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { AppState } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { showErrorToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { useServices } from '@/context/ServicesContext';
import type { SyncControls } from '@/context/SyncContext';
import { useWorkspace, useWorkspaceStore } from '@/context/WorkspaceContext';
import type { Workspace } from '@/domain/workspaces/workspace';
import { createWorkspaceStore } from '@/services/database/workspaceStore';
import { createActivityStore, type SyncDependencies } from '@/services/sync/syncRunner';
import { startSyncScheduler, type SyncScheduler } from '@/services/sync/syncScheduler';
import { listWorkspaceIdsWithPendingOps } from '@/services/sync/syncSummary';
import { useSession } from './useSession';

/** Keeps the open workspace in sync, unless it is a solo workspace. */
export function useSyncScheduler(): SyncControls {
  const dependencies = useSyncDependencies();
  const store = useWorkspaceStore();
  const { isSolo } = useWorkspace();
  const schedulerRef = useRef<SyncScheduler>(null);
  const controls = useMemo<SyncControls>(
    () => ({
      activity: createActivityStore(),
      requestSync: async () => schedulerRef.current?.requestSync(),
    }),
    [],
  );

  useEffect(() => {
    if (isSolo) {
      return;
    }
    const scheduler = startSyncScheduler(store, dependencies, controls.activity);
    const subscription = AppState.addEventListener('change', (appState) =>
      scheduler.setForeground(appState !== 'background'),
    );
    schedulerRef.current = scheduler;
    return () => {
      subscription.remove();
      scheduler.stopScheduler();
    };
  }, [store, isSolo, dependencies, controls]);

  return controls;
}

/** Syncs each of the account's other workspaces for as long as it has unsent changes. */
export function useClosedWorkspaceSync(): void {
  const dependencies = useSyncDependencies();
  const { database, workspaceId: openWorkspaceId } = useWorkspaceStore();
  const accountId = useSession().account?.id;
  const { data: workspaceIds } = useQuery({
    queryKey: ['workspaceIdsWithPendingOps', accountId],
    queryFn: () => (accountId ? listWorkspaceIdsWithPendingOps(database, accountId) : []),
    select: (ids) => ids.filter((id) => id !== openWorkspaceId),
    meta: { topics: ['syncOp'] },
  });

  useEffect(() => {
    if (!accountId || !workspaceIds) {
      return;
    }
    const schedulers = workspaceIds
      .map((id) => createWorkspaceStore(database, id, accountId))
      .map((store) => startSyncScheduler(store, dependencies, createActivityStore()));
    return () => schedulers.forEach((scheduler) => scheduler.stopScheduler());
  }, [database, accountId, workspaceIds, dependencies]);
}

function useSyncDependencies(): SyncDependencies {
  const { t } = useI18n();
  const { apiClient, session, preferences, adapters } = useServices();
  const onWipe = useLatestCallback(({ name }: Workspace) =>
    showErrorToast(t('sync.wiped', { name })),
  );
  return useMemo(
    () => ({ apiClient, session, preferences, connectivity: adapters.connectivity, onWipe }),
    [apiClient, session, preferences, adapters, onWipe],
  );
}
