import type { ApiClient, ApiSchemas } from './apiClient';
import type { RouteLeg } from '@/domain/routes/route';
import type { Itinerary } from '@/domain/routes/routePath';
import {
  getOrigin,
  isRoutable,
  type RoutableStop,
  type RoutePlan,
} from '@/domain/routes/routePlan';

export interface ItineraryRequest extends Omit<ApiSchemas['RouteRequest'], 'stops'> {
  stops: RoutableStop[];
}

export interface ItineraryResponse extends Itinerary {
  /** Relative to the requested order. Either value can be negative. */
  saving: RouteLeg;
}

/** Sends only the coordinates and times of `stops`. */
export async function fetchItinerary(
  client: ApiClient,
  { stops, ...options }: ItineraryRequest,
): Promise<ItineraryResponse> {
  const body: ApiSchemas['RouteRequest'] = {
    ...options,
    stops: stops.map(({ coordinates, dwellMinutes, appointmentTime }) => ({
      ...coordinates,
      dwellMinutes,
      appointmentTime,
    })),
  };
  const { data } = await client.post<ApiSchemas['RouteResponse']>('/route', body);
  return {
    contactIds: data.order.flatMap((index) => stops[index]?.contactId ?? []),
    distanceMeters: data.distanceMeters,
    durationSeconds: data.durationSeconds,
    polyline: data.polyline,
    legs: data.legs.map(({ distanceMeters, durationSeconds }) => ({
      distanceMeters,
      durationSeconds,
    })),
    saving: {
      distanceMeters: data.givenOrderTotals.distanceMeters - data.distanceMeters,
      durationSeconds: data.givenOrderTotals.durationSeconds - data.durationSeconds,
    },
  };
}

export function fetchPlanItinerary(
  client: ApiClient,
  plan: RoutePlan,
  { keepOrder }: { keepOrder: boolean },
): Promise<ItineraryResponse> {
  const start = getOrigin(plan);
  if (!start) {
    throw new Error(`route ${plan.id} has no start point and no stop with coordinates`);
  }
  const { startTime, returnToStart } = plan;
  const stops = plan.stops.filter(isRoutable);
  return fetchItinerary(client, { start, startTime, stops, returnToStart, keepOrder });
}
