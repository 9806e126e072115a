import type { UseQueryResult } from '@tanstack/react-query';
import type { Day } from 'date-fns';
import { useCalendars } from 'expo-localization';
import type { LocalDate } from '@/domain/dates';
import { getWeekEnd, getWeekStart, type WeekRecords } from '@/domain/week/week';
import { listSavedRoutePlans } from '@/services/database/repositories/routePlans';
import { listVisits } from '@/services/database/repositories/routeVisits';
import { useStoreQuery } from './useStoreQuery';

const MONDAY: Day = 1;

export function useFirstWeekday(): Day {
  const [{ firstWeekday }] = useCalendars();
  // Sunday is 1 in expo-localization and 0 in date-fns.
  return firstWeekday ? ((firstWeekday - 1) as Day) : MONDAY;
}

/** The first day of the week that contains `date`, by the device's calendar. */
export function useWeekStart(date: LocalDate): LocalDate {
  return getWeekStart(date, useFirstWeekday());
}

export function useWeekRecords(ownerId: string, firstDate: LocalDate): UseQueryResult<WeekRecords> {
  const range = { ownerId, firstDate, lastDate: getWeekEnd(firstDate) };
  return useStoreQuery({
    queryKey: ['week', range],
    topics: ['route', 'activity', 'contact'],
    queryFn: async (store) => ({
      plans: await listSavedRoutePlans(store, range),
      visits: await listVisits(store, range),
    }),
  });
}
