import { partition } from 'es-toolkit';
import { toLocalTime } from '@/domain/dates';
import type { Coordinates } from '@/domain/geo/coordinates';
import type { Optimization } from '@/domain/routes/optimization';
import type { RouteChanges } from '@/domain/routes/route';
import { buildPathFields } from '@/domain/routes/routePath';
import { getOrigin, isRoutable, listContactIds, type RoutePlan } from '@/domain/routes/routePlan';
import { sortStops } from '@/domain/routes/stopEdits';
import type { ApiClient } from '@/services/api/apiClient';
import { fetchItinerary, fetchPlanItinerary } from '@/services/api/routing';
import { updateRoute } from '@/services/database/repositories/routes';
import type { WorkspaceStore } from '@/services/database/workspaceStore';

/** Stops that cannot be reached, or have no coordinates, move to the end. */
export async function optimizeRoute(
  store: WorkspaceStore,
  client: ApiClient,
  plan: RoutePlan,
): Promise<Optimization> {
  const itinerary = await fetchPlanItinerary(client, plan, { keepOrder: false });
  const after = { ...plan, stops: sortStops(plan.stops, itinerary.contactIds) };
  await storeOrder(store, after, {
    orderSource: 'optimized',
    ...buildPathFields(after, itinerary),
  });
  return { before: plan, after, saving: itinerary.saving };
}

/** Orders the pending stops for a departure from `position` now. The start point stays as it is. */
export async function optimizeRemainingStops(
  store: WorkspaceStore,
  client: ApiClient,
  plan: RoutePlan,
  position: Coordinates,
): Promise<Optimization> {
  const [pendingStops, pastStops] = partition(plan.stops, (stop) => stop.status === 'pending');
  const { contactIds, saving } = await fetchItinerary(client, {
    start: position,
    startTime: toLocalTime(new Date(store.getDeviceTime())),
    stops: pendingStops.filter(isRoutable),
    end: plan.returnToStart ? getOrigin(plan) : null,
  });
  const after = { ...plan, stops: [...pastStops, ...sortStops(pendingStops, contactIds)] };
  await storeOrder(store, after, { orderSource: 'optimized' });
  return { before: plan, after, saving };
}

export function undoOptimization(store: WorkspaceStore, { before }: Optimization): Promise<void> {
  return storeOrder(store, before, { orderSource: before.orderSource });
}

/** Applies only the order of `plan`, so that edits made since it was read are kept. */
function storeOrder(store: WorkspaceStore, plan: RoutePlan, changes: RouteChanges): Promise<void> {
  return updateRoute(store, {
    id: plan.id,
    edit: (current) => ({
      ...changes,
      stops: sortStops(current.stops, listContactIds(plan.stops)),
    }),
  });
}
