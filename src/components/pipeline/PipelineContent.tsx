import type { ReactNode } from 'react';
import { QueryView } from '@/components/ui/QueryView';
import type { PipelineTotals } from '@/domain/pipeline/totals';
import { usePipelineTotals } from '@/hooks/usePipeline';
import { useStages } from '@/hooks/useStages';
import { ClosedDealList } from './ClosedDealList';
import { NoDealsState } from './NoDealsState';
import { PipelineBoard } from './PipelineBoard';
import { PipelineMetrics } from './PipelineMetrics';
import type { PipelineViewProps } from './pipelineView';

interface Props extends PipelineViewProps {
  width: number;
}

/** The totals, above the board of open deals or the list of closed ones. */
export function PipelineContent({ view, width, onChange }: Props): ReactNode {
  const stagesQuery = useStages();
  const totalsQuery = usePipelineTotals(view);

  function renderDeals(totals: PipelineTotals): ReactNode {
    if (totals.dealCount === 0) {
      return <NoDealsState view={view} onChange={onChange} />;
    }
    if (view.status !== 'open') {
      return <ClosedDealList query={view} />;
    }
    return (
      <QueryView query={stagesQuery}>
        {(stages) => <PipelineBoard stages={stages} totals={totals} query={view} width={width} />}
      </QueryView>
    );
  }

  return (
    <QueryView query={totalsQuery}>
      {(totals) => (
        <>
          <PipelineMetrics view={view} totals={totals} width={width} />
          {renderDeals(totals)}
        </>
      )}
    </QueryView>
  );
}
