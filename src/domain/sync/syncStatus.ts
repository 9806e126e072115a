import type { Instant } from '../records';

/** What the database holds about a workspace's sync. */
export interface SyncSummary {
  pendingOpCount: number;
  /** The photos whose record is sent and whose file waits for its upload. */
  pendingPhotoCount: number;
  rejectionCount: number;
  isFirstPull: boolean;
  uploadOpCount: number | null;
  lastSyncAt: Instant | null;
}

export type SyncFailure = 'offline' | 'unreachable' | 'signInRequired' | 'noAccess' | 'storage';

/** What the scheduler knows about the current or last run. */
export interface SyncActivity {
  failure: SyncFailure | null;
  /** The workspace's revision in the last response. Null before it, and after a failure. */
  revision: number | null;
  /** From 0 to 1 during a pull of several pages, otherwise null. */
  pullProgress: number | null;
}

export type SyncStatus = 'local' | 'synced' | 'syncing' | 'offline' | 'attention';

/** A status together with its cause. */
export type SyncCondition = SyncFailure | 'local' | 'synced' | 'syncing' | 'uploading' | 'rejected';

export const STATUSES_BY_CONDITION: Record<SyncCondition, SyncStatus> = {
  local: 'local',
  synced: 'synced',
  syncing: 'syncing',
  uploading: 'syncing',
  offline: 'offline',
  unreachable: 'offline',
  rejected: 'attention',
  signInRequired: 'attention',
  noAccess: 'attention',
  storage: 'attention',
};

export function countPendingChanges({ pendingOpCount, pendingPhotoCount }: SyncSummary): number {
  return pendingOpCount + pendingPhotoCount;
}

export function deriveSyncCondition(summary: SyncSummary, activity: SyncActivity): SyncCondition {
  if (activity.failure) {
    return activity.failure;
  }
  if (summary.uploadOpCount !== null) {
    return 'uploading';
  }
  if (summary.rejectionCount > 0) {
    return 'rejected';
  }
  const isPulling =
    summary.isFirstPull || activity.revision === null || activity.pullProgress !== null;
  return isPulling || countPendingChanges(summary) > 0 ? 'syncing' : 'synced';
}

/** A rejection needs attention even while the device is offline. */
export function deriveSyncStatus(summary: SyncSummary, activity: SyncActivity): SyncStatus {
  return summary.rejectionCount > 0
    ? 'attention'
    : STATUSES_BY_CONDITION[deriveSyncCondition(summary, activity)];
}

/** Returns 0 to 1 during an upload or a pull of several pages, otherwise null. */
export function calculateProgress(
  { uploadOpCount, pendingOpCount }: SyncSummary,
  { pullProgress }: SyncActivity,
): number | null {
  return uploadOpCount ? Math.max(0, 1 - pendingOpCount / uploadOpCount) : pullProgress;
}
