import { FILE_CHUNK_SIZE, type PickedFile, type SharedFile } from '@/services/device/files';

export function createPickedFile(name: string, blob: Blob): PickedFile {
  const readRange = async (start: number, end: number): Promise<Uint8Array> =>
    new Uint8Array(await blob.slice(start, end).arrayBuffer());
  return {
    name,
    size: blob.size,
    readBytes: () => readRange(0, blob.size),
    async readChunks(handleChunk) {
      for (let offset = 0; offset < blob.size; offset += FILE_CHUNK_SIZE) {
        await handleChunk(await readRange(offset, offset + FILE_CHUNK_SIZE));
      }
    },
  };
}

export async function writeBlob({ mimeType, writeContent }: SharedFile): Promise<Blob> {
  const chunks: string[] = [];
  await writeContent((text) => chunks.push(text));
  return new Blob(chunks, { type: mimeType });
}
