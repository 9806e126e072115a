import type { LocalDate, LocalTime } from '../dates';
import type { Instant, RecordMetadata } from '../records';

export const MAX_STOP_COUNT = 25;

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
