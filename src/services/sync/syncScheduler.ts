import type { StoreApi } from 'zustand/vanilla';
import type { SyncActivity } from '@/domain/sync/syncStatus';
import type { WorkspaceStore } from '../database/workspaceStore';
import { hasPendingOps } from './opQueue';
import { openRevisionSocket } from './revisionSocket';
import { createSyncRunner, type SyncDependencies, type SyncRunner } from './syncRunner';

export const SYNC_INTERVAL_MS = 60_000;

export interface SyncScheduler extends Pick<SyncRunner, 'requestSync'> {
  /** In the background, the timer and the WebSocket stop. A write is still pushed. */
  setForeground: (isForeground: boolean) => void;
  stopScheduler: () => void;
}

/**
 * Syncs now, every 60 s, after a write, on a notification, and when the connection, the session
 * or the foreground returns.
 */
export function startSyncScheduler(
  store: WorkspaceStore,
  dependencies: SyncDependencies,
  activity: StoreApi<SyncActivity>,
): SyncScheduler {
  const { apiClient, session, connectivity } = dependencies;
  const abortController = new AbortController();
  const runner = createSyncRunner(store, dependencies, activity, abortController.signal);
  let isForeground = true;
  let timer: ReturnType<typeof setInterval> | undefined;
  let closeSocket: (() => void) | undefined;

  function stopTriggers(): void {
    clearInterval(timer);
    closeSocket?.();
  }

  // A socket does not notice that its network is gone, so every change replaces it.
  function restartTriggers(): void {
    stopTriggers();
    void runner.requestSync();
    if (!isForeground) {
      return;
    }
    timer = setInterval(runner.requestSync, SYNC_INTERVAL_MS);
    if (connectivity.isOnline()) {
      closeSocket = openRevisionSocket({
        apiClient,
        session,
        workspaceId: store.workspaceId,
        onRevision: runner.requestRevision,
        onAccessRefused: runner.requestSync,
      });
    }
  }

  async function pushPendingOps(): Promise<void> {
    // If the queue is unreadable, the run reports the failure.
    if (await hasPendingOps(store).catch(() => true)) {
      await runner.requestSync();
    }
  }

  const unsubscribers = [
    connectivity.subscribe(restartTriggers),
    session.state.subscribe(restartTriggers),
    store.database.subscribe((topics) => topics.has('syncOp') && pushPendingOps()),
  ];
  restartTriggers();

  return {
    requestSync: runner.requestSync,
    setForeground(nextIsForeground) {
      const hasReturned = nextIsForeground && !isForeground;
      isForeground = nextIsForeground;
      if (hasReturned) {
        restartTriggers();
      } else if (!isForeground) {
        stopTriggers();
      }
    },
    stopScheduler() {
      abortController.abort();
      stopTriggers();
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
