import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePhotoDeletion, usePhotos } from '@/hooks/usePhotos';
import { PhotoGallery } from './PhotoGallery';

const MAX_THUMBNAIL_COUNT = 4;

/** The thumbnails below a timeline row, aligned with its text. */
export function TimelinePhotos({ activityId }: { activityId: string }): ReactNode {
  const photos = usePhotos(activityId).data ?? [];
  const deletePhoto = usePhotoDeletion();
  return (
    <PhotoGallery
      photos={photos}
      maxThumbnailCount={MAX_THUMBNAIL_COUNT}
      style={styles.gallery}
      onDelete={deletePhoto}
    />
  );
}

const styles = StyleSheet.create({ gallery: { marginLeft: 48, marginBottom: 8 } });
