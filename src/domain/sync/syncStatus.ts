import type { Instant } from '../records';

/** What the database holds about a workspace's sync. */
export interface SyncSummary {
  pendingOpCount: number;
  rejectionCount: number;
  isFirstPull: boolean;
  uploadOpCount: number | null;
  lastSyncAt: Instant | null;
}

export type SyncFailure = 'offline' | 'unreachable' | 'signInRequired' | 'noAccess' | 'storage';

/** What the scheduler knows about the current or last run. */
export interface SyncActivity {
  failure: SyncFailure | null;
  /** From 0 to 1 during a pull of several pages, otherwise null. */
  pullProgress: number | null;
}

export type SyncStatus = 'local' | 'synced' | 'syncing' | 'offline' | 'attention';

export function deriveSyncStatus(summary: SyncSummary, activity: SyncActivity): SyncStatus {
  const isDisconnected = activity.failure === 'offline' || activity.failure === 'unreachable';
  if (summary.rejectionCount > 0 || (activity.failure && !isDisconnected)) {
    return 'attention';
  }
  if (isDisconnected) {
    return 'offline';
  }
  const isPulling = summary.isFirstPull || activity.pullProgress !== null;
  return isPulling || summary.pendingOpCount > 0 ? 'syncing' : 'synced';
}

/** Returns 0 to 1 while a solo workspace is being uploaded, otherwise null. */
export function calculateUploadProgress({
  uploadOpCount,
  pendingOpCount,
}: SyncSummary): number | null {
  return uploadOpCount ? Math.max(0, 1 - pendingOpCount / uploadOpCount) : null;
}
