import {
  calculateProgress,
  deriveSyncStatus,
  type SyncActivity,
  type SyncSummary,
} from './syncStatus';

const summary: SyncSummary = {
  pendingOpCount: 0,
  pendingPhotoCount: 0,
  rejectionCount: 0,
  isFirstPull: false,
  uploadOpCount: null,
  lastSyncAt: '2027-01-08T09:30:00.000Z',
};
const activity: SyncActivity = { failure: null, revision: 7, pullProgress: null };

test.each<[Partial<SyncSummary & SyncActivity>, string]>([
  [{}, 'synced'],
  [{ revision: null }, 'syncing'],
  [{ pendingOpCount: 1 }, 'syncing'],
  [{ pendingPhotoCount: 1 }, 'syncing'],
  [{ pullProgress: 0.5 }, 'syncing'],
  [{ failure: 'offline', pendingOpCount: 1 }, 'offline'],
  [{ failure: 'unreachable' }, 'offline'],
  [{ failure: 'offline', rejectionCount: 1 }, 'attention'],
  [{ failure: 'signInRequired' }, 'attention'],
  [{ failure: 'storage' }, 'attention'],
])('derives from %j the status %s', (fields, expectedStatus) => {
  expect(deriveSyncStatus({ ...summary, ...fields }, { ...activity, ...fields })).toBe(
    expectedStatus,
  );
});

test('keeps upload progress at 0 when edits have lengthened the queue', () => {
  expect(calculateProgress({ ...summary, uploadOpCount: 10, pendingOpCount: 12 }, activity)).toBe(
    0,
  );
});
