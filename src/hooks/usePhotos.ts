import type { UseQueryResult } from '@tanstack/react-query';
import { useI18n } from '@/context/I18nContext';
import { useAdapters } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { Activity } from '@/domain/activities/activity';
import { type DisplayedPhoto, getPhotoStatus, type LocalPhoto } from '@/domain/photos/photo';
import {
  deletePhoto,
  listPhotos,
  restorePhoto,
  retryFailedUploads,
} from '@/services/database/repositories/photos';
import {
  type ActivitySubmission,
  saveActivityWithPhotos,
} from '@/services/photos/saveActivityWithPhotos';
import { type StoreMutation, useStoreMutation } from './useStoreMutation';
import { useStoreQuery } from './useStoreQuery';
import { useUndoToast } from './useUndoToast';

/** Pass null for an activity that is not saved yet. */
export function usePhotos(activityId: string | null): UseQueryResult<DisplayedPhoto[]> {
  const { photoStorage } = useAdapters();
  const { isSolo } = useWorkspace();

  async function toDisplayedPhoto(photo: LocalPhoto): Promise<DisplayedPhoto> {
    return {
      id: photo.id,
      uri: photo.fileName && (await photoStorage.getFileUri(photo.fileName)),
      status: getPhotoStatus(photo, { isSolo }),
      errorCode: photo.errorCode,
    };
  }

  return useStoreQuery({
    queryKey: ['photos', activityId, isSolo],
    topics: ['photo'],
    async queryFn(store) {
      const photos = activityId ? await listPhotos(store, activityId) : [];
      return Promise.all(photos.map(toDisplayedPhoto));
    },
  });
}

export function useSaveActivityWithPhotos(): StoreMutation<ActivitySubmission, Activity> {
  const adapters = useAdapters();
  return useStoreMutation((store, submission: ActivitySubmission) =>
    saveActivityWithPhotos(store, adapters, submission),
  );
}

/** Returns a function that deletes a photo and offers to undo it. */
export function usePhotoDeletion(): (photoId: string) => void {
  const { t } = useI18n();
  const showUndoToast = useUndoToast();
  const deletion = useStoreMutation(deletePhoto);
  const restoration = useStoreMutation(restorePhoto);
  return (photoId) =>
    deletion.mutate(photoId, {
      onSuccess: () => showUndoToast(t('photos.deleted'), () => restoration.mutate(photoId)),
    });
}

export function useRetryUploads(): StoreMutation<void> {
  return useStoreMutation(retryFailedUploads);
}
