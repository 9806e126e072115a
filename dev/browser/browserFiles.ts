import type { Files } from '@/services/device/files';
import { createPickedFile, writeBlob } from '../fakes/blobFile';
import { chooseFiles } from './fileInput';

/** Stands in for the document picker with a file input, and for the share sheet with a download. */
export const browserFiles: Files = {
  async pickFile() {
    const [file] = await chooseFiles();
    return file ? createPickedFile(file.name, file) : null;
  },

  async shareFile(file) {
    const href = URL.createObjectURL(await writeBlob(file));
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
  },
};
