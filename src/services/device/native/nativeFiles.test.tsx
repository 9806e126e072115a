import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { FILE_CHUNK_SIZE } from '../files';
import { nativeFiles } from './nativeFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => jest.mocked(shareAsync).mockClear());

function pickDocument(bytes: Uint8Array) {
  const file = new File(Paths.cache, 'copy-of-document');
  file.write(bytes);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'customers.csv', uri: file.uri, lastModified: 0 }],
  });
  return nativeFiles.pickFile();
}

test('returns null when the picker is canceled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await nativeFiles.pickFile()).toBeNull();
});

test('knows the size of a document whose provider reports none', async () => {
  expect(await pickDocument(new Uint8Array(3))).toMatchObject({ name: 'customers.csv', size: 3 });
});

test('reads a document in chunks', async () => {
  const chunkSizes: number[] = [];
  const file = await pickDocument(new Uint8Array(FILE_CHUNK_SIZE + 5));
  await file?.readChunks(async (bytes) => void chunkSizes.push(bytes.length));
  expect(chunkSizes).toEqual([FILE_CHUNK_SIZE, 5]);
});

test('shares a file with every appended chunk', async () => {
  await nativeFiles.shareFile({
    name: 'contacts.csv',
    mimeType: 'text/csv',
    writeContent: async (appendText) => ['Name\n', 'Özlem'].forEach(appendText),
  });
  const file = new File(Paths.cache, 'contacts.csv');
  expect(await file.text()).toBe('Name\nÖzlem');
  expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: 'text/csv' });
});

test('shares nothing when writing fails', async () => {
  const writeContent = () => Promise.reject(new Error('disk full'));
  await expect(
    nativeFiles.shareFile({ name: 'deals.csv', mimeType: 'text/csv', writeContent }),
  ).rejects.toThrow('disk full');
  expect(shareAsync).not.toHaveBeenCalled();
});
