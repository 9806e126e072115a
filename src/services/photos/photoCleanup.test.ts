import { setImmediate as waitForPendingPromises } from 'node:timers/promises';
import { addDays } from 'date-fns';
import { createStore } from 'zustand/vanilla';
import {
  addPhoto,
  buildJpeg,
  createPhotoTestContext,
  type PhotoTestContext,
  readJpegs,
} from '@dev/testing/testPhotos';
import { addActivity, createTestStore } from '@dev/testing/testStore';
import { deleteRecords } from '../database/recordWrites';
import { purgeExpiredRecords } from '../database/repositories/purge';
import { evictRecords } from '../sync/localRecords';
import { wipeWorkspace } from '../sync/wipeWorkspace';
import { reconcilePhotoFiles, startPhotoCleanup } from './photoCleanup';

let context: PhotoTestContext;
let idsByEntity: Record<'photo' | 'activity' | 'contact', string>;

beforeEach(async () => {
  context = await createPhotoTestContext();
  startPhotoCleanup(context.store.database, context.photoStorage);
  const activity = await addActivity(context.store);
  const photo = await addPhoto(context, { activityId: activity.id });
  idsByEntity = { photo: photo.id, activity: activity.id, contact: activity.contactId };
});

async function countFiles() {
  await waitForPendingPromises();
  return (await context.photoStorage.listFileNames()).length;
}

function purgeAfterDays(dayCount: number) {
  const getDeviceTime = () => addDays(Date.now(), dayCount).getTime();
  return purgeExpiredRecords({ ...context.store, getDeviceTime });
}

describe.each(['photo', 'activity', 'contact'] as const)('after the %s is deleted', (entity) => {
  beforeEach(() => deleteRecords(context.store, entity, [idsByEntity[entity]]));

  it('keeps the file while the record can be restored', async () => {
    await purgeAfterDays(29);

    expect(await countFiles()).toBe(1);
  });

  it('deletes the file when the record is purged', async () => {
    await purgeAfterDays(31);

    expect(await countFiles()).toBe(0);
  });
});

it('deletes only the files of a wiped workspace', async () => {
  const otherContext = { ...context, store: await createTestStore(context.store.database) };
  const { activityId } = await addPhoto(otherContext);

  await wipeWorkspace(
    context.store,
    createStore(() => ({})),
  );

  expect(await countFiles()).toBe(1);
  expect(await readJpegs(otherContext, activityId)).toEqual([buildJpeg()]);
});

it('keeps the file of an evicted photo whose op is unsent', async () => {
  await evictRecords(context.store, [{ entity: 'photo', entityId: idsByEntity.photo }]);

  expect(await countFiles()).toBe(1);
});

it('deletes a file that a crash left unregistered', async () => {
  await context.photoStorage.writeFile('unregistered.jpg', buildJpeg());

  await reconcilePhotoFiles(context.store.database, context.photoStorage);

  expect(await countFiles()).toBe(1);
});

it('unregisters a file that has disappeared', async () => {
  const [fileName] = await context.photoStorage.listFileNames();
  await context.photoStorage.deleteFile(fileName!);

  await reconcilePhotoFiles(context.store.database, context.photoStorage);

  expect(await readJpegs(context, idsByEntity.activity)).toEqual([null]);
});
