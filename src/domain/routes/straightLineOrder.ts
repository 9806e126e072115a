import { isEqual, minBy, sortBy } from 'es-toolkit';
import { calculateDistanceMeters, type Coordinates } from '../geo/coordinates';
import {
  getOrigin,
  isRoutable,
  listContactIds,
  type PlanStop,
  type RoutableStop,
  type RoutePlan,
} from './routePlan';
import { sortStops } from './stopEdits';

/** True unless the order was arranged, optimized or is already being driven. */
export function allowsStraightLineOrder(plan: RoutePlan): boolean {
  return plan.orderSource === 'added' && plan.startedAt === null && plan.status !== 'done';
}

/** Returns the stops in nearest-neighbor order, or null if the current order stays. */
export function findStraightLineOrder(plan: RoutePlan): PlanStop[] | null {
  const origin = getOrigin(plan);
  if (!origin || !allowsStraightLineOrder(plan)) {
    return null;
  }
  const contactIds = listContactIds(chainNearestStops(origin, plan.stops.filter(isRoutable)));
  const stops = sortStops(plan.stops, contactIds);
  return isEqual(listContactIds(stops), listContactIds(plan.stops)) ? null : stops;
}

/** Of the stops with an appointment, only the earliest can be next. */
function chainNearestStops(position: Coordinates, stops: RoutableStop[]): RoutableStop[] {
  const [firstAppointment] = sortBy(
    stops.filter((stop) => stop.appointmentTime),
    ['appointmentTime'],
  );
  const candidates = stops.filter((stop) => !stop.appointmentTime || stop === firstAppointment);
  const nearest = minBy(candidates, (stop) => calculateDistanceMeters(position, stop.coordinates));
  if (!nearest) {
    return [];
  }
  const remainingStops = stops.filter((stop) => stop !== nearest);
  return [nearest, ...chainNearestStops(nearest.coordinates, remainingStops)];
}
