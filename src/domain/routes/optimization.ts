import { isEqual } from 'es-toolkit';
import { type RouteLeg, toStoredStops } from './route';
import { encodeWaypoints } from './routePath';
import { listContactIds, type RoutePlan } from './routePlan';

export interface Optimization {
  before: RoutePlan;
  after: RoutePlan;
  /** Either value can be negative: a faster order may be longer, and appointments come first. */
  saving: RouteLeg;
}

export function isReordered({ before, after }: Optimization): boolean {
  return !isEqual(listContactIds(before.stops), listContactIds(after.stops));
}

/** False once anything has changed that the optimizer considered. */
export function isOptimizationCurrent({ after }: Optimization, plan: RoutePlan): boolean {
  return (
    after.startTime === plan.startTime &&
    encodeWaypoints(after) === encodeWaypoints(plan) &&
    isEqual(toStoredStops(after.stops), toStoredStops(plan.stops))
  );
}
