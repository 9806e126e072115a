import type { RecordMetadata } from '../records';

export const PHOTO_MIME_TYPE = 'image/jpeg';
/** The server allows more, because several members can add photos to one activity offline. */
export const MAX_PHOTOS_PER_ACTIVITY = 20;

export interface PhotoFields {
  activityId: string;
  /** True once the server has the JPEG. The server ignores this field in an op. */
  isUploaded: boolean;
}

export type Photo = PhotoFields & RecordMetadata;

/** A photo with what this device knows about its JPEG. */
export interface LocalPhoto extends Pick<Photo, 'id' | 'isUploaded'> {
  /** Null when the JPEG is not on this device. */
  fileName: string | null;
  /** The code with which the server refused the upload. */
  errorCode: string | null;
}

export type PhotoStatus =
  'ready' | 'waiting' | 'failed' | 'notUploaded' | 'notDownloaded' | 'missing';

/** What a thumbnail and the viewer show. */
export interface DisplayedPhoto extends Pick<LocalPhoto, 'id' | 'errorCode'> {
  uri: string | null;
  status: PhotoStatus;
}

/** The unsaved changes of a form to an activity's photos. */
export interface PhotoChanges {
  /** The URIs of temporary JPEG files. */
  addedUris: string[];
  removedIds: string[];
}

export const NO_PHOTO_CHANGES: PhotoChanges = { addedUris: [], removedIds: [] };

export function getPhotoStatus(
  { fileName, isUploaded, errorCode }: LocalPhoto,
  { isSolo }: { isSolo: boolean },
): PhotoStatus {
  if (isSolo) {
    return fileName ? 'ready' : 'missing';
  }
  if (isUploaded) {
    return fileName ? 'ready' : 'notDownloaded';
  }
  if (!fileName) {
    return 'notUploaded';
  }
  return errorCode ? 'failed' : 'waiting';
}

/** Returns the photos that the activity has after `changes`. An added photo's id is its URI. */
export function previewPhotoChanges(
  savedPhotos: DisplayedPhoto[],
  { addedUris, removedIds }: PhotoChanges,
): DisplayedPhoto[] {
  return [
    ...savedPhotos.filter(({ id }) => !removedIds.includes(id)),
    ...addedUris.map((uri): DisplayedPhoto => ({ id: uri, uri, status: 'ready', errorCode: null })),
  ];
}

export function removePhoto({ addedUris, removedIds }: PhotoChanges, id: string): PhotoChanges {
  return addedUris.includes(id)
    ? { addedUris: addedUris.filter((uri) => uri !== id), removedIds }
    : { addedUris, removedIds: [...removedIds, id] };
}
