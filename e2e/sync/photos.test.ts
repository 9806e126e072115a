import { deletePhoto, listPhotos } from '@/services/database/repositories/photos';
import { transferPhotos } from '@/services/photos/photoQueue';
import { addPhoto, buildJpeg, readJpegs } from '@dev/testing/testPhotos';
import { addActivity, createTestStore } from '@dev/testing/testStore';
import { runDatabaseCommand } from './support/serverDatabase';
import { createTeam, installAndRegister, installSecondDevice, startUpload } from './support/team';
import type { TestDevice } from './support/TestDevice';

async function syncWithPhotos(...devices: TestDevice[]) {
  for (const device of devices) {
    await device.syncWorkspace();
    await transferPhotos(device.store, device, new AbortController().signal);
  }
}

async function readServerJpegs(device: TestDevice, activityId: string) {
  const newDevice = await installSecondDevice(device);
  await syncWithPhotos(newDevice);
  return readJpegs(newDevice, activityId);
}

test('two members who add photos to one activity offline both keep theirs', async () => {
  const { owner, member, contactId } = await createTeam();
  const { id: activityId } = await addActivity(owner.store, { contactId });
  await syncWithPhotos(owner, member);
  const jpegs = [buildJpeg('shelf'), buildJpeg('entrance')];
  await addPhoto(owner, { activityId, bytes: jpegs[0] });
  await addPhoto(member, { activityId, bytes: jpegs[1] });

  await syncWithPhotos(owner, member, owner);

  expect(await readJpegs(owner, activityId)).toEqual(jpegs);
  expect(await readJpegs(member, activityId)).toEqual(jpegs);
});

test('an upload resumes after a restart', async () => {
  const { owner } = await createTeam();
  const { activityId } = await addPhoto(owner);
  await owner.syncWorkspace();

  await owner.launchApp();
  await syncWithPhotos(owner);

  expect(await readServerJpegs(owner, activityId)).toEqual([buildJpeg()]);
});

test('a deleted photo disappears for the other member', async () => {
  const { owner, member } = await createTeam();
  const photo = await addPhoto(owner);
  await syncWithPhotos(owner, member);

  await deletePhoto(member.store, photo.id);
  await syncWithPhotos(member, owner);

  expect(await readJpegs(owner, photo.activityId)).toEqual([]);
});

test('a refused file stays on the device with the reason', async () => {
  const { owner } = await createTeam();
  const { activityId } = await addPhoto(owner, { bytes: new Uint8Array(10) });

  await syncWithPhotos(owner);

  expect(await listPhotos(owner.store, activityId)).toMatchObject([
    { fileName: expect.any(String), errorCode: 'invalid_photo' },
  ]);
});

test('uploading a solo workspace sends its photos', async () => {
  const device = await installAndRegister('Maya Chen');
  const store = await createTestStore(device.database);
  const { activityId } = await addPhoto({ store, photoStorage: device.photoStorage });

  await startUpload(device, store.workspaceId);
  await syncWithPhotos(device);

  expect(await readServerJpegs(device, activityId)).toEqual([buildJpeg()]);
});

test('a restored database gets its lost photos from any device that has them', async () => {
  const { owner, member } = await createTeam();
  const jpegs = [buildJpeg('record in the backup'), buildJpeg('added after the backup')];
  const { activityId } = await addPhoto(owner, { bytes: jpegs[0] });
  await owner.syncWorkspace();
  await runDatabaseCommand('back-up');
  await addPhoto(owner, { activityId, bytes: jpegs[1] });
  await syncWithPhotos(owner, member);

  await runDatabaseCommand('restore');
  await syncWithPhotos(member);

  expect(await readServerJpegs(owner, activityId)).toEqual(jpegs);
});
