import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { isString } from 'es-toolkit';
import { BackupError } from '@/domain/backup/backupFormat';
import type { PhotoFile } from '../database/repositories/photoFiles';
import type { PhotoStorage } from '../device/photos';
import type { PhotoContent } from '../photos/storePhotoFile';

export async function buildPhotoLine(
  storage: PhotoStorage,
  { photoId, fileName }: PhotoFile,
): Promise<{ photoId: string; jpeg: string }> {
  return { photoId, jpeg: toBase64(await storage.readFile(fileName)) };
}

export function isPhotoLine(line: Record<string, unknown>): boolean {
  return 'jpeg' in line;
}

export function parsePhotoLine({ photoId, jpeg }: Record<string, unknown>): PhotoContent {
  if (!isString(photoId) || !isString(jpeg)) {
    throw new BackupError('damaged', 'a photo line must have a photoId and a jpeg');
  }
  try {
    return { photoId, bytes: fromBase64(jpeg) };
  } catch {
    throw new BackupError('damaged', `the jpeg of photo ${photoId} must be Base64`);
  }
}
