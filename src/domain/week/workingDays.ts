import { max, roundToNearestMinutes } from 'date-fns';
import { type LocalDate, type LocalTime, parseLocalDate, toLocalTime } from '../dates';
import { DEFAULT_START_TIME } from '../routes/route';
import { listWeekDates } from './week';

export interface WorkingHours {
  startTime: LocalTime;
  endTime: LocalTime;
}

export interface WorkingDay extends WorkingHours {
  date: LocalDate;
}

export interface WorkingWeek extends WorkingHours {
  /** Sunday is 0, like `Date.prototype.getDay`. */
  weekdays: number[];
}

export const DEFAULT_WORKING_WEEK: WorkingWeek = {
  weekdays: [1, 2, 3, 4, 5],
  startTime: DEFAULT_START_TIME,
  endTime: '17:00',
};

export function hasValidHours({ startTime, endTime }: WorkingHours): boolean {
  return startTime < endTime;
}

/** Lists the working time of the week from `firstDate` that lies after `now`. */
export function listWorkingDays(firstDate: LocalDate, week: WorkingWeek, now: Date): WorkingDay[] {
  const earliestStart = roundToNearestMinutes(now, { nearestTo: 5, roundingMethod: 'ceil' });
  return listWeekDates(firstDate).flatMap((date) => {
    const start = max([parseLocalDate(date, week.startTime), earliestStart]);
    const end = parseLocalDate(date, week.endTime);
    return week.weekdays.includes(end.getDay()) && start < end
      ? [{ date, startTime: toLocalTime(start), endTime: week.endTime }]
      : [];
  });
}
