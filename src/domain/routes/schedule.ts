import { addMinutes, addSeconds, differenceInMinutes, max, min, subMinutes } from 'date-fns';
import { sumBy } from 'es-toolkit';
import { type LocalDate, type LocalTime, parseLocalDate, toLocalDate, toLocalTime } from '../dates';
import { findNextStop, getRoutePhase } from './driving';
import { DEFAULT_START_TIME, type RouteLeg, type RouteStop } from './route';
import { getCurrentPath } from './routePath';
import type { PlanStop, PlanFields } from './routePlan';

const FIRST_LEG_ALLOWANCE_MINUTES = 45;

export interface StopTiming {
  /** The drive to the stop. */
  leg: RouteLeg;
  /** The arrival, or the appointment after an early arrival. */
  visitStart: Date;
  waitMinutes: number;
  lateMinutes: number;
}

export interface Schedule {
  /** Has no entry for a stop that the path omits. */
  timingsByContactId: Map<string, StopTiming>;
  end: Date;
}

/**
 * Returns null without a current path. On a route that is being driven, the next stop is reached
 * no earlier than `now`, which delays the stops after it.
 */
export function calculateSchedule(plan: PlanFields, now: Date): Schedule | null {
  const path = getCurrentPath(plan);
  if (!path) {
    return null;
  }
  const isDrivenNow = getRoutePhase(plan) === 'driving' && plan.date === toLocalDate(now);
  const nextStop = isDrivenNow ? findNextStop(plan) : null;
  const timingsByContactId = new Map<string, StopTiming>();
  let departure = parseLocalDate(plan.date, plan.startTime);

  for (const stop of plan.stops) {
    const leg = path.legsByContactId.get(stop.contactId);
    if (!leg) {
      continue;
    }
    const plannedArrival = addSeconds(departure, leg.durationSeconds);
    const arrival = stop === nextStop ? max([plannedArrival, now]) : plannedArrival;
    const appointment = stop.appointmentTime
      ? parseLocalDate(plan.date, stop.appointmentTime)
      : arrival;
    const visitStart = max([arrival, appointment]);
    timingsByContactId.set(stop.contactId, {
      leg,
      visitStart,
      waitMinutes: differenceInMinutes(visitStart, arrival),
      lateMinutes: differenceInMinutes(visitStart, appointment),
    });
    departure = addMinutes(visitStart, stop.dwellMinutes);
  }
  return { timingsByContactId, end: addSeconds(departure, path.returnLeg?.durationSeconds ?? 0) };
}

export function sumDwellSeconds(plan: PlanFields): number {
  return sumBy(plan.stops, (stop) => (stop.status === 'skipped' ? 0 : stop.dwellMinutes * 60));
}

/** Without a schedule, only the time of an appointment is known. */
export function getVisitStart(
  plan: PlanFields,
  schedule: Schedule | null,
  stop: RouteStop,
): Date | null {
  const appointment = stop.appointmentTime ? parseLocalDate(plan.date, stop.appointmentTime) : null;
  return schedule?.timingsByContactId.get(stop.contactId)?.visitStart ?? appointment;
}

export function getLateMinutes(schedule: Schedule | null, stop: RouteStop): number {
  return schedule?.timingsByContactId.get(stop.contactId)?.lateMinutes ?? 0;
}

export function listLateStops(plan: PlanFields, schedule: Schedule | null): PlanStop[] {
  return plan.stops.filter(
    (stop) => stop.status === 'pending' && getLateMinutes(schedule, stop) > 0,
  );
}

/** Returns why a pending stop is not part of the path. */
export function findStopProblem(
  schedule: Schedule | null,
  stop: PlanStop,
): 'noPosition' | 'unreachable' | null {
  if (stop.status !== 'pending') {
    return null;
  }
  if (!stop.coordinates) {
    return 'noPosition';
  }
  return schedule && !schedule.timingsByContactId.has(stop.contactId) ? 'unreachable' : null;
}

/** The default start time, or an earlier one if the first stop needs it, but not before `now`. */
export function suggestStartTime(date: LocalDate, [firstStop]: RouteStop[], now: Date): LocalTime {
  const departures = [parseLocalDate(date, DEFAULT_START_TIME)];
  if (firstStop?.appointmentTime) {
    const appointment = parseLocalDate(date, firstStop.appointmentTime);
    departures.push(subMinutes(appointment, FIRST_LEG_ALLOWANCE_MINUTES));
  }
  return toLocalTime(max([min(departures), parseLocalDate(date), now]));
}
