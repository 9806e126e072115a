import type { I18n } from '@/context/I18nContext';
import { countDaysBetween, type LocalDate } from '@/domain/dates';
import { calculateDueDate, type VisitHistory } from '@/domain/visits/dueDate';

/** "Due: Jan 15", "Due now" or "3 days overdue". */
export function describeDueDate(
  history: VisitHistory,
  today: LocalDate,
  { t, formatRelativeDate }: I18n,
): string {
  const dueDate = calculateDueDate(history);
  if (history.lastVisitAt === null || dueDate === today) {
    return t('visits.due.now');
  }
  return dueDate > today
    ? t('visits.due.onDate', { date: formatRelativeDate(dueDate) })
    : t('visits.due.overdue', { count: countDaysBetween(dueDate, today) });
}
