import type { UseQueryResult } from '@tanstack/react-query';
import type { PipelineTotals } from '@/domain/pipeline/totals';
import type { DealSummary } from '@/services/database/repositories/dealSummaries';
import {
  getPipelineTotals,
  listPipelineDeals,
  PIPELINE_PAGE_SIZE,
  type PipelineQuery,
} from '@/services/database/repositories/pipeline';
import { type PagedQueryResult, usePagedStoreQuery, useStoreQuery } from './useStoreQuery';

const PIPELINE_TOPICS = ['deal', 'contact', 'stage', 'activity', 'route'] as const;

const pipelineQueryKeys = {
  deals: (query: PipelineQuery) => ['pipeline', 'deals', query],
  totals: (query: PipelineQuery) => ['pipeline', 'totals', query],
};

export function usePipelineDeals(query: PipelineQuery): PagedQueryResult<DealSummary> {
  return usePagedStoreQuery({
    queryKey: pipelineQueryKeys.deals(query),
    topics: PIPELINE_TOPICS,
    queryFn: (store, page) => listPipelineDeals(store, query, page),
    pageSize: PIPELINE_PAGE_SIZE,
  });
}

export function usePipelineTotals(query: PipelineQuery): UseQueryResult<PipelineTotals> {
  return useStoreQuery({
    queryKey: pipelineQueryKeys.totals(query),
    topics: PIPELINE_TOPICS,
    queryFn: (store) => getPipelineTotals(store, query),
    keepsPreviousData: true,
  });
}
