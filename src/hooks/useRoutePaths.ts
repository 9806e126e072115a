import { useIsFocused } from '@react-navigation/native';
import { useQueries, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useServices } from '@/context/ServicesContext';
import { useWorkspaceStore } from '@/context/WorkspaceContext';
import { encodeWaypoints, needsPath, type PathFields } from '@/domain/routes/routePath';
import type { RoutePlan } from '@/domain/routes/routePlan';
import { refreshPath } from '@/services/routing/refreshPath';
import { useIsOnline } from './useIsOnline';

export interface MeasuredRoute {
  plan: RoutePlan;
  /** Why the route has no current path although the device is online. */
  error: Error | null;
  retry: () => void;
}

/** Measures `plan` again whenever its path is outdated, the device online and the screen visible. */
export function useMeasuredRoute(plan: RoutePlan): MeasuredRoute {
  const buildQueryOptions = usePathQueryOptions();
  const { data, error, refetch } = useQuery(buildQueryOptions(plan));
  return { plan: applyPath(plan, data), error: needsPath(plan) ? error : null, retry: refetch };
}

/** Like `useMeasuredRoute`, for several routes. A failure leaves a route without totals. */
export function useMeasuredRoutes(plans: RoutePlan[]): RoutePlan[] {
  const buildQueryOptions = usePathQueryOptions();
  const results = useQueries({ queries: plans.map(buildQueryOptions) });
  return plans.map((plan, index) => applyPath(plan, results[index]?.data));
}

/** A teammate's route cannot be written, so its new path exists only in the query's result. */
function applyPath(plan: RoutePlan, pathFields: PathFields | undefined): RoutePlan {
  return pathFields && needsPath(plan) ? { ...plan, ...pathFields } : plan;
}

function usePathQueryOptions(): (plan: RoutePlan) => UseQueryOptions<PathFields> {
  const store = useWorkspaceStore();
  const { apiClient } = useServices();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  return (plan) => ({
    queryKey: ['routePath', store.workspaceId, plan.id, encodeWaypoints(plan)],
    queryFn: () => refreshPath(store, apiClient, plan),
    enabled: isOnline && isFocused && needsPath(plan),
  });
}
