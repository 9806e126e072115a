import { difference } from 'es-toolkit';
import type { Database } from '../database/database';
import {
  listRegisteredFileNames,
  unregisterFiles,
  unregisterOrphanedFiles,
} from '../database/repositories/photoFiles';
import type { PhotoStorage } from '../device/photos';

/**
 * Deletes the files that a purge, a wipe or a rolled-back transaction left behind, and unregisters
 * those that have disappeared, so that they are downloaded again.
 */
export function reconcilePhotoFiles(database: Database, storage: PhotoStorage): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await unregisterOrphanedFiles(transaction);
    const registeredNames = await listRegisteredFileNames(transaction);
    const storedNames = await storage.listFileNames();
    await unregisterFiles(transaction, difference(registeredNames, storedNames));
    await Promise.all(difference(storedNames, registeredNames).map(storage.deleteFile));
  });
}

/** Unlike `reconcilePhotoFiles`, it does not list the directory, so it can run often. */
async function deleteOrphanedFiles(database: Database, storage: PhotoStorage): Promise<void> {
  const fileNames = await unregisterOrphanedFiles(database);
  await Promise.all(fileNames.map(storage.deleteFile));
}

/** Cleans up now and after each change that can orphan a file. Returns a function that stops it. */
export function startPhotoCleanup(database: Database, storage: PhotoStorage): () => void {
  // The next launch deletes whatever a failed run leaves behind.
  const runCleanup = (cleanUp: typeof reconcilePhotoFiles): void =>
    void cleanUp(database, storage).catch(() => undefined);

  runCleanup(reconcilePhotoFiles);
  return database.subscribe((topics) => {
    if (topics.has('workspace')) {
      runCleanup(reconcilePhotoFiles);
    } else if (topics.has('photo')) {
      runCleanup(deleteOrphanedFiles);
    }
  });
}
