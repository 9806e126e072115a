export const FILE_CHUNK_SIZE = 1024 * 1024;

/** A document that the user chose. Its content is not read until it is asked for. */
export interface PickedFile {
  name: string;
  /** In bytes. */
  size: number;
  readBytes: () => Promise<Uint8Array>;
  /** Passes on at most `FILE_CHUNK_SIZE` bytes at a time, and awaits each call. */
  readChunks: (handleChunk: (bytes: Uint8Array) => Promise<void>) => Promise<void>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  /** Produces the content. Each `appendText` call goes to the file at once, as UTF-8. */
  writeContent: (appendText: (text: string) => void) => Promise<void>;
}

export interface Files {
  /** Resolves with null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Writes a temporary file and offers it in the share sheet. */
  shareFile: (file: SharedFile) => Promise<void>;
}
