import { ApiError } from './api/apiError';
import type { ChangeTopic, Database } from './database/database';
import type { Connectivity } from './device/connectivity';

export const RETRY_INTERVAL_MS = 60_000;

interface QueueOptions {
  database: Database;
  connectivity: Connectivity;
  /** The changes that can add work. */
  topics: ChangeTopic[];
  /** Processes the work that the database lists, until there is none or `signal` is aborted. */
  processQueue: (signal: AbortSignal) => Promise<unknown>;
}

/**
 * Calls `processQueue` now, after each change of `topics`, on reconnect and 60 s after a failure,
 * but never twice at once. It pauses for `Retry-After`. Returns a function that stops it.
 */
export function startRetryingQueue({
  database,
  connectivity,
  topics,
  processQueue,
}: QueueOptions): () => void {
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
      await processQueue(signal).catch(scheduleRetry);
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
    }, retryAfterMs ?? RETRY_INTERVAL_MS);
  }

  const unsubscribeFromConnectivity = connectivity.subscribe(() => void requestRun());
  const unsubscribeFromDatabase = database.subscribe((changedTopics) => {
    if (topics.some((topic) => changedTopics.has(topic))) {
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
