import { v7 as createUuid } from 'uuid';
import { registerPhotoFile } from '../database/repositories/photoFiles';
import { runTransaction, type WorkspaceStore } from '../database/workspaceStore';
import type { PhotoStorage } from '../device/photos';

export interface PhotoContent {
  photoId: string;
  bytes: Uint8Array;
}

export function storePhotoFile(
  store: WorkspaceStore,
  storage: PhotoStorage,
  { photoId, bytes }: PhotoContent,
): Promise<void> {
  // Not the photo's id, which a restored workspace shares with its original.
  const fileName = `${createUuid()}.jpg`;
  // The transaction keeps the cleanup from seeing the file before it is registered.
  return runTransaction(store, async (transaction) => {
    await storage.writeFile(fileName, bytes);
    await registerPhotoFile(transaction, { photoId, fileName });
  });
}
