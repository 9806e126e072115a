import type { UseQueryResult } from '@tanstack/react-query';
import type { LocalDate } from '@/domain/dates';
import type { PipelineTotals } from '@/domain/pipeline/totals';
import type { DealSummary } from '@/services/database/repositories/dealSummaries';
import {
  getPipelineTotals,
  listPipelineDeals,
  PIPELINE_PAGE_SIZE,
  type PipelineQuery,
} from '@/services/database/repositories/pipeline';
import { type PagedQueryResult, usePagedStoreQuery, useStoreQuery } from './useStoreQuery';
import { useToday } from './useToday';

const PIPELINE_TOPICS = ['deal', 'contact', 'stage', 'activity', 'route'] as const;

// The keys contain the date, because a visit becomes due at midnight without any write.
const pipelineQueryKeys = {
  deals: (query: PipelineQuery, today: LocalDate) => ['pipeline', 'deals', query, today],
  totals: (query: PipelineQuery, today: LocalDate) => ['pipeline', 'totals', query, today],
};

export function usePipelineDeals(query: PipelineQuery): PagedQueryResult<DealSummary> {
  return usePagedStoreQuery({
    queryKey: pipelineQueryKeys.deals(query, useToday()),
    topics: PIPELINE_TOPICS,
    queryFn: (store, page) => listPipelineDeals(store, query, page),
    pageSize: PIPELINE_PAGE_SIZE,
  });
}

export function usePipelineTotals(query: PipelineQuery): UseQueryResult<PipelineTotals> {
  return useStoreQuery({
    queryKey: pipelineQueryKeys.totals(query, useToday()),
    topics: PIPELINE_TOPICS,
    queryFn: (store) => getPipelineTotals(store, query),
    keepsPreviousData: true,
  });
}
