import type { ReactNode } from 'react';
import { WeekdayRouteLayers } from '@/components/week/WeekdayRouteLayers';
import { listWaypoints } from '@/domain/routes/routePath';
import type { RoutePlan } from '@/domain/routes/routePlan';
import { useMeasuredRoutes } from '@/hooks/useRoutePaths';
import { RouteMap } from '../RouteMap';

/** More routes than this cannot be told apart on one map. */
const MAX_ROUTE_COUNT = 5;

/** The first routes of the list, each in the color of its card. */
export function RouteListMap({ plans }: { plans: RoutePlan[] }): ReactNode {
  const firstPlans = useMeasuredRoutes(plans.slice(0, MAX_ROUTE_COUNT));
  return (
    <RouteMap points={firstPlans.flatMap(listWaypoints)}>
      <WeekdayRouteLayers plans={firstPlans} />
    </RouteMap>
  );
}
