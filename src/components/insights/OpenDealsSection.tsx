import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MetricCard } from '@/components/ui/MetricCard';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import type { DealFigure, DealScope } from '@/domain/insights/dealFigure';
import { useOpenDealInsights } from '@/hooks/useInsights';
import { useLayout } from '@/hooks/useLayout';
import { ChartCard, ChartRow } from './ChartCard';
import { DealBarList } from './DealBarList';
import { ForecastCard } from './ForecastCard';
import { InsightsSection } from './InsightsSection';
import { useFigures } from './useFigures';

export function OpenDealsSection({ scope }: { scope: DealScope }): ReactNode {
  const { t } = useI18n();
  const insightsQuery = useOpenDealInsights(scope);
  return (
    <InsightsSection title={t('insights.open.title')} subtitle={t('insights.open.subtitle')}>
      <QueryView query={insightsQuery}>
        {(insights) => (
          <>
            <OpenDealMetrics total={insights.total} />
            <ChartRow>
              <ForecastCard insights={insights} />
              <ChartCard title={t('insights.stages.title')}>
                <DealBarList
                  measure="value"
                  fill
                  bars={insights.stages.map((figure) => ({
                    label: figure.stage.name,
                    color: figure.stage.color,
                    figure,
                  }))}
                />
              </ChartCard>
            </ChartRow>
          </>
        )}
      </QueryView>
    </InsightsSection>
  );
}

function OpenDealMetrics({ total }: { total: DealFigure }): ReactNode {
  const { t, formatMoney } = useI18n();
  const { isPhone } = useLayout();
  const { getDealButtonProps } = useFigures();
  const { currency } = total.criteria;
  return (
    <Row gap={12} align="stretch">
      <Touchable {...getDealButtonProps(t('insights.open.value'), total)} style={styles.metric}>
        <MetricCard
          label={t('pipeline.totals.open', { count: total.dealCount })}
          values={[formatMoney(total.value, currency)]}
          isHero
          isCompact={isPhone}
        />
      </Touchable>
      <Touchable {...getDealButtonProps(t('pipeline.weightedValue'), total)} style={styles.metric}>
        <MetricCard
          label={t('pipeline.weightedValue')}
          values={[formatMoney(total.weightedValue, currency)]}
          isCompact={isPhone}
        />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  metric: { flex: 1, flexDirection: 'row', borderRadius: RADIUS.card },
});
