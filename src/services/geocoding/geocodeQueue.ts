import { type GeocodeFunction, geocodePendingAddresses } from './geocodePendingAddresses';
import { ApiError } from '@/services/api/apiError';
import type { WorkspaceStore } from '@/services/database/workspaceStore';
import type { Connectivity } from '@/services/device/connectivity';

export const GEOCODE_RETRY_INTERVAL_MS = 60_000;

/**
 * Geocodes pending contacts now, after each contact change, on reconnect and 60 s after a failure.
 * The queue is the `pending` status in the database, so it survives a restart. Returns a function
 * that stops it.
 */
export function startGeocodeQueue(
  store: WorkspaceStore,
  geocode: GeocodeFunction,
  connectivity: Connectivity,
): () => void {
  const abortController = new AbortController();
  const { signal } = abortController;
  let isRunning = false;
  let isRunRequested = false;
  let isRateLimited = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function requestRun(): Promise<void> {
    isRunRequested = true;
    if (isRunning) {
      return;
    }
    isRunning = true;
    while (isRunRequested && !isRateLimited && connectivity.isOnline()) {
      isRunRequested = false;
      await geocodePendingAddresses(store, geocode, signal).catch(scheduleRetry);
    }
    isRunning = false;
  }

  function scheduleRetry(error: unknown): void {
    if (signal.aborted) {
      return;
    }
    const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : null;
    isRateLimited = retryAfterMs !== null;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => {
      isRateLimited = false;
      void requestRun();
    }, retryAfterMs ?? GEOCODE_RETRY_INTERVAL_MS);
  }

  const unsubscribeFromConnectivity = connectivity.subscribe(() => void requestRun());
  const unsubscribeFromDatabase = store.database.subscribe((topics) => {
    if (topics.has('contact')) {
      void requestRun();
    }
  });
  void requestRun();

  return () => {
    abortController.abort();
    clearTimeout(retryTimer);
    unsubscribeFromConnectivity();
    unsubscribeFromDatabase();
  };
}
