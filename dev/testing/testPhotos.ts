import type { Photo } from '@/domain/photos/photo';
import { createRecord } from '@/services/database/recordWrites';
import { listPhotos } from '@/services/database/repositories/photos';
import type { WorkspaceStore } from '@/services/database/workspaceStore';
import type { PhotoStorage } from '@/services/device/photos';
import { storePhotoFile } from '@/services/photos/storePhotoFile';
import { createFakePhotoStorage } from '../fakes/fakePhotoStorage';
import { addActivity, createTestStore } from './testStore';

export interface PhotoTestContext {
  store: WorkspaceStore;
  photoStorage: PhotoStorage;
}

export async function createPhotoTestContext(): Promise<PhotoTestContext> {
  return { store: await createTestStore(), photoStorage: createFakePhotoStorage() };
}

/** Returns the markers that the server checks for, with `text` as the scan data. */
export function buildJpeg(text = ''): Uint8Array {
  const header = Buffer.from('ffd8ffc00002ffda0002', 'hex');
  return new Uint8Array(Buffer.concat([header, Buffer.from(text), Buffer.from('ffd9', 'hex')]));
}

export async function addPhoto(
  { store, photoStorage }: PhotoTestContext,
  { activityId, bytes = buildJpeg() }: { activityId?: string; bytes?: Uint8Array } = {},
): Promise<Photo> {
  const photo = await createRecord(store, 'photo', {
    activityId: activityId ?? (await addActivity(store)).id,
    isUploaded: false,
  });
  await storePhotoFile(store, photoStorage, { photoId: photo.id, bytes });
  return photo;
}

/** Returns the JPEG of each of an activity's photos, or null where the device lacks it. */
export async function readJpegs(
  { store, photoStorage }: PhotoTestContext,
  activityId: string,
): Promise<(Uint8Array | null)[]> {
  const photos = await listPhotos(store, activityId);
  return Promise.all(
    photos.map(async ({ fileName }) => (fileName ? photoStorage.readFile(fileName) : null)),
  );
}
