import type { ReactNode } from 'react';
import { QueryView } from '@/components/ui/QueryView';
import { useI18n } from '@/context/I18nContext';
import type { DealScope } from '@/domain/insights/dealFigure';
import { getPeriodRange, type Period, PERIODS } from '@/domain/insights/periods';
import { useClosedDealInsights } from '@/hooks/useInsights';
import { ActivitiesCard } from './ActivitiesCard';
import { ChartRow } from './ChartCard';
import { FilterMenu } from './FilterMenu';
import { InsightsSection } from './InsightsSection';
import { LossReasonsCard } from './LossReasonsCard';
import { OutcomesCard } from './OutcomesCard';
import { useFigures } from './useFigures';

interface Props {
  scope: DealScope;
  period: Period;
  onPeriodChange: (period: Period) => void;
}

/** The period filter and every figure that depends on it. */
export function ResultsSection({ scope, period, onPeriodChange }: Props): ReactNode {
  const { t } = useI18n();
  const { formatDateRange } = useFigures();
  const range = getPeriodRange(period, scope.today);
  const insightsQuery = useClosedDealInsights(scope, range);
  return (
    <InsightsSection
      title={t('insights.results.title')}
      subtitle={formatDateRange(range)}
      filter={
        <FilterMenu
          label={t(`insights.periods.${period}`)}
          icon="calendar-outline"
          options={PERIODS.map((value) => ({ value, label: t(`insights.periods.${value}`) }))}
          value={period}
          onChange={onPeriodChange}
        />
      }
    >
      <QueryView query={insightsQuery}>
        {(insights) => (
          <ChartRow>
            <OutcomesCard insights={insights} />
            <LossReasonsCard reasons={insights.lossReasons} />
          </ChartRow>
        )}
      </QueryView>
      <ChartRow>
        <ActivitiesCard criteria={{ range, authorId: scope.ownerId }} />
      </ChartRow>
    </InsightsSection>
  );
}
