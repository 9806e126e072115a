import type { UseQueryResult } from '@tanstack/react-query';
import { useWorkspaceStore } from '@/context/WorkspaceContext';
import type { LocalDate } from '@/domain/dates';
import { selectCurrentRoute } from '@/domain/routes/driving';
import { listWaypoints } from '@/domain/routes/routePath';
import { listContactIds, type RoutePlan } from '@/domain/routes/routePlan';
import {
  findRouteDraft,
  findRoutePlan,
  listOwnRoutePlans,
  listRoutePlans,
  type RouteListQuery,
} from '@/services/database/repositories/routePlans';
import { type RouteEdit, updateRoute } from '@/services/database/repositories/routes';
import {
  listStopCandidates,
  type StopCandidate,
  type StopCandidateQuery,
} from '@/services/database/repositories/stopCandidates';
import { type StoreMutation, useStoreMutation } from './useStoreMutation';
import { type PagedQueryResult, usePagedStoreQuery, useStoreQuery } from './useStoreQuery';

const ROUTE_TOPICS = ['route', 'contact'] as const;

const routeQueryKeys = {
  list: (query: RouteListQuery) => ['routes', 'list', query],
  detail: (id: string) => ['routes', 'detail', id],
  draft: ['routes', 'draft'],
  current: (date: LocalDate) => ['routes', 'current', date],
  candidates: (query: StopCandidateQuery) => ['routes', 'candidates', query],
};

export function useRouteList(query: RouteListQuery): PagedQueryResult<RoutePlan> {
  return usePagedStoreQuery({
    queryKey: routeQueryKeys.list(query),
    topics: ROUTE_TOPICS,
    queryFn: (store, page) => listRoutePlans(store, query, page),
  });
}

export function useRoutePlan(id: string): UseQueryResult<RoutePlan | null> {
  return useStoreQuery({
    queryKey: routeQueryKeys.detail(id),
    topics: ROUTE_TOPICS,
    queryFn: (store) => findRoutePlan(store, id),
  });
}

export function useRouteDraft(): UseQueryResult<RoutePlan | null> {
  return useStoreQuery({
    queryKey: routeQueryKeys.draft,
    topics: ROUTE_TOPICS,
    queryFn: findRouteDraft,
  });
}

/** The user's route on `date` that is being driven, comes next or was finished last. */
export function useCurrentRoute(date: LocalDate): UseQueryResult<RoutePlan | null> {
  return useStoreQuery({
    queryKey: routeQueryKeys.current(date),
    topics: ROUTE_TOPICS,
    queryFn: async (store) => selectCurrentRoute(await listOwnRoutePlans(store, date)),
  });
}

export function useStopCandidates(plan: RoutePlan): StopCandidate[] {
  const isEditable = useIsRouteEditable(plan);
  const query = { waypoints: listWaypoints(plan), excludedIds: listContactIds(plan.stops) };
  const { data = [] } = useStoreQuery({
    queryKey: routeQueryKeys.candidates(query),
    topics: ['contact', 'deal', 'stage'],
    queryFn: (store) => listStopCandidates(store, query),
    keepsPreviousData: true,
    enabled: isEditable,
  });
  return isEditable ? data : [];
}

export function useUpdateRoute(id: string): StoreMutation<RouteEdit> {
  return useStoreMutation((store, edit: RouteEdit) => updateRoute(store, { id, edit }));
}

export function useIsOwnRoute(plan: RoutePlan): boolean {
  return useWorkspaceStore().userId === plan.ownerId;
}

export function useIsRouteEditable(plan: RoutePlan): boolean {
  return useIsOwnRoute(plan) && plan.status !== 'done';
}
