import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { nativePhotoPicker, nativePhotoStorage } from './nativePhotos';

const mockImage = {
  width: 3024,
  height: 4032,
  saveAsync: jest.fn(async () => ({ uri: 'file:///cache/resized.jpg' })),
  release: jest.fn(),
};
const mockContext = {
  renderAsync: async () => mockImage,
  resize: jest.fn().mockReturnThis(),
  release: jest.fn(),
};

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn(() => mockContext) },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: async () => ({ granted: false }),
}));

const BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xd9]);

afterEach(() => {
  jest.clearAllMocks();
  const directory = new Directory(Paths.document, 'photos');
  if (directory.exists) {
    directory.delete();
  }
});

test('reports a refused camera permission', async () => {
  expect(await nativePhotoPicker.requestCameraPermission()).toBe(false);
});

test('returns no image when the camera is canceled', async () => {
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await nativePhotoPicker.pickImages('camera', 5)).toEqual([]);
});

test('picks at most maxCount images from the library', async () => {
  const assets = [{ uri: 'file:///cache/a.heic', width: 1, height: 1 }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  expect(await nativePhotoPicker.pickImages('library', 5)).toEqual(['file:///cache/a.heic']);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 5 }),
  );
});

test('encodes a resized JPEG', async () => {
  expect(await nativePhotoPicker.encodeJpeg('a.heic')).toBe('file:///cache/resized.jpg');
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('a.heic');
  expect(mockContext.resize).toHaveBeenCalledWith({ width: 1536, height: 2048 });
  expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('releases both bitmaps when encoding fails', async () => {
  mockImage.saveAsync.mockRejectedValueOnce(new Error('disk full'));
  await expect(nativePhotoPicker.encodeJpeg('a.heic')).rejects.toThrow('disk full');
  expect(mockImage.release).toHaveBeenCalledTimes(2);
});

test('deletes a temporary file', async () => {
  const file = new File(Paths.cache, 'draft.jpg');
  file.write(BYTES);
  await nativePhotoPicker.deleteTemporaryFile(file.uri);
  expect(file.exists).toBe(false);
});

test('does not delete the original of a picked image', async () => {
  const deleteFile = jest.spyOn(File.prototype, 'delete');
  await nativePhotoPicker.deleteTemporaryFile('content://downloads.documents/document/17');
  expect(deleteFile).not.toHaveBeenCalled();
});

test('lists no files before the first write', async () => {
  expect(await nativePhotoStorage.listFileNames()).toEqual([]);
});

test('reads a written file', async () => {
  await nativePhotoStorage.writeFile('a.jpg', BYTES);
  expect(await nativePhotoStorage.readFile('a.jpg')).toEqual(BYTES);
});

test('deletes only the named file', async () => {
  await nativePhotoStorage.writeFile('a.jpg', BYTES);
  await nativePhotoStorage.writeFile('b.jpg', BYTES);
  await nativePhotoStorage.deleteFile('a.jpg');
  expect(await nativePhotoStorage.listFileNames()).toEqual(['b.jpg']);
});

test('builds the file part that React Native sends from disk', async () => {
  globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
  const formData = await nativePhotoStorage.createFormData('file', 'a.jpg');
  expect(formData.getAll('file')).toEqual([
    { uri: new File(Paths.document, 'photos', 'a.jpg').uri, name: 'a.jpg', type: 'image/jpeg' },
  ]);
});
