import { type ReactNode, useState } from 'react';
import { ExportDealsButton } from '@/components/fileExport/ExportDealsButton';
import { FilterButton } from '@/components/filters/FilterButton';
import { PipelineContent } from '@/components/pipeline/PipelineContent';
import { PipelineFrame } from '@/components/pipeline/PipelineFrame';
import { NO_CRITERIA, type PipelineView } from '@/components/pipeline/pipelineView';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { useI18n } from '@/context/I18nContext';
import { DEAL_STATUSES, type DealStatus } from '@/domain/deals/deal';
import { DEFAULT_INSIGHTS_FILTER } from '@/domain/insights/insightsFilter';
import { useLayout } from '@/hooks/useLayout';
import { usePipelineTotals } from '@/hooks/usePipeline';
import { InsightsTab } from '@/screens/insights/InsightsTab';

export function PipelineScreen(): ReactNode {
  const { t } = useI18n();
  const { isPhone } = useLayout();
  const [view, setView] = useState<PipelineView>({ status: 'open', ...NO_CRITERIA });
  const [showsInsights, setShowsInsights] = useState(false);
  const [insightsFilter, setInsightsFilter] = useState(DEFAULT_INSIGHTS_FILTER);
  const resultCount = usePipelineTotals(view).data?.dealCount;
  const changeView = (changes: Partial<PipelineView>): void => setView({ ...view, ...changes });

  function selectTab(tab: DealStatus | 'insights'): void {
    setShowsInsights(tab === 'insights');
    if (tab !== 'insights') {
      changeView({ status: tab });
    }
  }

  return (
    <PipelineFrame
      tabs={
        <SegmentedTabs
          fitsContent={!isPhone}
          options={[
            ...DEAL_STATUSES.map((value) => ({ value, label: t(`deals.status.${value}`) })),
            { value: 'insights', label: t('insights.title') },
          ]}
          value={showsInsights ? 'insights' : view.status}
          onChange={selectTab}
        />
      }
      isSearchable={!showsInsights}
      search={view.search}
      onSearchChange={(search) => changeView({ search })}
      renderTabAction={(hasLabel) =>
        showsInsights ? (
          <ExportDealsButton hasLabel={hasLabel} />
        ) : (
          <FilterButton
            hasLabel={hasLabel}
            filter={view.filter}
            resultCount={resultCount}
            onChange={(filter) => changeView({ filter })}
          />
        )
      }
    >
      {(width) =>
        showsInsights ? (
          <InsightsTab filter={insightsFilter} onFilterChange={setInsightsFilter} />
        ) : (
          <PipelineContent key={view.status} view={view} width={width} onChange={changeView} />
        )
      }
    </PipelineFrame>
  );
}
