import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/components/ui/createStyles';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { RouteStop } from '@/domain/routes/route';

export const STOP_BADGE_SIZE = 30;

interface Props {
  number: number;
  status: RouteStop['status'];
  /** A weekday's color. Defaults to the primary color. */
  color?: string;
}

export function StopBadge({ number, status, color }: Props): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const contentColor = color ? 'onBrand' : 'onPrimary';
  if (status === 'skipped') {
    return (
      <View style={[styles.badge, styles.skipped]}>
        <Icon name="play-skip-forward" size={14} color="textMuted" />
      </View>
    );
  }
  return (
    <View style={[styles.badge, { backgroundColor: color ?? colors.primary }]}>
      {status === 'visited' ? (
        <Icon name="checkmark" size={18} color={contentColor} />
      ) : (
        <Text variant="bodyStrong" color={contentColor} allowFontScaling={false}>
          {number}
        </Text>
      )}
    </View>
  );
}

export function StartBadge(): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles.start]}>
      <Icon name="home" size={15} color="surface" />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    width: STOP_BADGE_SIZE,
    height: STOP_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  skipped: { backgroundColor: colors.surfaceVariant },
  start: { backgroundColor: colors.text },
}));
