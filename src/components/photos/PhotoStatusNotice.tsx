import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import type { DisplayedPhoto } from '@/domain/photos/photo';
import { useRetryUploads } from '@/hooks/usePhotos';
import { PHOTO_STATUS_ICONS } from './photoStatusIcons';

const EXPLAINED_ERROR_CODES = [
  'invalid_photo',
  'photo_too_large',
  'too_many_photos',
  'photo_storage_full',
] as const;

/** Explains in the viewer why a photo is not on the server or not on this device. */
export function PhotoStatusNotice({ photo }: { photo: DisplayedPhoto }): ReactNode {
  const { t } = useI18n();
  const retryUploads = useRetryUploads();
  const { uri, status } = photo;
  const errorCode = EXPLAINED_ERROR_CODES.find((code) => code === photo.errorCode);
  const color = status === 'failed' ? 'navigationWarning' : 'onNavigation';

  return (
    status !== 'ready' && (
      <Column gap={4} align="center" aria-live="polite" style={styles.notice}>
        <Icon name={PHOTO_STATUS_ICONS[status]} size={uri ? 22 : 48} color={color} />
        <Text variant="bodyStrong" color={color} align="center">
          {t(`photos.status.${status}.title`)}
        </Text>
        <Text variant="secondary" color="navigationInactive" align="center">
          {t(errorCode ? `errors.codes.${errorCode}` : `photos.status.${status}.message`)}
        </Text>
        {status === 'failed' && (
          <Button
            label={t('common.retry')}
            icon="refresh"
            variant="inverse"
            isCompact
            style={styles.retry}
            onPress={retryUploads.mutate}
          />
        )}
      </Column>
    )
  );
}

const styles = StyleSheet.create({
  notice: { alignSelf: 'center', maxWidth: 420, paddingHorizontal: 24, paddingVertical: 12 },
  retry: { marginTop: 8 },
});
