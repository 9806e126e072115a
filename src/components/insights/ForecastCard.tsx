import type { ReactNode } from 'react';
import { createStyles } from '@/components/ui/createStyles';
import { ColorDot } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { useTheme } from '@/context/ThemeContext';
import type { Forecast, OpenDealInsights } from '@/domain/insights/openDeals';
import { ChartCard, EmptyChart } from './ChartCard';
import { ForecastChart } from './ForecastChart';
import { useFigures } from './useFigures';

const SERIES = ['total', 'weighted'] as const;
const TOTAL_ALPHA_HEX = '59';

export function ForecastCard({ insights }: { insights: OpenDealInsights }): ReactNode {
  const { t } = useI18n();
  const { primary } = useTheme().colors;
  const { total, forecast } = insights;
  const seriesColors = { total: `${primary}${TOTAL_ALPHA_HEX}`, weighted: primary };
  const title = t('insights.forecast.title');

  if (total.dealCount === 0) {
    return (
      <ChartCard title={title}>
        <EmptyChart icon="bar-chart-outline" message={t('pipeline.noOpenDeals')} />
      </ChartCard>
    );
  }
  return (
    <ChartCard
      title={title}
      subtitle={t('insights.forecast.subtitle', { currency: total.criteria.currency })}
      accessory={
        <Row gap={12} wrap>
          {SERIES.map((series) => (
            <Row key={series} gap={6}>
              <ColorDot color={seriesColors[series]} size={10} />
              <Text variant="caption" color={series === 'total' ? 'text' : 'primary'}>
                {t(`insights.forecast.${series}`)}
              </Text>
            </Row>
          ))}
        </Row>
      }
    >
      <ForecastChart months={forecast.months} seriesColors={seriesColors} />
      <UnchartedTiles figures={forecast.uncharted} />
    </ChartCard>
  );
}

function UnchartedTiles({ figures }: { figures: Forecast['uncharted'] }): ReactNode {
  const { t, formatMoney } = useI18n();
  const { getDealButtonProps } = useFigures();
  const styles = useStyles();
  return (
    <Row align="stretch" wrap>
      {figures.map((figure) => {
        const title = t(`insights.forecast.${figure.bucket}`);
        const isWarning = figure.bucket === 'overdue' && figure.dealCount > 0;
        return (
          <Touchable
            key={figure.bucket}
            {...getDealButtonProps(title, figure)}
            style={[styles.tile, isWarning && styles.warning]}
          >
            <Text variant="caption" color={isWarning ? 'warning' : 'textMuted'}>
              {title}
            </Text>
            <Text variant="bodyStrong">{formatMoney(figure.value, figure.criteria.currency)}</Text>
            <Text variant="secondary" color="textMuted">
              {t('deals.count', { count: figure.dealCount })}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minWidth: 80,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surfaceVariant,
  },
  warning: { backgroundColor: colors.warningContainer },
}));
