import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import {
  MAX_PHOTOS_PER_ACTIVITY,
  type PhotoChanges,
  previewPhotoChanges,
  removePhoto,
} from '@/domain/photos/photo';
import { useExternalLinks } from '@/hooks/useExternalLinks';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { usePhotos } from '@/hooks/usePhotos';
import type { PhotoSource } from '@/services/device/photos';
import { PhotoGallery } from './PhotoGallery';

export interface PhotoFormValues {
  photoChanges: PhotoChanges;
}

/** Edits the form's `photoChanges`. `activityId` is null for a new activity. */
export function PhotosField({ activityId }: { activityId: string | null }): ReactNode {
  const { t } = useI18n();
  const { openSystemSettings } = useExternalLinks();
  const { values, isSubmitting, setValues, setSubmitting } = useFormikContext<PhotoFormValues>();
  const photos = previewPhotoChanges(usePhotos(activityId).data ?? [], values.photoChanges);
  const remainingCount = MAX_PHOTOS_PER_ACTIVITY - photos.length;

  function editChanges(edit: (changes: PhotoChanges) => PhotoChanges): void {
    void setValues((current) => ({ ...current, photoChanges: edit(current.photoChanges) }));
  }

  const picker = usePhotoPicker((uri) =>
    editChanges((changes) => ({ ...changes, addedUris: [...changes.addedUris, uri] })),
  );

  async function addPhotos(source: PhotoSource): Promise<void> {
    // Disables Save, which would leave out the photos that are still being resized.
    setSubmitting(true);
    await picker.pickPhotos(source, remainingCount);
    setSubmitting(false);
  }

  const disabled = isSubmitting || remainingCount <= 0;
  const buttonProps = { variant: 'tonal', isCompact: true, fill: true, disabled } as const;

  return (
    <Column gap={6}>
      <Text variant="secondaryStrong" color="textMuted">
        {t('photos.title')}
      </Text>
      <PhotoGallery
        photos={photos}
        pendingCount={picker.pendingCount}
        onDelete={(photoId) => editChanges((changes) => removePhoto(changes, photoId))}
      />
      <Row gap={6} align="stretch" wrap>
        <Button
          {...buttonProps}
          label={t('photos.takePhoto')}
          icon="camera-outline"
          onPress={() => addPhotos('camera')}
        />
        <Button
          {...buttonProps}
          label={t('photos.choosePhotos')}
          icon="images-outline"
          onPress={() => addPhotos('library')}
        />
      </Row>
      {remainingCount <= 0 && (
        <Text variant="secondary" color="textMuted" aria-live="polite">
          {t('photos.limitReached', { max: MAX_PHOTOS_PER_ACTIVITY })}
        </Text>
      )}
      {picker.isCameraDenied && (
        <Banner
          icon="camera-outline"
          tone="warning"
          message={t('photos.cameraDenied')}
          actions={[{ label: t('common.openSettings'), onPress: openSystemSettings }]}
        />
      )}
    </Column>
  );
}
