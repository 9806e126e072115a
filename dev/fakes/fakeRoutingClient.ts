import { encode } from '@mapbox/polyline';
import { difference, sortBy, sumBy } from 'es-toolkit';
import type { Coordinates } from '@/domain/geo/coordinates';
import { type ApiClient, type ApiSchemas, createApiClient } from '@/services/api/apiClient';

// Every point lies on one straight road along the equator, where a kilometer takes a minute.
export const UNREACHABLE_KILOMETER = 999;
export const DEGREES_PER_KILOMETER = 0.009;
const VISITS_PER_DAY = 2;

type RoutingRequest = ApiSchemas['RouteRequest'] | ApiSchemas['WeekRequest'];

/** Creates a client that orders stops outward, and a list of the requests that it sent. */
export function createFakeRoutingClient(): { client: ApiClient; requests: RoutingRequest[] } {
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

export function getKilometer({ lng }: Coordinates): number {
  return Math.round(lng / DEGREES_PER_KILOMETER);
}
