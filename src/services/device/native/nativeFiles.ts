import { getDocumentAsync } from 'expo-document-picker';
import { File, type FileHandle, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { FILE_CHUNK_SIZE, type Files } from '../files';

export const nativeFiles: Files = {
  async pickFile() {
    // Providers disagree on the MIME types of CSV and vCard, so a filter would hide valid files.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }
    const file = new File(asset.uri);
    const { size } = file;
    return {
      name: asset.name,
      size,
      readBytes: () => file.bytes(),
      readChunks: (handleChunk) =>
        runWithHandle(file.open(FileMode.ReadOnly), async (handle) => {
          for (let offset = 0; offset < size; offset += FILE_CHUNK_SIZE) {
            await handleChunk(handle.readBytes(Math.min(FILE_CHUNK_SIZE, size - offset)));
          }
        }),
    };
  },

  async shareFile({ name, mimeType, writeContent }) {
    const file = new File(Paths.cache, name);
    const encoder = new TextEncoder();
    file.create({ overwrite: true });
    await runWithHandle(file.open(FileMode.WriteOnly), (handle) =>
      writeContent((text) => handle.writeBytes(encoder.encode(text))),
    );
    // The file stays in the cache, because on Android the receiving app reads it later.
    await shareAsync(file.uri, { mimeType });
  },
};

async function runWithHandle(
  handle: FileHandle,
  work: (handle: FileHandle) => Promise<void>,
): Promise<void> {
  try {
    await work(handle);
  } finally {
    handle.close();
  }
}
