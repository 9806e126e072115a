import { differenceInMinutes } from 'date-fns';
import { type LocalTime, parseLocalDate } from '../dates';
import type { PlanFields, RoutePlan } from '../routes/routePlan';
import { calculateSchedule, listLateStops, type Schedule } from '../routes/schedule';
import type { WeekVisit } from './weekRequest';

export type UnplannedReason =
  | 'unreachable'
  | 'outside_working_hours'
  | 'appointment_conflict'
  | 'no_capacity'
  | 'no_position'
  | 'removed';

export interface UnplannedVisit extends WeekVisit {
  reason: UnplannedReason;
}

export interface ProposedDay {
  /** Has no stops on a free day. */
  plan: PlanFields;
  endTime: LocalTime;
  /** The route that confirming replaces with `plan`. */
  savedRoute: RoutePlan | null;
}

export interface WeekProposal {
  days: ProposedDay[];
  /** The saved routes on other days, which confirming does not change. */
  keptRoutes: RoutePlan[];
  unplannedVisits: UnplannedVisit[];
  /** The number of due contacts that ranked too low to be part of the request. */
  omittedCount: number;
}

export function calculateDaySchedule({ plan }: ProposedDay): Schedule | null {
  return calculateSchedule(plan, parseLocalDate(plan.date, plan.startTime));
}

/** Returns 0 while the day has no current path. */
export function countOvertimeMinutes(day: ProposedDay): number {
  const workingEnd = parseLocalDate(day.plan.date, day.endTime);
  return Math.max(0, differenceInMinutes(calculateDaySchedule(day)?.end ?? workingEnd, workingEnd));
}

/** True if an edit has made the day exceed its hours or miss an appointment. */
export function hasTimeConflict(day: ProposedDay): boolean {
  return (
    countOvertimeMinutes(day) > 0 || listLateStops(day.plan, calculateDaySchedule(day)).length > 0
  );
}

export function listProposedPlans(proposal: WeekProposal): PlanFields[] {
  return proposal.days.map((day) => day.plan).filter((plan) => plan.stops.length > 0);
}
