import { addDays, addMonths, addWeeks, endOfMonth, getISODay, setISODay } from 'date-fns';
import type { LocalTime } from '@/domain/dates';
import { type Analysis, listConcepts } from '../analysis';
import type { ConceptMatch } from '../concepts/findConcepts';
import { getGap, overlapsAny, type Span } from '../text/spans';
import { type Concept, WEEKDAYS } from '../vocabulary/vocabulary';

export type Tense = 'past' | 'future';

export interface DateMatch extends Span {
  /** "Friday" is a different day in each tense. Null for a time without a day. */
  days: Record<Tense, Date> | null;
  time: LocalTime | null;
}

const DAY_RESOLVERS: Partial<Record<Concept, (today: Date, count: number) => Date>> = {
  today: (today) => today,
  tomorrow: (today) => addDays(today, 1),
  yesterday: (today) => addDays(today, -1),
  inTwoDays: (today) => addDays(today, 2),
  twoDaysAgo: (today) => addDays(today, -2),
  inDays: (today, count) => addDays(today, count),
  daysAgo: (today, count) => addDays(today, -count),
  inWeeks: (today, count) => addWeeks(today, count),
  weeksAgo: (today, count) => addWeeks(today, -count),
  inMonths: (today, count) => addMonths(today, count),
  nextWeek: (today) => addWeeks(today, 1),
  lastWeek: (today) => addWeeks(today, -1),
  monthEnd: (today) => endOfMonth(today),
};

const WEEK_OFFSETS: Partial<Record<Concept, number>> = { lastWeek: -1, thisWeek: 0, nextWeek: 1 };

/** Leaves room for the " de la " of "viernes de la próxima semana". */
const MAX_WEEK_GAP = 7;
const MAX_COUNT = 999;

/** Reads the expressions that several of chrono-node's locales miss or misread. */
export function findRelativeDates(analysis: Analysis): DateMatch[] {
  const weekdays = listConcepts(analysis, ...WEEKDAYS).map((match) =>
    resolveWeekday(analysis, match),
  );
  const otherDays = analysis.concepts
    .filter((match) => match.count <= MAX_COUNT && !overlapsAny(match, weekdays))
    .flatMap(({ concept, count, start, end }) => {
      const day = DAY_RESOLVERS[concept]?.(analysis.context.referenceTime, count);
      return day ? { start, end, days: { past: day, future: day }, time: null } : [];
    });
  return [...weekdays, ...otherDays];
}

/** Reads "the 20th" as the nearest such day in each tense. */
export function findDaysOfMonth(analysis: Analysis): DateMatch[] {
  const today = analysis.context.referenceTime;
  return listConcepts(analysis, 'dayOfMonth')
    .filter(({ count }) => Number.isInteger(count) && count >= 1 && count <= 31)
    .map(({ start, end, count }) => {
      const past = findDayOfMonth(today, count, -1);
      const future = findDayOfMonth(today, count, 1);
      return { start, end, days: { past, future }, time: null };
    });
}

/** Steps day by day, because not every month has a 29th, 30th or 31st. */
function findDayOfMonth(today: Date, dayOfMonth: number, step: 1 | -1): Date {
  let day = today;
  while (day.getDate() !== dayOfMonth) {
    day = addDays(day, step);
  }
  return day;
}

function resolveWeekday(analysis: Analysis, weekday: ConceptMatch): DateMatch {
  const today = analysis.context.referenceTime;
  const isoDay = WEEKDAYS.findIndex((name) => name === weekday.concept) + 1;
  const findNearby = (maxGap: number, ...names: Concept[]): ConceptMatch | undefined =>
    listConcepts(analysis, ...names).find((match) => getGap(match, weekday) <= maxGap);
  const modifier =
    findNearby(MAX_WEEK_GAP, 'lastWeek', 'thisWeek', 'nextWeek') ??
    findNearby(1, 'last', 'next') ??
    weekday;
  const daysAhead = (isoDay - getISODay(today) + 7) % 7;
  const next = addDays(today, daysAhead || 7);
  const last = addDays(today, daysAhead - 7);
  const weekOffset = WEEK_OFFSETS[modifier.concept];
  const daysByModifier: Partial<Record<Concept, Date>> = { next, last };
  const day =
    weekOffset === undefined
      ? daysByModifier[modifier.concept]
      : setISODay(addWeeks(today, weekOffset), isoDay);
  return {
    start: Math.min(weekday.start, modifier.start),
    end: Math.max(weekday.end, modifier.end),
    days: { past: day ?? (daysAhead === 0 ? today : last), future: day ?? next },
    time: null,
  };
}
