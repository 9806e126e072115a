import type { PhotoPicker } from '../device/photos';

/** The temporary JPEG files of one form. */
export interface DraftPhotos {
  /** Replaces a picked image, which may contain a position, with a JPEG. Returns its URI. */
  createDraft: (imageUri: string) => Promise<string>;
  /** Deletes every draft, including one that is finished later. */
  discardDrafts: () => Promise<void>;
}

export function createDraftPhotos(
  picker: Pick<PhotoPicker, 'encodeJpeg' | 'deleteTemporaryFile'>,
): DraftPhotos {
  const draftUris: string[] = [];
  let isDiscarded = false;

  // The files are in the cache directory, so the system removes any that cannot be deleted here.
  async function deleteFiles(uris: string[]): Promise<void> {
    await Promise.allSettled(uris.map((uri) => picker.deleteTemporaryFile(uri)));
  }

  async function discardDrafts(): Promise<void> {
    isDiscarded = true;
    await deleteFiles(draftUris.splice(0));
  }

  async function createDraft(imageUri: string): Promise<string> {
    const draftUri = await picker.encodeJpeg(imageUri).finally(() => deleteFiles([imageUri]));
    draftUris.push(draftUri);
    if (isDiscarded) {
      await discardDrafts();
    }
    return draftUri;
  }

  return { createDraft, discardDrafts };
}
