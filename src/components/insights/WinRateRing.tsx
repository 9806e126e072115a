import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { useTheme } from '@/context/ThemeContext';
import type { DealFigure } from '@/domain/insights/dealFigure';
import { joinNonEmpty } from '@/domain/text';
import { ChartLabel } from './ChartLabel';
import { useFigures } from './useFigures';

const SIZE = 128;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 12;
const RING = {
  cx: CENTER,
  cy: CENTER,
  r: CENTER - STROKE_WIDTH / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface Props {
  /** From 0 to 100. */
  winRate: number;
  closedDeals: DealFigure;
}

export function WinRateRing({ winRate, closedDeals }: Props): ReactNode {
  const { t, formatPercent } = useI18n();
  const { colors } = useTheme();
  const { getDealButtonProps } = useFigures();
  const label = t('insights.outcomes.winRate');
  const percent = formatPercent(winRate);
  return (
    <Touchable
      {...getDealButtonProps(joinNonEmpty([label, percent]), closedDeals)}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={winRate < 100 ? colors.error : colors.success} />
        <Circle
          {...RING}
          stroke={colors.success}
          strokeDasharray={[(CIRCUMFERENCE * winRate) / 100, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <ChartLabel variant="metric">{percent}</ChartLabel>
      <ChartLabel color="textMuted">{label}</ChartLabel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    justifyContent: 'center',
    padding: STROKE_WIDTH + 4,
    borderRadius: RADIUS.round,
  },
});
