import { toLocalDate, toLocalTime } from '../dates';
import type { RouteChanges, RouteFields, RouteStatus } from './route';
import type { PlanFields, PlanStop, RoutePlan } from './routePlan';

/** The stored status, with a planned route that was started told apart. */
export type RoutePhase = RouteStatus | 'driving';

export function getRoutePhase({ status, startedAt }: RouteFields): RoutePhase {
  return status === 'planned' && startedAt !== null ? 'driving' : status;
}

export function findNextStop(plan: PlanFields): PlanStop | null {
  return plan.stops.find((stop) => stop.status === 'pending') ?? null;
}

export function countVisitedStops(plan: RoutePlan): number {
  return plan.stops.filter((stop) => stop.status === 'visited').length;
}

/** Moves the route to the actual departure, so that its arrival times hold. */
export function buildDeparture(now: Date): RouteChanges {
  return {
    status: 'planned',
    startedAt: now.toISOString(),
    date: toLocalDate(now),
    startTime: toLocalTime(now),
  };
}

export function skipRemainingStops(plan: RoutePlan): RouteChanges {
  return {
    status: 'done',
    stops: plan.stops.map((stop) =>
      stop.status === 'pending' ? { ...stop, status: 'skipped' } : stop,
    ),
  };
}

/** Of one day's routes in order of start time, returns the one that the user needs now. */
export function selectCurrentRoute(plans: RoutePlan[]): RoutePlan | null {
  return (
    plans.findLast((plan) => getRoutePhase(plan) === 'driving') ??
    plans.find((plan) => getRoutePhase(plan) === 'planned') ??
    plans.findLast((plan) => getRoutePhase(plan) === 'done') ??
    null
  );
}
