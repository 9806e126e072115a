import { type Day, startOfWeek } from 'date-fns';
import { compact, range, sumBy } from 'es-toolkit';
import type { ActivitySummary } from '../activities/activity';
import { addLocalDays, type LocalDate, parseLocalDate, toLocalDate } from '../dates';
import type { RouteLeg } from '../routes/route';
import { getCurrentPath, needsPath } from '../routes/routePath';
import {
  listContactIds,
  type PlanFields,
  type PlanStop,
  type RoutePlan,
} from '../routes/routePlan';

export const DAYS_PER_WEEK = 7;

export interface WeekRecords {
  plans: RoutePlan[];
  visits: ActivitySummary[];
}

/** One day's routes, and its visits to contacts that are not stops of those routes. */
export interface WeekDay extends WeekRecords {
  date: LocalDate;
}

export function getWeekStart(date: LocalDate, weekStartsOn: Day): LocalDate {
  return toLocalDate(startOfWeek(parseLocalDate(date), { weekStartsOn }));
}

export function getWeekEnd(firstDate: LocalDate): LocalDate {
  return addLocalDays(firstDate, DAYS_PER_WEEK - 1);
}

export function listWeekDates(firstDate: LocalDate): LocalDate[] {
  return range(DAYS_PER_WEEK).map((dayIndex) => addLocalDays(firstDate, dayIndex));
}

export function groupByDay(firstDate: LocalDate, records: WeekRecords): WeekDay[] {
  return listWeekDates(firstDate).map((date) => {
    const plans = records.plans.filter((plan) => plan.date === date);
    const stopIds = listContactIds(listUnskippedStops(plans));
    const visits = records.visits.filter(
      ({ at, contactId }) => toLocalDate(new Date(at)) === date && !stopIds.includes(contactId),
    );
    return { date, plans, visits };
  });
}

export function hasRecords({ plans, visits }: WeekRecords): boolean {
  return plans.length + visits.length > 0;
}

export function countVisits({ plans, visits }: WeekDay): number {
  return listUnskippedStops(plans).length + visits.length;
}

/** Returns null without routes, and while one lacks its path, since the sum would be too low. */
export function sumTravel(plans: PlanFields[]): RouteLeg | null {
  if (plans.length === 0 || plans.some(needsPath)) {
    return null;
  }
  const paths = compact(plans.map(getCurrentPath));
  return {
    distanceMeters: sumBy(paths, (path) => path.distanceMeters),
    durationSeconds: sumBy(paths, (path) => path.durationSeconds),
  };
}

function listUnskippedStops(plans: RoutePlan[]): PlanStop[] {
  return plans.flatMap((plan) => plan.stops).filter((stop) => stop.status !== 'skipped');
}
