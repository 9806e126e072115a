import { createPickedFile, writeBlob } from '@dev/fakes/blobFile';
import {
  addPhoto,
  buildJpeg,
  createPhotoTestContext,
  type PhotoTestContext,
  readJpegs,
} from '@dev/testing/testPhotos';
import { addActivity } from '@dev/testing/testStore';
import { createRecord } from '../database/recordWrites';
import { FILE_CHUNK_SIZE } from '../device/files';
import { restoreBackup } from './restoreBackup';
import { buildBackupFile } from './writeBackup';

let context: PhotoTestContext;
let activityId: string;

beforeEach(async () => {
  context = await createPhotoTestContext();
  activityId = (await addActivity(context.store)).id;
});

function buildFile() {
  return buildBackupFile(context.store, { name: 'North', currency: 'EUR' }, context.photoStorage);
}

async function restoreContent(content: Blob | string): Promise<PhotoTestContext> {
  const { store, photoStorage } = context;
  const file = createPickedFile('backup.jsonl', new Blob([content]));
  const options = { buildName: String, defaultStages: [], photoStorage };
  const workspaceId = await restoreBackup(store.database, file, options);
  return { store: { ...store, workspaceId }, photoStorage };
}

it('restores a photo that spans several chunks', async () => {
  const bytes = buildJpeg('ÿ\n'.repeat(FILE_CHUNK_SIZE));
  await addPhoto(context, { activityId, bytes });

  const restored = await restoreContent(await writeBlob(buildFile()));

  const [restoredBytes] = await readJpegs(restored, activityId);
  expect(Buffer.compare(restoredBytes!, bytes)).toBe(0);
});

it('writes each photo before it reads the next', async () => {
  await addPhoto(context);
  await addPhoto(context);
  const readFile = jest.spyOn(context.photoStorage, 'readFile');
  const readCounts: number[] = [];

  await buildFile().writeContent((text) => {
    if (text.includes('"jpeg"')) {
      readCounts.push(readFile.mock.calls.length);
    }
  });

  expect(readCounts).toEqual([1, 2]);
});

it('gives the restored workspace its own files', async () => {
  await addPhoto(context);

  await restoreContent(await writeBlob(buildFile()));

  expect(await context.photoStorage.listFileNames()).toHaveLength(2);
});

it('restores the record of a photo that was not downloaded', async () => {
  await createRecord(context.store, 'photo', { activityId, isUploaded: true });

  const restored = await restoreContent(await writeBlob(buildFile()));

  expect(await readJpegs(restored, activityId)).toEqual([null]);
});

it.each([
  ['is truncated', (text: string) => text.slice(0, text.lastIndexOf('{"recordCount"'))],
  ['has invalid Base64', (text: string) => text.replace('"jpeg":"', '"jpeg":"?')],
])('leaves no file behind when the backup %s', async (_name, corruptText) => {
  await addPhoto(context);
  const text = await (await writeBlob(buildFile())).text();

  await expect(restoreContent(corruptText(text))).rejects.toMatchObject({ code: 'damaged' });

  expect(await context.photoStorage.listFileNames()).toHaveLength(1);
});
