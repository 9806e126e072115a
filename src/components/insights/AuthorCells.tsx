import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { createStyles } from '@/components/ui/createStyles';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import type { AuthorFigure } from '@/domain/insights/activityCounts';
import { useLayout } from '@/hooks/useLayout';
import { useMemberName } from '@/hooks/useMembers';
import { ChartLabel } from './ChartLabel';
import { useFigures } from './useFigures';

const MIN_SHADE_OPACITY = 0.05;
/** The strongest shade keeps a text contrast of 4.5:1 in both themes. */
const SHADE_OPACITY_RANGE = 0.37;
const SINGLE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

function useAuthorName({ authorId }: AuthorFigure): string {
  const { t } = useI18n();
  return useMemberName(authorId) ?? t('insights.activities.formerMember');
}

/** Starts a member's row with the name and the count for the whole period. */
export function AuthorHeaderCell({ figure }: { figure: AuthorFigure }): ReactNode {
  const { t } = useI18n();
  const { isPhone } = useLayout();
  const { getActivityButtonProps } = useFigures();
  const styles = useStyles();
  const name = useAuthorName(figure);
  return (
    <Touchable
      {...getActivityButtonProps(figure, name)}
      style={[styles.header, isPhone && styles.phoneHeader]}
    >
      {!isPhone && <Avatar name={name} size={32} />}
      <Column fill>
        <Text variant="secondaryStrong" {...SINGLE_LINE}>
          {name}
        </Text>
        <Text variant="secondary" color="textMuted" {...SINGLE_LINE}>
          {t('insights.activities.count', { count: figure.activityCount })}
        </Text>
      </Column>
    </Touchable>
  );
}

interface WeekCellProps {
  figure: AuthorFigure;
  /** From 0 to 1. */
  intensity: number;
}

export function AuthorWeekCell({ figure, intensity }: WeekCellProps): ReactNode {
  const { formatNumber } = useI18n();
  const { getActivityButtonProps } = useFigures();
  const styles = useStyles();
  const name = useAuthorName(figure);
  const opacity = MIN_SHADE_OPACITY + intensity * SHADE_OPACITY_RANGE;
  return (
    <Touchable {...getActivityButtonProps(figure, name)} style={styles.cell}>
      <View style={[StyleSheet.absoluteFill, styles.shade, { opacity }]} />
      <ChartLabel color={intensity > 0 ? 'text' : 'textMuted'}>
        {formatNumber(figure.activityCount)}
      </ChartLabel>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    width: 168,
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingRight: 8,
    borderRadius: RADIUS.badge,
  },
  phoneHeader: { width: 112 },
  cell: { height: TOUCH_TARGET, justifyContent: 'center', borderRadius: RADIUS.badge },
  shade: { margin: 2, borderRadius: RADIUS.badge, backgroundColor: colors.primary },
}));
