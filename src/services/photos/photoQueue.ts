import { HttpStatusCode } from 'axios';
import type { LocalPhoto } from '@/domain/photos/photo';
import type { ApiClient } from '../api/apiClient';
import { ApiError } from '../api/apiError';
import { fetchPhoto, PHOTO_FIELD_NAME, putPhoto } from '../api/photos';
import {
  findNextTransfer,
  markPhotoUploaded,
  markUploadFailed,
} from '../database/repositories/photos';
import type { WorkspaceStore } from '../database/workspaceStore';
import type { Connectivity } from '../device/connectivity';
import type { PhotoStorage } from '../device/photos';
import { startRetryingQueue } from '../retryingQueue';
import { storePhotoFile } from './storePhotoFile';

/** Downloads stop below this, so that teammates' photos cannot keep the user from saving. */
export const MIN_FREE_BYTE_COUNT = 500 * 1024 * 1024;

/** Sending the same file again would get the same response. */
const REFUSAL_STATUSES = [
  HttpStatusCode.Conflict,
  HttpStatusCode.PayloadTooLarge,
  HttpStatusCode.UnsupportedMediaType,
  HttpStatusCode.UnprocessableEntity,
];

interface TransferDependencies {
  apiClient: ApiClient;
  photoStorage: PhotoStorage;
}

/**
 * Uploads and downloads a shared workspace's photos. The queue is each photo's `isUploaded` and
 * file, so it survives a restart. Returns a function that stops it.
 */
export function startPhotoQueue(
  store: WorkspaceStore,
  dependencies: TransferDependencies & { connectivity: Connectivity },
): () => void {
  return startRetryingQueue({
    database: store.database,
    connectivity: dependencies.connectivity,
    topics: ['photo', 'syncOp'],
    processQueue: (signal) => transferPhotos(store, dependencies, signal),
  });
}

/** Rejects when a transfer is left to retry. */
export async function transferPhotos(
  store: WorkspaceStore,
  dependencies: TransferDependencies,
  signal: AbortSignal,
): Promise<void> {
  const skippedIds: string[] = [];
  let photo = await findNextTransfer(store, skippedIds);
  while (photo && !signal.aborted) {
    try {
      await transferPhoto(store, dependencies, photo, signal);
    } catch (error) {
      if (hasStatus(error, REFUSAL_STATUSES) && photo.fileName) {
        await markUploadFailed(store, photo.id, error.code);
      } else if (hasStatus(error, [HttpStatusCode.NotFound])) {
        // The record was rejected, or a restored server has not received it again yet.
        skippedIds.push(photo.id);
      } else {
        throw error;
      }
    }
    photo = await findNextTransfer(store, skippedIds);
  }
  if (skippedIds.length > 0) {
    throw new Error(`${skippedIds.length} photos are not on the server`);
  }
}

async function transferPhoto(
  store: WorkspaceStore,
  { apiClient, photoStorage }: TransferDependencies,
  { id: photoId, fileName }: LocalPhoto,
  signal: AbortSignal,
): Promise<void> {
  const request = { workspaceId: store.workspaceId, photoId, signal };
  if (fileName) {
    const body = await photoStorage.createFormData(PHOTO_FIELD_NAME, fileName);
    await putPhoto(apiClient, request, body);
    await markPhotoUploaded(store, photoId);
  } else {
    await requireFreeStorage(photoStorage);
    const bytes = await fetchPhoto(apiClient, request);
    await storePhotoFile(store, photoStorage, { photoId, bytes });
  }
}

async function requireFreeStorage(storage: PhotoStorage): Promise<void> {
  const byteCount = await storage.getFreeByteCount();
  if (byteCount < MIN_FREE_BYTE_COUNT) {
    throw new Error(`free storage must be at least ${MIN_FREE_BYTE_COUNT} bytes, got ${byteCount}`);
  }
}

function hasStatus(error: unknown, statuses: number[]): error is ApiError & { status: number } {
  return error instanceof ApiError && error.status !== null && statuses.includes(error.status);
}
