import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import type { DisplayedPhoto } from '@/domain/photos/photo';
import { PhotoStatusNotice } from './PhotoStatusNotice';
import { ZoomablePhoto, type ZoomHandle } from './ZoomablePhoto';

const BUTTON_COLORS = { color: 'onNavigation', background: 'navigation' } as const;

interface Props {
  photos: DisplayedPhoto[];
  /** The item of `photos` to show. */
  photo: DisplayedPhoto;
  onSelect: (photoId: string) => void;
  onDelete: () => void;
  onClose: () => void;
}

export function PhotoViewer({ photos, photo, onSelect, onDelete, onClose }: Props): ReactNode {
  const { t } = useI18n();
  const zoomRef = useRef<ZoomHandle>(null);
  const index = photos.indexOf(photo);
  const title = t('photos.position', { number: index + 1, total: photos.length });

  function selectNeighbor(indexOffset: number): void {
    const neighbor = photos[index + indexOffset];
    if (neighbor) {
      onSelect(neighbor.id);
    }
  }

  return (
    <Overlay onClose={onClose}>
      <StatusBar style="light" />
      <SafeAreaView role="dialog" aria-label={t('photos.title')} style={styles.viewer}>
        <Row style={styles.bar}>
          <IconButton {...BUTTON_COLORS} icon="close" label={t('common.close')} onPress={onClose} />
          <Text
            role="heading"
            aria-live="polite"
            variant="bodyStrong"
            color="onNavigation"
            align="center"
            fill
          >
            {title}
          </Text>
          <IconButton
            {...BUTTON_COLORS}
            icon="trash-outline"
            label={t('photos.delete')}
            onPress={onDelete}
          />
        </Row>
        <Column fill justify="center">
          {photo.uri && (
            <ZoomablePhoto
              key={photo.id}
              ref={zoomRef}
              uri={photo.uri}
              label={title}
              onSwipe={selectNeighbor}
            />
          )}
          <PhotoStatusNotice photo={photo} />
        </Column>
        <Row gap={20} justify="center" style={styles.bar}>
          <IconButton
            {...BUTTON_COLORS}
            icon="chevron-back"
            label={t('photos.previous')}
            disabled={index === 0}
            onPress={() => selectNeighbor(-1)}
          />
          <IconButton
            {...BUTTON_COLORS}
            icon="search-outline"
            label={t('photos.zoom')}
            disabled={!photo.uri}
            onPress={() => zoomRef.current?.toggleZoom()}
          />
          <IconButton
            {...BUTTON_COLORS}
            icon="chevron-forward"
            label={t('photos.next')}
            disabled={index === photos.length - 1}
            onPress={() => selectNeighbor(1)}
          />
        </Row>
      </SafeAreaView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: 'black' },
  bar: { paddingHorizontal: 16, paddingVertical: 12 },
});
