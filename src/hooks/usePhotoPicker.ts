import { useEffect, useRef, useState } from 'react';
import { showErrorToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { useAdapters } from '@/context/ServicesContext';
import type { PhotoSource } from '@/services/device/photos';
import { createDraftPhotos, type DraftPhotos } from '@/services/photos/draftPhotos';

interface PhotoPickerControls {
  isCameraDenied: boolean;
  /** The number of picked images that are still being resized. */
  pendingCount: number;
  pickPhotos: (source: PhotoSource, maxCount: number) => Promise<void>;
}

/** Calls `onAdded` with a temporary JPEG per picked image. They are deleted on unmount. */
export function usePhotoPicker(onAdded: (uri: string) => void): PhotoPickerControls {
  const { t } = useI18n();
  const { photoPicker } = useAdapters();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [pendingCount, setPendingCount] = useState(0);
  const draftsRef = useRef<DraftPhotos>(null);

  useEffect(() => {
    const drafts = createDraftPhotos(photoPicker);
    draftsRef.current = drafts;
    return () => void drafts.discardDrafts();
  }, [photoPicker]);

  async function pickImages(source: PhotoSource, maxCount: number): Promise<string[]> {
    try {
      const isDenied = source === 'camera' && !(await photoPicker.requestCameraPermission());
      setIsCameraDenied(isDenied);
      return isDenied ? [] : await photoPicker.pickImages(source, maxCount);
    } catch {
      showErrorToast(t(`photos.${source}Failed`));
      return [];
    }
  }

  async function pickPhotos(source: PhotoSource, maxCount: number): Promise<void> {
    const imageUris = await pickImages(source, maxCount);
    // Not every `PhotoPicker` enforces `maxCount`.
    const acceptedUris = imageUris.slice(0, maxCount);
    let failedCount = imageUris.length - acceptedUris.length;
    setPendingCount(acceptedUris.length);
    for (const imageUri of acceptedUris) {
      await draftsRef.current?.createDraft(imageUri).then(onAdded, () => (failedCount += 1));
      setPendingCount((count) => count - 1);
    }
    if (failedCount > 0) {
      showErrorToast(t('photos.addFailed', { count: failedCount }));
    }
  }

  return { isCameraDenied, pendingCount, pickPhotos };
}
