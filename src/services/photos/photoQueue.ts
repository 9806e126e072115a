import { HttpStatusCode } from 'axios';
import type { StoreApi } from 'zustand/vanilla';
import type { LocalPhoto } from '@/domain/photos/photo';
import type { ApiClient } from '../api/apiClient';
import { ApiError } from '../api/apiError';
import { fetchPhoto, PHOTO_FIELD_NAME, putPhoto } from '../api/photos';
import {
  findNextTransfer,
  listPhotos,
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

interface QueueDependencies extends TransferDependencies {
  connectivity: Connectivity;
  /** On a metered connection, only the photos of these activities are downloaded. */
  displayedActivityIds: StoreApi<string[]>;
}

type FindNextPhoto = (skippedIds: string[]) => Promise<LocalPhoto | undefined>;

/**
 * Uploads and downloads a shared workspace's photos. The queue is each photo's `isUploaded` and
 * file, so it survives a restart. Returns a function that stops it.
 */
export function startPhotoQueue(
  store: WorkspaceStore,
  dependencies: QueueDependencies,
): () => void {
  const { connectivity, displayedActivityIds } = dependencies;

  // Displaying a photo runs the queue, as a reconnect does.
  function subscribe(listener: () => void): () => void {
    const unsubscribers = [
      connectivity.subscribe(listener),
      displayedActivityIds.subscribe(listener),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  const findNextPhoto: FindNextPhoto = async (skippedIds) => {
    const photo = await findNextTransfer(store, skippedIds);
    const isMeteredDownload = photo?.fileName === null && connectivity.isMetered();
    return isMeteredDownload
      ? findDownload(store, displayedActivityIds.getState(), skippedIds)
      : photo;
  };

  return startRetryingQueue({
    database: store.database,
    connectivity: { ...connectivity, subscribe },
    topics: ['photo', 'syncOp'],
    processQueue: (signal) => transferPhotos(store, dependencies, signal, findNextPhoto),
  });
}

async function findDownload(
  store: WorkspaceStore,
  activityIds: string[],
  skippedIds: string[],
): Promise<LocalPhoto | undefined> {
  const photoLists = await Promise.all(activityIds.map((id) => listPhotos(store, id)));
  return photoLists
    .flat()
    .find(({ id, isUploaded, fileName }) => isUploaded && !fileName && !skippedIds.includes(id));
}

/** Rejects when a transfer is left to retry. */
export async function transferPhotos(
  store: WorkspaceStore,
  dependencies: TransferDependencies,
  signal: AbortSignal,
  findNextPhoto: FindNextPhoto = (skippedIds) => findNextTransfer(store, skippedIds),
): Promise<void> {
  const skippedIds: string[] = [];
  let photo = await findNextPhoto(skippedIds);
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
    photo = await findNextPhoto(skippedIds);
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
