import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { ActivitySummary } from '@/domain/activities/activity';
import type { ActivityCriteria, ActivityInsights } from '@/domain/insights/activityCounts';
import type { ClosedDealInsights } from '@/domain/insights/closedDeals';
import type { DealCriteria, DealFigure, DealScope } from '@/domain/insights/dealFigure';
import type { OpenDealInsights } from '@/domain/insights/openDeals';
import type { DateRange } from '@/domain/insights/periods';
import {
  countFigureActivities,
  getActivityInsights,
  listFigureActivities,
} from '@/services/database/repositories/activityInsights';
import {
  getClosedDealInsights,
  getDealFigure,
  getOpenDealInsights,
  listFigureDeals,
} from '@/services/database/repositories/dealInsights';
import type { DealSummary } from '@/services/database/repositories/dealSummaries';
import {
  getInsightSources,
  type InsightSources,
} from '@/services/database/repositories/insightSources';
import { ACTIVITY_TOPICS } from './useActivities';
import { type PagedQueryResult, usePagedStoreQuery, useStoreQuery } from './useStoreQuery';
import { useCurrentMinute } from './useToday';
import { useFirstWeekday } from './useWeek';

const DEAL_TOPICS = ['deal', 'contact', 'stage'] as const;

interface FigureQueries<Total, Item> {
  totalQuery: UseQueryResult<Total>;
  listQuery: PagedQueryResult<Item>;
}

export function useInsightSources(): UseQueryResult<InsightSources> {
  return useStoreQuery({
    queryKey: ['insights', 'sources'],
    topics: ACTIVITY_TOPICS,
    queryFn: getInsightSources,
  });
}

export function useOpenDealInsights(scope: DealScope): UseQueryResult<OpenDealInsights> {
  return useStoreQuery({
    queryKey: ['insights', 'openDeals', scope],
    topics: DEAL_TOPICS,
    queryFn: (store) => getOpenDealInsights(store, scope),
    keepsPreviousData: true,
  });
}

export function useClosedDealInsights(
  scope: DealScope,
  range: DateRange,
): UseQueryResult<ClosedDealInsights> {
  return useStoreQuery({
    queryKey: ['insights', 'closedDeals', scope, range],
    topics: DEAL_TOPICS,
    queryFn: (store) => getClosedDealInsights(store, scope, range),
    keepsPreviousData: true,
  });
}

export function useActivityInsights(criteria: ActivityCriteria): UseQueryResult<ActivityInsights> {
  const weekStartsOn = useFirstWeekday();
  // A planned activity starts to count when its time comes, without any write.
  const currentMinute = useCurrentMinute();
  return useStoreQuery({
    queryKey: ['insights', 'activities', criteria, weekStartsOn, currentMinute],
    topics: ['activity', 'contact', 'member'],
    queryFn: (store) => getActivityInsights(store, criteria, weekStartsOn),
    keepsPreviousData: true,
  });
}

export function useFigureDeals(criteria: DealCriteria): FigureQueries<DealFigure, DealSummary> {
  const totalQuery = useStoreQuery({
    queryKey: ['insights', 'dealFigure', criteria],
    topics: DEAL_TOPICS,
    queryFn: (store) => getDealFigure(store, criteria),
  });
  const listQuery = usePagedStoreQuery({
    queryKey: ['insights', 'figureDeals', criteria],
    topics: DEAL_TOPICS,
    queryFn: (store, page) => listFigureDeals(store, criteria, page),
  });
  return { totalQuery, listQuery };
}

export function useFigureActivities(
  criteria: ActivityCriteria,
): FigureQueries<number, ActivitySummary> {
  // A list cached earlier may lack activities that were then planned. The key stays constant
  // while the list is open, because a new key would drop the loaded pages.
  const [mountMinute] = useState(useCurrentMinute());
  const totalQuery = useStoreQuery({
    queryKey: ['insights', 'activityFigure', criteria, mountMinute],
    topics: ACTIVITY_TOPICS,
    queryFn: (store) => countFigureActivities(store, criteria),
  });
  const listQuery = usePagedStoreQuery({
    queryKey: ['insights', 'figureActivities', criteria, mountMinute],
    topics: ACTIVITY_TOPICS,
    queryFn: (store, page) => listFigureActivities(store, criteria, page),
  });
  return { totalQuery, listQuery };
}
