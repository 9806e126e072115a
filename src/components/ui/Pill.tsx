import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useLayout } from '@/hooks/useLayout';
import { Text } from './Text';
import { getTint } from './tint';

export const MAX_STATUS_PILL_WIDTH = 140;

export function ColorDot({ color, size = 8 }: { color: string; size?: number }): ReactNode {
  return (
    <View
      style={{ width: size, height: size, borderRadius: RADIUS.round, backgroundColor: color }}
    />
  );
}

interface Props {
  label: string;
  color: string;
  /** `status` is round with a dot, for a stage. `badge` is square, for a tag. */
  variant?: 'status' | 'badge';
}

export function Pill({ label, color, variant = 'status' }: Props): ReactNode {
  const { hasLargeText } = useLayout();
  const tint = getTint(color, useTheme());
  return (
    <View
      style={[
        styles.pill,
        styles[variant],
        hasLargeText && styles.unlimited,
        { backgroundColor: tint.background, borderColor: tint.border },
      ]}
    >
      {variant === 'status' && <ColorDot color={tint.text} size={6} />}
      <Text variant="caption" numberOfLines={1} shrink style={{ color: tint.text }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 8,
    paddingVertical: 3,
  },
  status: { maxWidth: MAX_STATUS_PILL_WIDTH, borderWidth: 1, borderRadius: RADIUS.round },
  badge: { maxWidth: '100%', borderRadius: RADIUS.badge },
  unlimited: { maxWidth: '100%' },
});
