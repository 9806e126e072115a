import { HttpStatusCode } from 'axios';
import { PHOTO_MIME_TYPE } from '@/domain/photos/photo';
import type { ApiClient } from './apiClient';
import { ApiError } from './apiError';

export const PHOTO_FIELD_NAME = 'file';

/** Enough for 1 MB at 50 kbit/s. */
const TRANSFER_TIMEOUT_MS = 180_000;

interface PhotoRequest {
  workspaceId: string;
  photoId: string;
  signal: AbortSignal;
}

export async function putPhoto(
  client: ApiClient,
  request: PhotoRequest,
  body: FormData,
): Promise<void> {
  const { status } = await client.put(buildPhotoPath(request), body, {
    signal: request.signal,
    timeout: TRANSFER_TIMEOUT_MS,
  });
  // A captive portal answers with 200.
  if (status !== HttpStatusCode.NoContent) {
    throw new ApiError('invalid_response', `status must be 204, got ${status}`, status);
  }
}

export async function fetchPhoto(client: ApiClient, request: PhotoRequest): Promise<Uint8Array> {
  const { data, status, headers } = await client.get<ArrayBuffer>(buildPhotoPath(request), {
    responseType: 'arraybuffer',
    signal: request.signal,
    timeout: TRANSFER_TIMEOUT_MS,
  });
  if (headers['content-type'] !== PHOTO_MIME_TYPE) {
    throw new ApiError('invalid_response', `Content-Type must be ${PHOTO_MIME_TYPE}`, status);
  }
  return new Uint8Array(data);
}

function buildPhotoPath({ workspaceId, photoId }: PhotoRequest): string {
  return `/workspaces/${workspaceId}/photos/${encodeURIComponent(photoId)}`;
}
