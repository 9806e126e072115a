import type { ReactNode } from 'react';
import { PagedList } from '@/components/ui/PagedList';
import { useLayout } from '@/hooks/useLayout';
import { usePipelineDeals } from '@/hooks/usePipeline';
import type { PipelineQuery } from '@/services/database/repositories/pipeline';
import { ClosedDealCard } from './ClosedDealCard';

export function ClosedDealList({ query }: { query: PipelineQuery }): ReactNode {
  const { gutter } = useLayout();
  const dealsQuery = usePipelineDeals(query);
  return (
    <PagedList
      query={dealsQuery}
      contentStyle={{ paddingHorizontal: gutter }}
      emptyState={null}
      renderItem={(deal) => <ClosedDealCard deal={deal} />}
    />
  );
}
