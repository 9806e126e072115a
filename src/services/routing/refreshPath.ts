import { buildPathFields, encodeWaypoints, type PathFields } from '@/domain/routes/routePath';
import type { RoutePlan } from '@/domain/routes/routePlan';
import type { ApiClient } from '@/services/api/apiClient';
import { fetchPlanItinerary } from '@/services/api/routing';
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
  const itinerary = await fetchPlanItinerary(client, plan, { keepOrder: true });
  const pathFields = buildPathFields(plan, itinerary);
  if (plan.ownerId === store.userId) {
    await updateRoute(store, {
      id: plan.id,
      edit: (current) => (encodeWaypoints(current) === encodeWaypoints(plan) ? pathFields : {}),
    });
  }
  return pathFields;
}
