import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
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
  size?: number;
}

export function StopBadge({ number, status, color, size = STOP_BADGE_SIZE }: Props): ReactNode {
  const { colors } = useTheme();
  const contentColor = color ? 'onBrand' : 'onPrimary';
  if (status === 'skipped') {
    return (
      <Disc size={size} color={colors.surfaceVariant}>
        <Icon name="play-skip-forward" size={size / 2} color="textMuted" />
      </Disc>
    );
  }
  return (
    <Disc size={size} color={color ?? colors.primary}>
      {status === 'visited' ? (
        <Icon name="checkmark-sharp" size={size * 0.65} color={contentColor} />
      ) : (
        <Text
          variant={size < STOP_BADGE_SIZE ? 'caption' : 'bodyStrong'}
          color={contentColor}
          allowFontScaling={false}
        >
          {number}
        </Text>
      )}
    </Disc>
  );
}

export function StartBadge({ size = STOP_BADGE_SIZE }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Disc size={size} color={colors.text}>
      <Icon name="home" size={size / 2} color="surface" />
    </Disc>
  );
}

function Disc({
  size,
  color,
  children,
}: {
  size: number;
  color: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: RADIUS.round, backgroundColor: color }}
    >
      {children}
    </Column>
  );
}
