export type PhotoSource = 'camera' | 'library';

/** Gets images into temporary files, which it identifies by URI. */
export interface PhotoPicker {
  /** Resolves with false when the user refuses. The library's picker needs no permission. */
  requestCameraPermission: () => Promise<boolean>;
  /** Resolves with an empty list when the user cancels. */
  pickImages: (source: PhotoSource, maxCount: number) => Promise<string[]>;
  /** Writes a resized copy of the image that has none of its metadata, and returns its URI. */
  encodeJpeg: (uri: string) => Promise<string>;
  readTemporaryFile: (uri: string) => Promise<Uint8Array>;
  deleteTemporaryFile: (uri: string) => Promise<void>;
}

/** The directory that holds the JPEG files of every workspace on this device. */
export interface PhotoStorage {
  listFileNames: () => Promise<string[]>;
  readFile: (fileName: string) => Promise<Uint8Array>;
  writeFile: (fileName: string, bytes: Uint8Array) => Promise<void>;
  deleteFile: (fileName: string) => Promise<void>;
  /** Never store the result: iOS moves the directory when the app is updated. */
  getFileUri: (fileName: string) => Promise<string>;
  /** Returns a multipart body whose only part is the file. */
  createFormData: (fieldName: string, fileName: string) => Promise<FormData>;
  getFreeByteCount: () => Promise<number>;
}
