import type { Activity } from '@/domain/activities/activity';
import type { ActivityDetails } from '@/domain/activities/activityForm';
import type { PhotoChanges } from '@/domain/photos/photo';
import { createRecord, deleteRecords } from '../database/recordWrites';
import { createActivity, updateActivity } from '../database/repositories/activities';
import { runTransaction, type WorkspaceStore } from '../database/workspaceStore';
import type { PhotoPicker, PhotoStorage } from '../device/photos';
import { storePhotoFile } from './storePhotoFile';

type ActivityWrite =
  { details: ActivityDetails } | { original: Activity; changes: Partial<ActivityDetails> };

export type ActivitySubmission = ActivityWrite & { photoChanges: PhotoChanges };

interface Dependencies {
  photoPicker: Pick<PhotoPicker, 'readTemporaryFile'>;
  photoStorage: PhotoStorage;
}

/** Saves everything or nothing, so that submitting again after a failure duplicates nothing. */
export function saveActivityWithPhotos(
  store: WorkspaceStore,
  { photoPicker, photoStorage }: Dependencies,
  { photoChanges, ...write }: ActivitySubmission,
): Promise<Activity> {
  return runTransaction(store, async (transaction) => {
    const activity = await writeActivity(transaction, write);
    await deleteRecords(transaction, 'photo', photoChanges.removedIds);
    for (const uri of photoChanges.addedUris) {
      const fields = { activityId: activity.id, isUploaded: false };
      const { id: photoId } = await createRecord(transaction, 'photo', fields);
      const bytes = await photoPicker.readTemporaryFile(uri);
      await storePhotoFile(transaction, photoStorage, { photoId, bytes });
    }
    return activity;
  });
}

async function writeActivity(store: WorkspaceStore, write: ActivityWrite): Promise<Activity> {
  if ('details' in write) {
    return createActivity(store, write.details);
  }
  await updateActivity(store, { id: write.original.id, changes: write.changes });
  return { ...write.original, ...write.changes };
}
