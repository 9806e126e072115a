import { range } from 'es-toolkit';
import type { DueStatus } from '../activities/followUps';
import { addLocalDays, type LocalDate } from '../dates';

export const AGENDA_SCOPES = ['mine', 'team'] as const;
export type AgendaScope = (typeof AGENDA_SCOPES)[number];

export interface AgendaFilter {
  today: LocalDate;
  scope: AgendaScope;
}

export type SectionName = DueStatus | 'appointments' | 'dueVisits' | 'deals';

export type SectionLimits = Record<SectionName, number>;

export const INITIAL_SECTION_LIMITS: SectionLimits = {
  overdue: 5,
  dueToday: 25,
  upcoming: 5,
  appointments: 50,
  dueVisits: 3,
  deals: 5,
};

const RECENT_DAY_COUNT = 7;

export function listRecentDates(today: LocalDate): LocalDate[] {
  return range(1 - RECENT_DAY_COUNT, 1).map((dayOffset) => addLocalDays(today, dayOffset));
}
