import { type ReactNode, useState } from 'react';
import { FilterButton } from '@/components/filters/FilterButton';
import { PipelineContent } from '@/components/pipeline/PipelineContent';
import { PipelineFrame } from '@/components/pipeline/PipelineFrame';
import { NO_CRITERIA, type PipelineView } from '@/components/pipeline/pipelineView';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { useI18n } from '@/context/I18nContext';
import { DEAL_STATUSES } from '@/domain/deals/deal';
import { usePipelineTotals } from '@/hooks/usePipeline';

export function PipelineScreen(): ReactNode {
  const { t } = useI18n();
  const [view, setView] = useState<PipelineView>({ status: 'open', ...NO_CRITERIA });
  const resultCount = usePipelineTotals(view).data?.dealCount;
  const changeView = (changes: Partial<PipelineView>): void => setView({ ...view, ...changes });

  return (
    <PipelineFrame
      tabs={
        <SegmentedTabs
          options={DEAL_STATUSES.map((value) => ({ value, label: t(`deals.status.${value}`) }))}
          value={view.status}
          onChange={(status) => changeView({ status })}
        />
      }
      search={view.search}
      onSearchChange={(search) => changeView({ search })}
      filterButton={
        <FilterButton
          filter={view.filter}
          resultCount={resultCount}
          onChange={(filter) => changeView({ filter })}
        />
      }
    >
      {(width) => (
        <PipelineContent key={view.status} view={view} width={width} onChange={changeView} />
      )}
    </PipelineFrame>
  );
}
