import { and, notExists } from 'drizzle-orm';
import { isInWorkspace, isOneOf } from '../conditions';
import type { Database } from '../database';
import { replaceRows } from '../replaceRows';
import { photoFiles, photos } from '../schema/photos';
import type { WorkspaceStore } from '../workspaceStore';
import { hasNoPhotoOp, IS_FILE_OF_PHOTO } from './photos';

export type PhotoFile = typeof photoFiles.$inferSelect;

export function listPhotoFiles(store: WorkspaceStore): Promise<PhotoFile[]> {
  return store.database.orm.select().from(photoFiles).where(isInWorkspace(store, photoFiles));
}

/** Covers every workspace on this device. */
export async function listRegisteredFileNames({ orm }: Database): Promise<string[]> {
  const rows = await orm.select({ fileName: photoFiles.fileName }).from(photoFiles);
  return rows.map((row) => row.fileName);
}

export async function registerPhotoFile(
  { database, workspaceId }: WorkspaceStore,
  file: Pick<PhotoFile, 'photoId' | 'fileName'>,
): Promise<void> {
  await replaceRows(database, photoFiles, [{ workspaceId, ...file }]);
  database.publishChange('photo');
}

export async function unregisterFiles(database: Database, fileNames: string[]): Promise<void> {
  if (fileNames.length > 0) {
    await database.orm.delete(photoFiles).where(isOneOf(photoFiles.fileName, fileNames));
    database.publishChange('photo');
  }
}

/** Unregisters the files whose photo has no record and no op, and returns their names. */
export async function unregisterOrphanedFiles({ orm }: Database): Promise<string[]> {
  // While another account has claimed the workspace, an unsent photo exists only as its op.
  const hasNoOp = hasNoPhotoOp(orm, photoFiles.photoId);
  const hasNoRecord = notExists(orm.select({ id: photos.id }).from(photos).where(IS_FILE_OF_PHOTO));
  const rows = await orm
    .delete(photoFiles)
    .where(and(hasNoRecord, hasNoOp))
    .returning({ fileName: photoFiles.fileName });
  return rows.map((row) => row.fileName);
}
