import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SyncActivity, SyncFailure } from '@/domain/sync/syncStatus';
import type { Workspace } from '@/domain/workspaces/workspace';
import { ApiError, hasErrorCode } from '../api/apiError';
import type { SyncResponse } from '../api/sync';
import { findWorkspace } from '../database/repositories/workspaces';
import type { WorkspaceStore } from '../database/workspaceStore';
import type { Connectivity } from '../device/connectivity';
import type { PreferenceStore } from '../preferences/preferenceStore';
import { type SyncOptions, syncWorkspace } from './syncWorkspace';
import { wipeWorkspace } from './wipeWorkspace';

export interface SyncDependencies extends Pick<SyncOptions, 'apiClient' | 'session'> {
  connectivity: Connectivity;
  preferences: PreferenceStore;
  /** Called after the workspace was wiped because the user's membership ended. */
  onWipe: (workspace: Workspace) => void;
}

export interface SyncRunner {
  /** Resolves after a run that started after this call. A failure goes to `activity`. */
  requestSync: () => Promise<void>;
  /** Syncs unless the last response, or the one in flight, has `revision`. */
  requestRevision: (revision: number) => Promise<void>;
}

const FAILURES_BY_CODE: Record<string, SyncFailure> = {
  session_expired: 'signInRequired',
  unauthorized: 'signInRequired',
  not_a_member: 'noAccess',
};

export function createActivityStore(): StoreApi<SyncActivity> {
  return createStore<SyncActivity>(() => ({ failure: null, revision: null, pullProgress: null }));
}

/** Runs one sync at a time, until `signal` aborts. Requests during a run share the next run. */
export function createSyncRunner(
  store: WorkspaceStore,
  { apiClient, session, connectivity, preferences, onWipe }: SyncDependencies,
  activity: StoreApi<SyncActivity>,
  signal: AbortSignal,
): SyncRunner {
  let lastRun = Promise.resolve();
  let queuedRun: Promise<void> | null = null;
  let isWiped = false;

  function requestSync(): Promise<void> {
    queuedRun ??= lastRun.then(() => {
      queuedRun = null;
      return runSync().catch(reportFailure);
    });
    lastRun = queuedRun;
    return queuedRun;
  }

  async function runSync(): Promise<void> {
    if (signal.aborted || isWiped) {
      return;
    }
    if (!connectivity.isOnline()) {
      activity.setState({ failure: 'offline', revision: null });
      return;
    }
    try {
      await syncWorkspace(store, { apiClient, session, signal, onResponse: reportResponse });
    } catch (error) {
      if (!hasErrorCode(error, 'membership_ended')) {
        throw error;
      }
      await handleEndedMembership();
    }
  }

  async function handleEndedMembership(): Promise<void> {
    const workspace = await findWorkspace(store.database, store.workspaceId);
    await wipeWorkspace(store, preferences);
    isWiped = true;
    if (workspace) {
      onWipe(workspace);
    }
  }

  function reportResponse({ revision, cursorRevision, hasMore }: SyncResponse): void {
    const pullProgress = hasMore ? cursorRevision / Math.max(revision, 1) : null;
    activity.setState({ failure: null, revision, pullProgress });
  }

  function reportFailure(error: unknown): void {
    if (!signal.aborted) {
      activity.setState({ failure: classifyFailure(error), revision: null });
    }
  }

  return {
    requestSync,
    async requestRevision(revision) {
      await lastRun;
      if (revision !== activity.getState().revision) {
        await requestSync();
      }
    },
  };
}

function classifyFailure(error: unknown): SyncFailure {
  return error instanceof ApiError ? (FAILURES_BY_CODE[error.code] ?? 'unreachable') : 'storage';
}
