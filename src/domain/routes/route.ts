import type { LocalDate, LocalTime } from '../dates';
import type { Coordinates } from '../geo/coordinates';
import { type Instant, MAX_TEXT_LENGTH, type RecordMetadata } from '../records';
import { truncateText } from '../text';

export const MAX_STOP_COUNT = 25;
export const DEFAULT_DWELL_MINUTES = 30;
export const DEFAULT_START_TIME: LocalTime = '09:00';

export type RouteStatus = 'draft' | 'planned' | 'done';
/** Who determined the order of the stops: nobody yet, the user or the optimizer. */
export type OrderSource = 'added' | 'manual' | 'optimized';

export interface RouteStop {
  contactId: string;
  order: number;
  dwellMinutes: number;
  appointmentTime: LocalTime | null;
  status: 'pending' | 'visited' | 'skipped';
}

export interface RouteLeg {
  distanceMeters: number;
  durationSeconds: number;
}

export interface RouteFields {
  ownerId: string;
  date: LocalDate;
  startLat: number | null;
  startLng: number | null;
  startLabel: string;
  startTime: LocalTime;
  returnToStart: boolean;
  stops: RouteStop[];
  orderSource: OrderSource;
  distanceMeters: number | null;
  durationSeconds: number | null;
  polyline: string | null;
  legs: RouteLeg[] | null;
  /** Identifies the coordinates for which the totals, polyline and legs were computed. */
  pathKey: string | null;
  status: RouteStatus;
  startedAt: Instant | null;
}

export type Route = RouteFields & RecordMetadata;

export type RouteChanges = Partial<RouteFields>;

export type StartFields = Pick<
  RouteFields,
  'startLat' | 'startLng' | 'startLabel' | 'returnToStart'
>;

export const NO_START: StartFields = {
  startLat: null,
  startLng: null,
  startLabel: '',
  returnToStart: false,
};

export interface StartPoint extends Coordinates {
  /** Empty for a position that has no name, such as a point on the map. */
  label: string;
}

export function buildRouteFields(
  fields: Pick<RouteFields, 'ownerId' | 'date'> & RouteChanges,
): RouteFields {
  return {
    ...NO_START,
    startTime: DEFAULT_START_TIME,
    stops: [],
    orderSource: 'added',
    distanceMeters: null,
    durationSeconds: null,
    polyline: null,
    legs: null,
    pathKey: null,
    status: 'planned',
    startedAt: null,
    ...fields,
  };
}

export function buildStop(contactId: string, appointmentTime: LocalTime | null = null): RouteStop {
  return {
    contactId,
    order: 0,
    dwellMinutes: DEFAULT_DWELL_MINUTES,
    appointmentTime,
    status: 'pending',
  };
}

/** Keeps only the stored fields of `stops`, and sets each `order` to the stop's index. */
export function toStoredStops(stops: RouteStop[]): RouteStop[] {
  return stops.map(({ contactId, dwellMinutes, appointmentTime, status }, order) => ({
    contactId,
    order,
    dwellMinutes,
    appointmentTime,
    status,
  }));
}

export function toStartFields({
  lat,
  lng,
  label,
}: StartPoint): Pick<RouteFields, 'startLat' | 'startLng' | 'startLabel'> {
  return {
    startLat: lat,
    startLng: lng,
    startLabel: truncateText(label, MAX_TEXT_LENGTH),
  };
}
