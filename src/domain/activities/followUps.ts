import { addLocalDays, type LocalDate } from '../dates';
import type { ActivitySummary } from './activity';

export type FollowUp = ActivitySummary & { followUpDue: LocalDate };

export type DueStatus = 'overdue' | 'dueToday' | 'upcoming';

export interface DueDateShortcut {
  name: 'tomorrow' | 'nextWeek';
  date: LocalDate;
}

export function hasFollowUp(activity: ActivitySummary): activity is FollowUp {
  return activity.followUpDue !== null;
}

export function getDueStatus(dueDate: LocalDate, today: LocalDate): DueStatus {
  if (dueDate === today) {
    return 'dueToday';
  }
  return dueDate < today ? 'overdue' : 'upcoming';
}

export function listDueDateShortcuts(today: LocalDate): DueDateShortcut[] {
  return [
    { name: 'tomorrow', date: addLocalDays(today, 1) },
    { name: 'nextWeek', date: addLocalDays(today, 7) },
  ];
}
