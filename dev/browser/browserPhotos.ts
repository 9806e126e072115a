import { memoize } from 'es-toolkit';
import { encodeJpeg } from '@/services/device/native/encodeJpeg';
import type { PhotoPicker, PhotoStorage } from '@/services/device/photos';
import { createJpegFormData } from '../fakes/fakePhotoStorage';
import { chooseFiles } from './fileInput';
import { getSimulatedPermission } from './simulatedPermissions';

/** Stands in for the camera and the library with a file input. */
export const browserPhotoPicker: PhotoPicker = {
  requestCameraPermission: async () => getSimulatedPermission('camera') === 'granted',
  async pickImages(source) {
    const files = await chooseFiles({ accept: 'image/*', multiple: source === 'library' });
    return files.map((file) => URL.createObjectURL(file));
  },
  encodeJpeg,
  readTemporaryFile: async (uri) => readBytes(await fetch(uri)),
  deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
};

/** Keeps the files in the browser's Cache Storage, which survives a reload. */
export const browserPhotoStorage: PhotoStorage = {
  async listFileNames() {
    const requests = await (await openCache()).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  },
  readFile: async (fileName) => readBytes(await getResponse(fileName)),
  writeFile: async (fileName, bytes) =>
    (await openCache()).put(`/${fileName}`, new Response(new Uint8Array(bytes))),
  deleteFile: async (fileName) => void (await (await openCache()).delete(`/${fileName}`)),
  getFileUri: memoize(async (fileName: string) =>
    URL.createObjectURL(await (await getResponse(fileName)).blob()),
  ),
  createFormData: async (fieldName, fileName) =>
    createJpegFormData(fieldName, await browserPhotoStorage.readFile(fileName)),
  getFreeByteCount: async () => Infinity,
};

function openCache(): Promise<Cache> {
  return caches.open('photos');
}

async function getResponse(fileName: string): Promise<Response> {
  const response = await (await openCache()).match(`/${fileName}`);
  if (!response) {
    throw new Error(`file ${fileName} does not exist`);
  }
  return response;
}

async function readBytes(response: Response): Promise<Uint8Array> {
  return new Uint8Array(await response.arrayBuffer());
}
