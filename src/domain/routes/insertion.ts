import { METERS_PER_DEGREE } from '../geo/circle';
import type { Coordinates } from '../geo/coordinates';
import {
  getOrigin,
  getStartCoordinates,
  isRoutable,
  type PlanFields,
  type PlanStop,
} from './routePlan';

export interface Insertion {
  /** The index of the new stop in the route's stops. */
  index: number;
  /** Measured along straight lines. */
  detourMeters: number;
}

/** Two consecutive waypoints. `from` or `to` is null at an open end of the route. */
export interface Gap {
  index: number;
  from: Coordinates | null;
  to: Coordinates | null;
}

/** Lists where a stop can be inserted, which is anywhere after the last visited stop. */
export function listGaps(plan: PlanFields): Gap[] {
  const gaps: Gap[] = [];
  let from = getStartCoordinates(plan);
  for (const [index, stop] of plan.stops.entries()) {
    if (isRoutable(stop)) {
      gaps.push({ index, from, to: stop.coordinates });
      from = stop.coordinates;
    }
  }
  gaps.push({ index: plan.stops.length, from, to: plan.returnToStart ? getOrigin(plan) : null });
  const lastVisitedIndex = plan.stops.findLastIndex((stop) => stop.status === 'visited');
  return gaps.filter(
    // A round trip without a start point has no open end before its first stop.
    (gap) => gap.index > lastVisitedIndex && (gap.from !== null || !plan.returnToStart),
  );
}

export function findCheapestInsertion(gaps: Gap[], point: Coordinates): Insertion {
  const lngScale = Math.cos((point.lat * Math.PI) / 180);
  // A plane is accurate enough at this range, and much faster for thousands of contacts.
  const measureLeg = (from: Coordinates | null, to: Coordinates | null): number =>
    from && to
      ? Math.sqrt((to.lat - from.lat) ** 2 + ((to.lng - from.lng) * lngScale) ** 2) *
        METERS_PER_DEGREE
      : 0;

  let cheapest: Insertion = { index: 0, detourMeters: Infinity };
  for (const { index, from, to } of gaps) {
    const detourMeters = measureLeg(from, point) + measureLeg(point, to) - measureLeg(from, to);
    if (detourMeters < cheapest.detourMeters) {
      cheapest = { index, detourMeters };
    }
  }
  return cheapest;
}

/** Returns the stops of `plan` with `stop`, which lies at `point`, where it adds the least distance. */
export function insertStop<Stop>(
  plan: PlanFields,
  stop: Stop,
  point: Coordinates,
): (Stop | PlanStop)[] {
  const { index } = findCheapestInsertion(listGaps(plan), point);
  return [...plan.stops.slice(0, index), stop, ...plan.stops.slice(index)];
}
