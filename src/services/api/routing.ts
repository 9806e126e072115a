import { zip } from 'es-toolkit';
import type { RouteLeg } from '@/domain/routes/route';
import type { Itinerary } from '@/domain/routes/routePath';
import {
  getOrigin,
  isRoutable,
  type RoutableStop,
  type PlanFields,
  type PlanStop,
} from '@/domain/routes/routePlan';
import type { UnplannedVisit } from '@/domain/week/proposal';
import type { WeekRequest, WeekVisit } from '@/domain/week/weekRequest';
import type { WorkingDay } from '@/domain/week/workingDays';
import type { ApiClient, ApiSchemas } from './apiClient';

export interface ItineraryRequest extends Omit<ApiSchemas['RouteRequest'], 'stops'> {
  stops: RoutableStop[];
}

export interface ItineraryResponse extends Itinerary {
  /** Relative to the requested order. Either value can be negative. */
  saving: RouteLeg;
}

export interface WeekPlanRequest extends Pick<WeekRequest, 'start' | 'returnToStart' | 'days'> {
  /** In order of rank. Each must have coordinates. */
  visits: WeekVisit[];
}

export interface DayItinerary extends Itinerary {
  day: WorkingDay;
  stops: PlanStop[];
}

export interface WeekPlan {
  days: DayItinerary[];
  unplannedVisits: UnplannedVisit[];
}

/** Sends only the coordinates and times of `stops`. */
export async function fetchItinerary(
  client: ApiClient,
  { stops, ...options }: ItineraryRequest,
): Promise<ItineraryResponse> {
  const body: ApiSchemas['RouteRequest'] = {
    ...options,
    stops: stops.map(toDestination),
  };
  const { data } = await client.post<ApiSchemas['RouteResponse']>('/route', body);
  return {
    ...toItinerary(data, stops),
    saving: {
      distanceMeters: data.givenOrderTotals.distanceMeters - data.distanceMeters,
      durationSeconds: data.givenOrderTotals.durationSeconds - data.durationSeconds,
    },
  };
}

export function fetchPlanItinerary(
  client: ApiClient,
  plan: PlanFields,
  { keepOrder }: { keepOrder: boolean },
): Promise<ItineraryResponse> {
  const start = getOrigin(plan);
  if (!start) {
    throw new Error(`the route on ${plan.date} has no start point and no stop with coordinates`);
  }
  const { startTime, returnToStart } = plan;
  const stops = plan.stops.filter(isRoutable);
  return fetchItinerary(client, { start, startTime, stops, returnToStart, keepOrder });
}

/** Sends only coordinates, times and ranks. */
export async function fetchWeekPlan(
  client: ApiClient,
  { start, returnToStart, days, visits }: WeekPlanRequest,
): Promise<WeekPlan> {
  // The server rejects a request without a day or without a visit.
  if (days.length === 0 || visits.length === 0) {
    return {
      days: [],
      unplannedVisits: visits.map((visit) => ({ ...visit, reason: 'no_capacity' })),
    };
  }
  const body: ApiSchemas['WeekRequest'] = {
    start: { lat: start.lat, lng: start.lng },
    returnToStart,
    days: days.map(({ startTime, endTime }) => ({ startTime, endTime })),
    visits: visits.map(({ stop, date }, rank) => ({
      ...toDestination(stop),
      rank,
      dayIndex: date === null ? null : days.findIndex((day) => day.date === date),
    })),
  };
  const { data } = await client.post<ApiSchemas['WeekResponse']>('/route/week', body);
  const stops = visits.map((visit) => visit.stop);
  return {
    days: zip(days, data.days).map(([day, itinerary]) => ({
      ...toItinerary(itinerary, stops),
      day,
      stops: itinerary.order.flatMap((index) => stops[index] ?? []),
    })),
    unplannedVisits: data.unplannedVisits.flatMap(({ visitIndex, reason }) => {
      const visit = visits[visitIndex];
      return visit ? [{ ...visit, reason }] : [];
    }),
  };
}

function toDestination(stop: PlanStop): ApiSchemas['RouteRequest']['stops'][number] {
  const { contactId, coordinates, dwellMinutes, appointmentTime } = stop;
  if (!coordinates) {
    throw new Error(`the stop at contact ${contactId} has no coordinates`);
  }
  return { ...coordinates, dwellMinutes, appointmentTime };
}

function toItinerary(itinerary: ApiSchemas['Itinerary'], stops: PlanStop[]): Itinerary {
  return {
    contactIds: itinerary.order.flatMap((index) => stops[index]?.contactId ?? []),
    distanceMeters: itinerary.distanceMeters,
    durationSeconds: itinerary.durationSeconds,
    polyline: itinerary.polyline,
    legs: itinerary.legs.map(({ distanceMeters, durationSeconds }) => ({
      distanceMeters,
      durationSeconds,
    })),
  };
}
