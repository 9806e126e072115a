import { buildPathFields, encodeWaypoints, type PathFields } from '@/domain/routes/routePath';
import { getOrigin, isRoutable, type RoutePlan } from '@/domain/routes/routePlan';
import type { ApiClient } from '@/services/api/apiClient';
import { fetchItinerary } from '@/services/api/routing';
import { updateRoute } from '@/services/database/repositories/routes';
import type { WorkspaceStore } from '@/services/database/workspaceStore';

/**
 * Measures `plan` in its current order. The result is stored unless the route is a teammate's or
 * has changed during the request.
 */
export async function refreshPath(
  store: WorkspaceStore,
  client: ApiClient,
  plan: RoutePlan,
): Promise<PathFields> {
  const start = getOrigin(plan);
  if (!start) {
    throw new Error(`route ${plan.id} has no start point and no stop with coordinates`);
  }
  const itinerary = await fetchItinerary(client, {
    start,
    startTime: plan.startTime,
    stops: plan.stops.filter(isRoutable),
    returnToStart: plan.returnToStart,
    keepOrder: true,
  });
  const pathFields = buildPathFields(plan, itinerary);
  if (plan.ownerId === store.userId) {
    await updateRoute(store, {
      id: plan.id,
      edit: (current) => (encodeWaypoints(current) === encodeWaypoints(plan) ? pathFields : {}),
    });
  }
  return pathFields;
}
