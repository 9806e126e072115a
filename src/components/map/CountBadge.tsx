import type { ReactNode } from 'react';
import { createStyles } from '@/components/ui/createStyles';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { NO_DEAL_COLOR } from '@/constants/colors';
import { RADIUS } from '@/constants/theme';

export const BADGE_ANCHOR = { x: 0.5, y: 0.5 };

export function CountBadge({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  return (
    <Column align="center" justify="center" style={styles.badge}>
      <Text variant={count < 1000 ? 'bodyStrong' : 'caption'} allowFontScaling={false}>
        {count}
      </Text>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    width: 46,
    height: 46,
    borderWidth: 5,
    borderColor: NO_DEAL_COLOR,
    borderRadius: RADIUS.round,
    backgroundColor: colors.surface,
  },
}));
