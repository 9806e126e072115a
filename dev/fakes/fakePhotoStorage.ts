import { PHOTO_MIME_TYPE } from '@/domain/photos/photo';
import type { PhotoStorage } from '@/services/device/photos';

export function createFakePhotoStorage(): PhotoStorage {
  const bytesByFileName = new Map<string, Uint8Array>();

  async function readFile(fileName: string): Promise<Uint8Array> {
    const bytes = bytesByFileName.get(fileName);
    if (!bytes) {
      throw new Error(`file ${fileName} does not exist`);
    }
    return bytes;
  }

  return {
    listFileNames: async () => [...bytesByFileName.keys()],
    readFile,
    writeFile: async (fileName, bytes) => void bytesByFileName.set(fileName, bytes),
    deleteFile: async (fileName) => void bytesByFileName.delete(fileName),
    getFileUri: async (fileName) => `file:///photos/${fileName}`,
    createFormData: async (fieldName, fileName) =>
      createJpegFormData(fieldName, await readFile(fileName)),
    getFreeByteCount: async () => Infinity,
  };
}

export function createJpegFormData(fieldName: string, bytes: Uint8Array): FormData {
  const formData = new FormData();
  formData.append(fieldName, new Blob([new Uint8Array(bytes)], { type: PHOTO_MIME_TYPE }));
  return formData;
}
