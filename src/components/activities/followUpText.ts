import type { I18n } from '@/context/I18nContext';
import type { FollowUp } from '@/domain/activities/followUps';
import { countDaysBetween, type LocalDate } from '@/domain/dates';
import type { Translate } from '@/i18n/messages';

/** The first line of the note, or a description of the activity when it has no note. */
export function formatFollowUpTitle(t: Translate, { note, type }: FollowUp): string {
  return note.split('\n', 1)[0] || t(`activities.followUp.untitled.${type}`);
}

export function formatDueText(
  { t, formatDate }: I18n,
  dueDate: LocalDate,
  today: LocalDate,
): string {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) {
    return t('activities.followUp.overdue', { count: -dayCount });
  }
  if (dayCount > 1) {
    return t('activities.followUp.dueOn', { date: formatDate(dueDate) });
  }
  return t(dayCount === 0 ? 'activities.followUp.dueToday' : 'activities.followUp.dueTomorrow');
}
