import {
  and,
  asc,
  type Column,
  count,
  desc,
  eq,
  isNotNull,
  isNull,
  not,
  notExists,
  notInArray,
  type SQL,
} from 'drizzle-orm';
import type { LocalPhoto } from '@/domain/photos/photo';
import { isActiveRecord, isInWorkspace, isOneOf } from '../conditions';
import type { Database } from '../database';
import { deleteRecords, restoreRecords } from '../recordWrites';
import { photoFiles, photos } from '../schema/photos';
import { syncOps, syncRejections } from '../schema/syncOps';
import type { WorkspaceStore } from '../workspaceStore';

const LOCAL_PHOTO_COLUMNS = {
  id: photos.id,
  isUploaded: photos.isUploaded,
  fileName: photoFiles.fileName,
  errorCode: photoFiles.errorCode,
};

export const IS_FILE_OF_PHOTO = and(
  eq(photoFiles.workspaceId, photos.workspaceId),
  eq(photoFiles.photoId, photos.id),
);

const NEEDS_UPLOAD = and(
  eq(photos.isUploaded, false),
  isNotNull(photoFiles.photoId),
  isNull(photoFiles.errorCode),
);
const NEEDS_DOWNLOAD = and(eq(photos.isUploaded, true), isNull(photoFiles.photoId));

/** Returns an activity's photos, oldest first. */
export function listPhotos(store: WorkspaceStore, activityId: string): Promise<LocalPhoto[]> {
  return store.database.orm
    .select(LOCAL_PHOTO_COLUMNS)
    .from(photos)
    .leftJoin(photoFiles, IS_FILE_OF_PHOTO)
    .where(and(isActiveRecord(store, photos), eq(photos.activityId, activityId)))
    .orderBy(asc(photos.id));
}

/** Returns the newest photo to upload, or else the newest to download. */
export async function findNextTransfer(
  store: WorkspaceStore,
  skippedIds: string[],
): Promise<LocalPhoto | undefined> {
  const { orm } = store.database;
  // The server accepts a file only for a record that it has.
  const pendingOps = orm
    .select({ id: syncOps.id })
    .from(syncOps)
    .where(
      and(
        isInWorkspace(store, syncOps),
        eq(syncOps.userId, store.userId),
        eq(syncOps.entityId, photos.id),
      ),
    );
  const isCandidate = and(
    isActiveRecord(store, photos),
    not(isOneOf(photos.id, skippedIds)),
    notExists(pendingOps),
  );
  const findNewest = (condition: SQL | undefined): Promise<LocalPhoto | undefined> =>
    orm
      .select(LOCAL_PHOTO_COLUMNS)
      .from(photos)
      .leftJoin(photoFiles, IS_FILE_OF_PHOTO)
      .where(and(condition, isCandidate))
      .orderBy(desc(photos.id))
      .limit(1)
      .get();
  return (await findNewest(NEEDS_UPLOAD)) ?? findNewest(NEEDS_DOWNLOAD);
}

/** Matches the rows whose `photoId` has no queued or rejected op of any account. */
export function hasNoPhotoOp(orm: Database['orm'], photoId: Column): SQL | undefined {
  const conditions = [syncOps, syncRejections].map((table) =>
    notInArray(
      photoId,
      orm.select({ id: table.entityId }).from(table).where(eq(table.entity, 'photo')),
    ),
  );
  return and(...conditions);
}

/** Counts the photos in the upload queue of a shared workspace. */
export function countPendingUploads(store: WorkspaceStore): Promise<number> {
  return countUnsentPhotos(store.database, and(isInWorkspace(store, photos), NEEDS_UPLOAD));
}

/**
 * Counts the photos that match `condition` and whose file is only on this device. A photo that
 * has a queued or rejected op is omitted, because it is counted as that op.
 */
export async function countUnsentPhotos(
  { orm }: Database,
  condition: SQL | undefined,
): Promise<number> {
  const row = await orm
    .select({ photoCount: count() })
    .from(photos)
    .innerJoin(photoFiles, IS_FILE_OF_PHOTO)
    .where(
      and(
        condition,
        eq(photos.isUploaded, false),
        eq(photos.deleted, false),
        hasNoPhotoOp(orm, photos.id),
      ),
    )
    .get();
  return row?.photoCount ?? 0;
}

/** Queues no op: the server has set the field itself. */
export async function markPhotoUploaded(store: WorkspaceStore, id: string): Promise<void> {
  await store.database.orm
    .update(photos)
    .set({ isUploaded: true })
    .where(and(isInWorkspace(store, photos), eq(photos.id, id)));
  store.database.publishChange('photo');
}

/** Takes the photo out of the queue until `retryFailedUploads`. */
export async function markUploadFailed(
  store: WorkspaceStore,
  id: string,
  errorCode: string,
): Promise<void> {
  await store.database.orm
    .update(photoFiles)
    .set({ errorCode })
    .where(and(isInWorkspace(store, photoFiles), eq(photoFiles.photoId, id)));
  store.database.publishChange('photo');
}

/** Retries all of them, because a limit that refused one photo has refused the later ones too. */
export async function retryFailedUploads(store: WorkspaceStore): Promise<void> {
  await store.database.orm
    .update(photoFiles)
    .set({ errorCode: null })
    .where(and(isInWorkspace(store, photoFiles), isNotNull(photoFiles.errorCode)));
  store.database.publishChange('photo');
}

export function deletePhoto(store: WorkspaceStore, id: string): Promise<void> {
  return deleteRecords(store, 'photo', [id]);
}

export function restorePhoto(store: WorkspaceStore, id: string): Promise<void> {
  return restoreRecords(store, 'photo', [id]);
}
