import type { Contact } from '@/domain/contacts/contact';
import type { Coordinates } from '@/domain/geo/coordinates';
import {
  buildRouteFields,
  buildStop,
  type RouteChanges,
  type RouteStop,
  toStartFields,
  toStoredStops,
} from '@/domain/routes/route';
import type { PlanStop, RoutePlan } from '@/domain/routes/routePlan';
import { createRecord } from '@/services/database/recordWrites';
import { getRoutePlan } from '@/services/database/repositories/routePlans';
import type { WorkspaceStore } from '@/services/database/workspaceStore';
import { refreshPath } from '@/services/routing/refreshPath';
import {
  createFakeRoutingClient,
  DEGREES_PER_KILOMETER,
  getKilometer,
} from '../fakes/fakeRoutingClient';
import { addContact, createTestStore } from './testStore';

export const ROUTE_DATE = '2030-03-12';

export function buildRoadPoint(kilometer: number): Coordinates {
  return { lat: 0, lng: kilometer * DEGREES_PER_KILOMETER };
}

export function listKilometers(stops: PlanStop[]): (number | null)[] {
  return stops.map((stop) => stop.coordinates && getKilometer(stop.coordinates));
}

export function addRoadContact(store: WorkspaceStore, kilometer: number): Promise<Contact> {
  return addContact(store, { ...buildRoadPoint(kilometer), geocodeStatus: 'manual' });
}

/** Adds a route from kilometer 0 to a new contact at each of `kilometers`. */
export async function addRoute(
  store: WorkspaceStore,
  kilometers: number[],
  fields: RouteChanges = {},
): Promise<RoutePlan> {
  const contacts = await Promise.all(
    kilometers.map((kilometer) => addRoadContact(store, kilometer)),
  );
  const route = buildRouteFields({
    ownerId: store.userId,
    date: ROUTE_DATE,
    stops: toStoredStops(contacts.map((contact) => buildStop(contact.id))),
    ...toStartFields({ ...buildRoadPoint(0), label: 'Office' }),
    ...fields,
  });
  return reloadRoute(store, await createRecord(store, 'route', route));
}

export function reloadRoute(store: WorkspaceStore, { id }: { id: string }): Promise<RoutePlan> {
  return getRoutePlan(store, id);
}

/** Builds a route with a current path, for tests that do not need its store. */
export async function buildMeasuredPlan(
  stopFields: (Partial<RouteStop> & { kilometer: number })[],
  fields: RouteChanges = {},
): Promise<RoutePlan> {
  const store = await createTestStore();
  const route = await addRoute(
    store,
    stopFields.map((stop) => stop.kilometer),
    fields,
  );
  const plan = {
    ...route,
    stops: route.stops.map((stop, index) => ({ ...stop, ...stopFields[index] })),
  };
  return { ...plan, ...(await refreshPath(store, createFakeRoutingClient().client, plan)) };
}
