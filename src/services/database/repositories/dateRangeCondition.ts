import { and, gte, lt, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { addLocalDays, parseLocalDate } from '@/domain/dates';
import type { DateRange } from '@/domain/insights/periods';
import type { Instant } from '@/domain/records';

/** The bounds of `range` in the device's time zone. `end` is exclusive. */
export function toInstantRange(range: DateRange): { start: Instant; end: Instant } {
  return {
    start: parseLocalDate(range.firstDate).toISOString(),
    end: parseLocalDate(addLocalDays(range.lastDate, 1)).toISOString(),
  };
}

export function isInDateRange(instantColumn: SQLiteColumn, range: DateRange): SQL | undefined {
  const { start, end } = toInstantRange(range);
  return and(gte(instantColumn, start), lt(instantColumn, end));
}
