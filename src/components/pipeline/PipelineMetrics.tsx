import { startOfMonth } from 'date-fns';
import type { ReactNode } from 'react';
import { MetricCard } from '@/components/ui/MetricCard';
import { Row } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import { parseLocalDate } from '@/domain/dates';
import type { DealTotals } from '@/domain/pipeline/totals';
import { useAmountFormatter } from '@/hooks/useAmountFormatter';
import { useLayout } from '@/hooks/useLayout';
import { usePipelineTotals } from '@/hooks/usePipeline';
import { useToday } from '@/hooks/useToday';
import type { PipelineView } from './pipelineView';

const MIN_WIDTH_FOR_LARGE_METRICS = 820;

interface Props {
  view: PipelineView;
  totals: DealTotals;
  width: number;
}

export function PipelineMetrics({ view, totals, width }: Props): ReactNode {
  const { t } = useI18n();
  const { isPhone, gutter } = useLayout();
  const formatAmounts = useAmountFormatter();
  const isOpen = view.status === 'open';
  const outcome = view.status === 'lost' ? 'lost' : 'won';
  const closedSince = startOfMonth(parseLocalDate(useToday())).toISOString();
  const monthTotals = usePipelineTotals({ ...view, status: outcome, closedSince }).data;
  const isCompact = width < MIN_WIDTH_FOR_LARGE_METRICS;
  return (
    <Row
      gap={isPhone ? 8 : 12}
      align="stretch"
      style={{ paddingHorizontal: gutter, paddingBottom: 12 }}
    >
      <MetricCard
        label={t(`pipeline.totals.${view.status}`, { count: totals.dealCount })}
        values={formatAmounts(totals.value)}
        isHero
        isCompact={isCompact}
      />
      {isOpen && (
        <MetricCard
          label={t('pipeline.weightedValue')}
          values={formatAmounts(totals.weightedValue)}
          isCompact={isCompact}
        />
      )}
      {!(isOpen && isPhone) && (
        <MetricCard
          label={t(`pipeline.thisMonth.${outcome}`)}
          values={[
            ...formatAmounts(monthTotals?.value),
            t('deals.count', { count: monthTotals?.dealCount ?? 0 }),
          ]}
          isCompact={isCompact}
        />
      )}
    </Row>
  );
}
