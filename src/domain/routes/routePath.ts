import { decode, encode } from '@mapbox/polyline';
import type { Coordinates } from '../geo/coordinates';
import type { RouteFields, RouteLeg } from './route';
import { getOrigin, isRoutable, type PlanStop, type PlanFields } from './routePlan';

export type PathFields = Pick<
  RouteFields,
  'distanceMeters' | 'durationSeconds' | 'polyline' | 'legs' | 'pathKey'
>;

/** The router's answer. `legs[i]` ends at `contactIds[i]`, which omits unreachable stops. */
export interface Itinerary extends RouteLeg {
  contactIds: string[];
  legs: RouteLeg[];
  polyline: string;
}

export interface RoutePath extends RouteLeg {
  polyline: string;
  /** The leg that ends at each reachable stop. */
  legsByContactId: Map<string, RouteLeg | undefined>;
  returnLeg: RouteLeg | null;
  unreachableStops: PlanStop[];
}

/** Precedes the index of each unreachable stop in a `pathKey`. No encoded polyline contains it. */
const KEY_SEPARATOR = ' ';

/** The points that the path connects, in order. Empty when no stop can be routed. */
export function listWaypoints(plan: PlanFields): Coordinates[] {
  const origin = getOrigin(plan);
  const stopPoints = plan.stops.filter(isRoutable).map((stop) => stop.coordinates);
  if (!origin || stopPoints.length === 0) {
    return [];
  }
  return plan.returnToStart ? [origin, ...stopPoints, origin] : [origin, ...stopPoints];
}

export function encodeWaypoints(plan: PlanFields): string {
  return encode(listWaypoints(plan).map(({ lat, lng }) => [lat, lng]));
}

/** The stops of `plan` must be in the order of `itinerary`. */
export function buildPathFields(plan: PlanFields, itinerary: Itinerary): PathFields {
  const { contactIds, distanceMeters, durationSeconds, polyline, legs } = itinerary;
  const unreachableIndexes = plan.stops
    .filter(isRoutable)
    .flatMap((stop, index) => (contactIds.includes(stop.contactId) ? [] : [index]));
  const pathKey = [encodeWaypoints(plan), ...unreachableIndexes].join(KEY_SEPARATOR);
  return { distanceMeters, durationSeconds, polyline, legs, pathKey };
}

/** Returns the stored path, or null if it was computed for other coordinates or another order. */
export function getCurrentPath(plan: PlanFields): RoutePath | null {
  const { distanceMeters, durationSeconds, polyline, legs, pathKey } = plan;
  if (
    distanceMeters === null ||
    durationSeconds === null ||
    polyline === null ||
    !legs ||
    !pathKey
  ) {
    return null;
  }
  const [encodedWaypoints, ...unreachableIndexes] = pathKey.split(KEY_SEPARATOR);
  if (encodedWaypoints !== encodeWaypoints(plan)) {
    return null;
  }
  const stops = plan.stops.filter(isRoutable);
  const unreachableStops = stops.filter((_, index) => unreachableIndexes.includes(String(index)));
  const reachableStops = stops.filter((stop) => !unreachableStops.includes(stop));
  return {
    distanceMeters,
    durationSeconds,
    polyline,
    legsByContactId: new Map(reachableStops.map((stop, index) => [stop.contactId, legs[index]])),
    returnLeg: legs[reachableStops.length] ?? null,
    unreachableStops,
  };
}

export function needsPath(plan: PlanFields): boolean {
  return plan.stops.some(isRoutable) && getCurrentPath(plan) === null;
}

/** The line along the roads while the path is current, and straight lines otherwise. */
export function getRouteLine(plan: PlanFields): { points: Coordinates[]; isStraight: boolean } {
  const path = getCurrentPath(plan);
  return path
    ? { points: decode(path.polyline).map(([lat, lng]) => ({ lat, lng })), isStraight: false }
    : { points: listWaypoints(plan), isStraight: true };
}
