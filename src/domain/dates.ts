import { addDays, differenceInCalendarDays, lightFormat, parseISO } from 'date-fns';

/** A calendar date as `YYYY-MM-DD`. It has no time zone and never passes through UTC. */
export type LocalDate = string;
/** A wall-clock time as `HH:mm`. */
export type LocalTime = string;

export function toLocalDate(date: Date): LocalDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function toLocalTime(date: Date): LocalTime {
  return lightFormat(date, 'HH:mm');
}

/** Returns `date` at `time` in the device's time zone. */
export function parseLocalDate(date: LocalDate, time: LocalTime = '00:00'): Date {
  return parseISO(`${date}T${time}`);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** Negative when `end` precedes `start`. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(end), parseLocalDate(start));
}
