import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { abbreviateNumber, createScale } from '@/domain/insights/chartNumbers';
import type { Forecast } from '@/domain/insights/openDeals';
import { ChartLabel } from './ChartLabel';
import { ColumnBar } from './ColumnBar';
import { useFigures } from './useFigures';

const MAX_BAR_HEIGHT = 116;

interface Props {
  months: Forecast['months'];
  seriesColors: { total: string; weighted: string };
}

export function ForecastChart({ months, seriesColors }: Props): ReactNode {
  const { t, language, formatMonth, formatMonthAndYear, formatNumber } = useI18n();
  const { getDealButtonProps } = useFigures();
  const scaleValue = createScale(months.map((figure) => figure.value));

  function formatShortAmount(amount: number): string {
    const { value, unit } = abbreviateNumber(amount, language);
    return unit
      ? t(`insights.shortNumber.${unit}`, { value: formatNumber(value) })
      : formatNumber(value);
  }

  return (
    <Row gap={0} align="stretch" style={styles.chart}>
      {months.map((figure) => {
        const { month, value, weightedValue } = figure;
        const title = t('insights.forecast.month', { month: formatMonthAndYear(month) });
        return (
          <Touchable key={month} {...getDealButtonProps(title, figure)} style={styles.month}>
            <ChartLabel color={value > 0 ? 'text' : 'textMuted'}>
              {formatShortAmount(value)}
            </ChartLabel>
            {value > 0 && (
              <ChartLabel color="primary">{formatShortAmount(weightedValue)}</ChartLabel>
            )}
            <ColumnBar
              layers={[
                { height: scaleValue(value) * MAX_BAR_HEIGHT, color: seriesColors.total },
                {
                  height: scaleValue(weightedValue) * MAX_BAR_HEIGHT,
                  color: seriesColors.weighted,
                },
              ]}
            />
            <ChartLabel color="textMuted">{formatMonth(month)}</ChartLabel>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, minHeight: MAX_BAR_HEIGHT },
  month: { flex: 1, justifyContent: 'flex-end', gap: 2, borderRadius: RADIUS.badge },
});
