import { sortBy } from 'es-toolkit';
import type { RouteChanges, RouteStop } from './route';
import { listContactIds, type PlanFields, type PlanStop, type RoutePlan } from './routePlan';

/** Sorts `stops` like `contactIds`. Stops that it omits keep their order, at the end. */
export function sortStops(stops: PlanStop[], contactIds: string[]): PlanStop[] {
  const indexesById = new Map(contactIds.map((id, index) => [id, index]));
  return sortBy(stops, [(stop) => indexesById.get(stop.contactId) ?? contactIds.length]);
}

export function arrangeStops(plan: PlanFields, contactIds: string[]): Partial<PlanFields> {
  return { stops: sortStops(plan.stops, contactIds), orderSource: 'manual' };
}

export function moveStop(
  plan: PlanFields,
  contactId: string,
  targetIndex: number,
): Partial<PlanFields> {
  const contactIds = listContactIds(plan.stops).filter((id) => id !== contactId);
  contactIds.splice(targetIndex, 0, contactId);
  return arrangeStops(plan, contactIds);
}

export function updateStop(
  plan: RoutePlan,
  contactId: string,
  changes: Partial<RouteStop>,
): RouteChanges {
  return replaceStops(
    plan,
    plan.stops.map((stop) => (stop.contactId === contactId ? { ...stop, ...changes } : stop)),
  );
}

export function removeStops(plan: RoutePlan, contactIds: string[]): RouteChanges {
  return replaceStops(
    plan,
    plan.stops.filter((stop) => !contactIds.includes(stop.contactId)),
  );
}

/** A started route is done exactly while it has no pending stop. */
export function replaceStops(plan: RoutePlan, stops: RouteStop[]): RouteChanges {
  if (plan.startedAt === null) {
    return { stops };
  }
  return { stops, status: stops.some((stop) => stop.status === 'pending') ? 'planned' : 'done' };
}
