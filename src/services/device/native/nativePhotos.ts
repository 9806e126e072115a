import { Directory, File, Paths } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { PHOTO_MIME_TYPE } from '@/domain/photos/photo';
import type { PhotoPicker, PhotoStorage } from '../photos';
import { encodeJpeg } from './encodeJpeg';

declare global {
  interface FormData {
    /** React Native streams a part from a local `uri`. It cannot send a Blob made of bytes. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

export const nativePhotoPicker: PhotoPicker = {
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,

  async pickImages(source, maxCount) {
    const { assets } = await (source === 'camera'
      ? launchCameraAsync({ mediaTypes: 'images' })
      : launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: maxCount > 1,
          selectionLimit: maxCount,
          orderedSelection: true,
        }));
    return assets?.map(({ uri }) => uri) ?? [];
  },

  encodeJpeg,
  readTemporaryFile: (uri) => new File(uri).bytes(),

  async deleteTemporaryFile(uri) {
    // For an unknown MIME type, Android's picker returns the user's original instead of a copy.
    if (!uri.startsWith('content:')) {
      new File(uri).delete();
    }
  },
};

export const nativePhotoStorage: PhotoStorage = {
  async listFileNames() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  readFile: (fileName) => getFile(fileName).bytes(),

  async writeFile(fileName, bytes) {
    getDirectory().create({ idempotent: true });
    getFile(fileName).write(bytes);
  },

  deleteFile: async (fileName) => getFile(fileName).delete(),
  getFileUri: async (fileName) => getFile(fileName).uri,

  async createFormData(fieldName, name) {
    const formData = new FormData();
    formData.append(fieldName, { uri: getFile(name).uri, name, type: PHOTO_MIME_TYPE });
    return formData;
  },

  getFreeByteCount: async () => Paths.availableDiskSpace,
};

/** The rules in plugins/androidBackupRules name this directory. */
function getDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

function getFile(fileName: string): File {
  return new File(getDirectory(), fileName);
}
