import type { Files } from '@/services/device/files';
import { createPickedFile, writeBlob } from '../fakes/blobFile';

/** Stands in for the document picker with a file input, and for the share sheet with a download. */
export const browserFiles: Files = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
      input.onchange = input.oncancel = (): void => {
        const file = input.files?.[0];
        input.remove();
        resolve(file ? createPickedFile(file.name, file) : null);
      };
      document.body.append(input);
      input.click();
    }),

  async shareFile(file) {
    const href = URL.createObjectURL(await writeBlob(file));
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
  },
};
