import { encode } from '@mapbox/polyline';
import { difference, sortBy, sumBy } from 'es-toolkit';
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
import { type ApiClient, type ApiSchemas, createApiClient } from '@/services/api/apiClient';
import { createRecord } from '@/services/database/recordWrites';
import { getRoutePlan } from '@/services/database/repositories/routePlans';
import type { WorkspaceStore } from '@/services/database/workspaceStore';
import { refreshPath } from '@/services/routing/refreshPath';
import { addContact, createTestStore } from './testStore';

// The routes of these tests lie on one straight road, where a kilometer takes a minute.
export const ROUTE_DATE = '2030-03-12';
export const UNREACHABLE_KILOMETER = 999;
const DEGREES_PER_KILOMETER = 0.009;
const VISITS_PER_DAY = 2;

type RoutingRequest = ApiSchemas['RouteRequest'] | ApiSchemas['WeekRequest'];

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
  return { ...plan, ...(await refreshPath(store, createRoutingClient().client, plan)) };
}

/** Creates a client that orders stops outward, and a list of the requests that it sent. */
export function createRoutingClient(): { client: ApiClient; requests: RoutingRequest[] } {
  const requests: RoutingRequest[] = [];
  const client = createApiClient('');
  client.defaults.adapter = async (config) => {
    const request: RoutingRequest = JSON.parse(config.data);
    requests.push(request);
    return {
      data: 'visits' in request ? buildWeekResponse(request) : buildRouteResponse(request),
      status: 200,
      statusText: 'OK',
      headers: {},
      config,
    };
  };
  return { client, requests };
}

function buildRouteResponse(request: ApiSchemas['RouteRequest']): ApiSchemas['RouteResponse'] {
  const { start, stops, keepOrder, returnToStart } = request;
  const givenStops = stops.filter((stop) => getKilometer(stop) !== UNREACHABLE_KILOMETER);
  const orderedStops = keepOrder ? givenStops : sortBy(givenStops, ['lng']);
  const returnPoints = returnToStart ? [start] : [];
  const legs = buildLegs(start, [...orderedStops, ...returnPoints]);
  return {
    ...sumLegs(legs),
    order: orderedStops.map((stop) => stops.indexOf(stop)),
    legs,
    polyline: encode([start, ...orderedStops, ...returnPoints].map(({ lat, lng }) => [lat, lng])),
    givenOrderTotals: sumLegs(buildLegs(start, [...givenStops, ...returnPoints])),
    unreachableStopIndexes: stops.flatMap((stop, index) =>
      givenStops.includes(stop) ? [] : index,
    ),
    endOffsetSeconds: 0,
    lateAppointments: [],
  };
}

/** Fills each day with the first visits that it may take. */
function buildWeekResponse({
  start,
  days,
  visits,
}: ApiSchemas['WeekRequest']): ApiSchemas['WeekResponse'] {
  let remainingVisits = visits;
  const itineraries = days.map((_, dayIndex) => {
    const allowedVisits = remainingVisits.filter(
      (visit) => (visit.dayIndex ?? dayIndex) === dayIndex,
    );
    const stops = sortBy(allowedVisits.slice(0, VISITS_PER_DAY), ['lng']);
    remainingVisits = difference(remainingVisits, stops);
    return {
      ...buildRouteResponse({ start, stops }),
      order: stops.map((stop) => visits.indexOf(stop)),
    };
  });
  return {
    days: itineraries,
    unplannedVisits: remainingVisits.map((visit) => ({
      visitIndex: visits.indexOf(visit),
      reason: 'no_capacity',
    })),
  };
}

function buildLegs(start: Coordinates, points: Coordinates[]): ApiSchemas['RouteLeg'][] {
  return points.map((point, index) => {
    const kilometers = Math.abs(getKilometer(point) - getKilometer(points[index - 1] ?? start));
    return {
      distanceMeters: kilometers * 1000,
      durationSeconds: kilometers * 60,
      arrivalOffsetSeconds: 0,
      waitSeconds: 0,
    };
  });
}

function sumLegs(legs: ApiSchemas['RouteLeg'][]): ApiSchemas['TravelTotals'] {
  return {
    distanceMeters: sumBy(legs, (leg) => leg.distanceMeters),
    durationSeconds: sumBy(legs, (leg) => leg.durationSeconds),
  };
}

function getKilometer({ lng }: Coordinates): number {
  return Math.round(lng / DEGREES_PER_KILOMETER);
}
