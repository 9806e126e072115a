import { compact, sortBy, uniq } from 'es-toolkit';
import type { Contact } from '../contacts/contact';
import { formatCustomerName } from '../contacts/names';
import { type Coordinates, getCoordinates } from '../geo/coordinates';
import type { RecordMetadata } from '../records';
import type { Route, RouteFields, RouteStop, StartFields } from './route';

export interface PlanStop extends RouteStop {
  contact: Contact;
  name: string;
  /** Null when the contact lost its position after it was added. */
  coordinates: Coordinates | null;
}

export interface RoutableStop extends PlanStop {
  coordinates: Coordinates;
}

/** A route, saved or not, whose stops are in order and joined with their contacts. */
export interface PlanFields extends RouteFields {
  stops: PlanStop[];
}

export interface RoutePlan extends PlanFields, RecordMetadata {}

export function buildPlanStop(stop: RouteStop, contact: Contact): PlanStop {
  return {
    ...stop,
    contact,
    name: formatCustomerName(contact),
    coordinates: getCoordinates(contact),
  };
}

/** Omits the stops of deleted contacts, except from a route that is done. */
export function buildRoutePlan(route: Route, contactsById: Map<string, Contact>): RoutePlan {
  const stops = sortBy(route.stops, ['order']).flatMap((stop): PlanStop[] => {
    const contact = contactsById.get(stop.contactId);
    if (!contact || (contact.deleted && route.status !== 'done')) {
      return [];
    }
    return [buildPlanStop(stop, contact)];
  });
  return { ...route, stops };
}

export function getStartCoordinates(route: StartFields): Coordinates | null {
  return getCoordinates({ lat: route.startLat, lng: route.startLng });
}

export function isRoutable(stop: PlanStop): stop is RoutableStop {
  return stop.coordinates !== null && stop.status !== 'skipped';
}

/** Where the path begins: the start point or, until one is chosen, the first stop. */
export function getOrigin(plan: PlanFields): Coordinates | null {
  return getStartCoordinates(plan) ?? plan.stops.find(isRoutable)?.coordinates ?? null;
}

export function listStopNames(stops: PlanStop[]): string[] {
  return stops.map((stop) => stop.name);
}

export function listContactIds(stops: RouteStop[]): string[] {
  return stops.map((stop) => stop.contactId);
}

export function listStopCities(stops: PlanStop[]): string[] {
  return uniq(compact(stops.map((stop) => stop.contact.address?.city)));
}

export function findUnplacedStop(plan: RoutePlan): PlanStop | undefined {
  return plan.stops.find((stop) => stop.status === 'pending' && !stop.coordinates);
}
