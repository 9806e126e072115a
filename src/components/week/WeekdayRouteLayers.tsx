import type { ReactNode } from 'react';
import { RouteLayer } from '@/components/routes/RouteLayer';
import type { RoutePlan } from '@/domain/routes/routePlan';
import { useRouteNavigation } from '@/hooks/useRouteNavigation';
import { getWeekdayColor } from './weekdayColors';

/** Draws each route in its weekday's color. Tapping a stop opens its route. */
export function WeekdayRouteLayers({ plans }: { plans: RoutePlan[] }): ReactNode {
  const { openRoute } = useRouteNavigation();
  return plans.map((plan) => (
    <RouteLayer
      key={plan.id}
      plan={plan}
      isCompact
      color={getWeekdayColor(plan.date)}
      onPressStop={() => openRoute(plan.id)}
    />
  ));
}
