import type { I18n } from '@/context/I18nContext';
import { countDaysBetween, type LocalDate } from '@/domain/dates';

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
