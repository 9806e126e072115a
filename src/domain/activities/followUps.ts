import type { Translate } from '@/i18n/messages';
import { addLocalDays, type LocalDate } from '../dates';
import { type ActivitySummary, getNoteTitle } from './activity';

export type FollowUp = ActivitySummary & { followUpDue: LocalDate };

export type DueStatus = 'overdue' | 'dueToday' | 'upcoming';

export interface DueDateShortcut {
  name: 'tomorrow' | 'nextWeek';
  date: LocalDate;
}

export function hasFollowUp(activity: ActivitySummary): activity is FollowUp {
  return activity.followUpDue !== null;
}

export function formatFollowUpTitle(t: Translate, followUp: FollowUp): string {
  return getNoteTitle(followUp) ?? t(`activities.followUp.untitled.${followUp.type}`);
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
