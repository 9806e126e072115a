import { range } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Row } from '@/components/ui/Stack';
import type { DisplayedPhoto } from '@/domain/photos/photo';
import { PendingThumbnail, PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';

interface Props {
  photos: DisplayedPhoto[];
  maxThumbnailCount?: number;
  pendingCount?: number;
  style?: StyleProp<ViewStyle>;
  onDelete: (photoId: string) => void;
}

/** Thumbnails that open the viewer. Renders nothing when there are none. */
export function PhotoGallery({
  photos,
  maxThumbnailCount,
  pendingCount = 0,
  style,
  onDelete,
}: Props): ReactNode {
  // An id instead of an index, because a sync can add or remove photos while the viewer is open.
  const [openId, setOpenId] = useState<string | null>(null);
  const openPhoto = photos.find(({ id }) => id === openId);
  const visiblePhotos = photos.slice(0, maxThumbnailCount);
  const hiddenCount = photos.length - visiblePhotos.length;

  function deletePhoto(photoId: string): void {
    setOpenId(null);
    onDelete(photoId);
  }

  return (
    photos.length + pendingCount > 0 && (
      <Row gap={6} wrap style={style}>
        {visiblePhotos.map((photo, index) => (
          <PhotoThumbnail
            key={photo.id}
            photo={photo}
            position={{ number: index + 1, total: photos.length }}
            hiddenCount={photo === visiblePhotos.at(-1) ? hiddenCount : 0}
            onPress={() => setOpenId(photo.id)}
          />
        ))}
        {range(pendingCount).map((index) => (
          <PendingThumbnail key={index} />
        ))}
        {openPhoto && (
          <PhotoViewer
            photos={photos}
            photo={openPhoto}
            onSelect={setOpenId}
            onDelete={() => deletePhoto(openPhoto.id)}
            onClose={() => setOpenId(null)}
          />
        )}
      </Row>
    )
  );
}
