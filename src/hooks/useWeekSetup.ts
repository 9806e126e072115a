import type { UseQueryResult } from '@tanstack/react-query';
import type { LocalDate } from '@/domain/dates';
import { DEFAULT_DWELL_MINUTES, type StartFields } from '@/domain/routes/route';
import { getWeekEnd } from '@/domain/week/week';
import type { RankedContacts, ScheduledWeek } from '@/domain/week/weekRequest';
import { DEFAULT_WORKING_WEEK, type WorkingWeek } from '@/domain/week/workingDays';
import { listRankedContacts } from '@/services/database/repositories/rankedContacts';
import { findLatestStart } from '@/services/database/repositories/routes';
import { loadScheduledWeek } from '@/services/database/repositories/weekRoutes';
import { usePreference } from './usePreference';
import { useStoreQuery } from './useStoreQuery';
import { VISIT_TOPICS } from './useVisits';

export interface PlannerSettings extends WorkingWeek {
  dwellMinutes: number;
  includesTeamContacts: boolean;
}

export interface PlannerRecords extends ScheduledWeek {
  dueContacts: RankedContacts;
  latestStart: StartFields | null;
}

const DEFAULT_SETTINGS: PlannerSettings = {
  ...DEFAULT_WORKING_WEEK,
  dwellMinutes: DEFAULT_DWELL_MINUTES,
  includesTeamContacts: false,
};

/** The settings are remembered on this device. */
export function usePlannerSettings(): [
  PlannerSettings,
  (changes: Partial<PlannerSettings>) => void,
] {
  const [storedSettings, storeSettings] = usePreference<PlannerSettings>('weekPlanner');
  const settings = { ...DEFAULT_SETTINGS, ...storedSettings };
  return [settings, (changes) => storeSettings({ ...settings, ...changes })];
}

export function usePlannerRecords(firstDate: LocalDate): UseQueryResult<PlannerRecords> {
  const [{ includesTeamContacts }] = usePlannerSettings();
  const dueQuery = { date: getWeekEnd(firstDate), includesTeamContacts };
  return useStoreQuery({
    queryKey: ['weekPlanner', dueQuery],
    topics: [...VISIT_TOPICS, 'deal'],
    queryFn: async (store) => ({
      ...(await loadScheduledWeek(store, firstDate)),
      dueContacts: await listRankedContacts(store, dueQuery),
      latestStart: await findLatestStart(store),
    }),
    keepsPreviousData: true,
  });
}
