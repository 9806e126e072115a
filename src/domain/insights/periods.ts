import {
  type Day,
  eachWeekOfInterval,
  endOfMonth,
  endOfQuarter,
  endOfWeek,
  endOfYear,
  max,
  min,
  startOfMonth,
  startOfQuarter,
  startOfYear,
  subDays,
  subMonths,
  subQuarters,
  subYears,
} from 'date-fns';
import { type LocalDate, parseLocalDate, toLocalDate } from '../dates';

export const PERIODS = [
  'last7Days',
  'last30Days',
  'last90Days',
  'thisMonth',
  'lastMonth',
  'thisQuarter',
  'lastQuarter',
  'thisYear',
  'lastYear',
] as const;
export type Period = (typeof PERIODS)[number];

/** Includes both dates. */
export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

const PERIOD_BOUNDS: Record<Period, (today: Date) => [Date, Date]> = {
  last7Days: (today) => [subDays(today, 6), today],
  last30Days: (today) => [subDays(today, 29), today],
  last90Days: (today) => [subDays(today, 89), today],
  thisMonth: (today) => [startOfMonth(today), today],
  lastMonth: (today) => [startOfMonth(subMonths(today, 1)), endOfMonth(subMonths(today, 1))],
  thisQuarter: (today) => [startOfQuarter(today), today],
  lastQuarter: (today) => [
    startOfQuarter(subQuarters(today, 1)),
    endOfQuarter(subQuarters(today, 1)),
  ],
  thisYear: (today) => [startOfYear(today), today],
  lastYear: (today) => [startOfYear(subYears(today, 1)), endOfYear(subYears(today, 1))],
};

/** A period that is still running ends on `today`. */
export function getPeriodRange(period: Period, today: LocalDate): DateRange {
  return toDateRange(...PERIOD_BOUNDS[period](parseLocalDate(today)));
}

/** The first and the last week are clamped to `range`, so the weeks add up to it. */
export function splitIntoWeeks(range: DateRange, weekStartsOn: Day): DateRange[] {
  const start = parseLocalDate(range.firstDate);
  const end = parseLocalDate(range.lastDate);
  return eachWeekOfInterval({ start, end }, { weekStartsOn }).map((weekStart) =>
    toDateRange(max([weekStart, start]), min([endOfWeek(weekStart, { weekStartsOn }), end])),
  );
}

function toDateRange(start: Date, end: Date): DateRange {
  return { firstDate: toLocalDate(start), lastDate: toLocalDate(end) };
}
