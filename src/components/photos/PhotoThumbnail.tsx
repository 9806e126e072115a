import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import type { DisplayedPhoto } from '@/domain/photos/photo';
import { PHOTO_STATUS_ICONS } from './photoStatusIcons';

interface Props {
  photo: DisplayedPhoto;
  position: { number: number; total: number };
  /** The number of later photos that have no thumbnail. */
  hiddenCount: number;
  onPress: () => void;
}

export function PhotoThumbnail({ photo, position, hiddenCount, onPress }: Props): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const { uri, status } = photo;
  const isFailed = status === 'failed';
  const label =
    status === 'ready'
      ? t('photos.position', position)
      : t('photos.positionWithStatus', { ...position, status: t(`photos.status.${status}.title`) });

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      {uri && (
        <Image
          source={uri}
          accessibilityLabel=""
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {!uri && status !== 'ready' && hiddenCount === 0 && (
        <Icon name={PHOTO_STATUS_ICONS[status]} size={24} color="textMuted" />
      )}
      {hiddenCount > 0 && (
        <View style={[StyleSheet.absoluteFill, styles.overflow]}>
          <Text variant="bodyStrong" color="onNavigation" maxFontSizeMultiplier={1.3}>
            {`+${hiddenCount}`}
          </Text>
        </View>
      )}
      {uri && status !== 'ready' && (
        <View style={[styles.badge, isFailed && styles.failedBadge]}>
          <Icon
            name={PHOTO_STATUS_ICONS[status]}
            size={14}
            color={isFailed ? 'onPrimary' : 'onNavigation'}
          />
        </View>
      )}
    </Touchable>
  );
}

export function PendingThumbnail(): ReactNode {
  const { t } = useI18n();
  return (
    <View style={useStyles().tile}>
      <ActivityIndicator aria-label={t('common.loading')} size={20} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    width: 62,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: colors.surfaceVariant,
  },
  overflow: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.navigation,
    opacity: 0.75,
  },
  badge: {
    position: 'absolute',
    right: 3,
    bottom: 3,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.navigation,
  },
  failedBadge: { backgroundColor: colors.error },
}));
