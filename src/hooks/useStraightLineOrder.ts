import { useEffect } from 'react';
import type { RoutePlan } from '@/domain/routes/routePlan';
import { findStraightLineOrder } from '@/domain/routes/straightLineOrder';
import { useIsOnline } from './useIsOnline';
import { useIsOwnRoute, useUpdateRoute } from './useRoutes';

/** While offline, stores the straight-line order for a route whose order nobody has chosen. */
export function useStraightLineOrder(plan: RoutePlan): void {
  const isOnline = useIsOnline();
  const isOwnRoute = useIsOwnRoute(plan);
  const { mutate: updateRoute } = useUpdateRoute(plan.id);
  const needsReordering = !isOnline && isOwnRoute && findStraightLineOrder(plan) !== null;

  useEffect(() => {
    if (needsReordering) {
      updateRoute((current) => ({ stops: findStraightLineOrder(current) ?? current.stops }));
    }
  }, [needsReordering, updateRoute]);
}
