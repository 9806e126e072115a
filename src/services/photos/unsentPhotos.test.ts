import { addPhoto, createPhotoTestContext } from '@dev/testing/testPhotos';
import { markPhotoUploaded, markUploadFailed } from '../database/repositories/photos';
import { countUnsentChanges } from '../database/repositories/workspaceSummaries';
import { workspaceAccess } from '../database/schema/workspaces';
import type { WorkspaceStore } from '../database/workspaceStore';
import { dequeueOps, listPendingOps } from '../sync/opQueue';
import { readSyncSummary } from '../sync/syncSummary';

let store: WorkspaceStore;
let photoId: string;

beforeEach(async () => {
  const context = await createPhotoTestContext();
  store = context.store;
  photoId = (await addPhoto(context)).id;
  const { database, workspaceId, userId } = store;
  await database.orm.insert(workspaceAccess).values({ workspaceId, userId });
});

test('a photo with a queued op is counted as that op only', async () => {
  expect(await readSyncSummary(store)).toMatchObject({ pendingPhotoCount: 0 });
});

describe('after the ops are sent', () => {
  beforeEach(async () => dequeueOps(store, await listPendingOps(store)));

  test('the summary counts a photo that waits for its upload', async () => {
    expect(await readSyncSummary(store)).toMatchObject({ pendingPhotoCount: 1 });
  });

  test('the summary omits an uploaded photo', async () => {
    await markPhotoUploaded(store, photoId);

    expect(await readSyncSummary(store)).toMatchObject({ pendingPhotoCount: 0 });
  });

  test('the summary omits a refused photo', async () => {
    await markUploadFailed(store, photoId, 'photo_too_large');

    expect(await readSyncSummary(store)).toMatchObject({ pendingPhotoCount: 0 });
  });

  test('a photo that waits for its upload is an unsent change', async () => {
    expect(await countUnsentChanges(store.database, store.userId)).toBe(1);
  });

  test('a refused photo is an unsent change', async () => {
    await markUploadFailed(store, photoId, 'photo_too_large');

    expect(await countUnsentChanges(store.database, store.userId, store.workspaceId)).toBe(1);
  });

  test('the photo is no unsent change of an account without access', async () => {
    expect(await countUnsentChanges(store.database, 'other-account')).toBe(0);
  });
});
