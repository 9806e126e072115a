import type { I18n } from '@/context/I18nContext';
import type { LocalDate } from '@/domain/dates';
import { getWeekEnd } from '@/domain/week/week';

/** "Jan 11 – Jan 17". */
export function describeWeek(firstDate: LocalDate, { t, formatDate }: I18n): string {
  return t('routes.week.range', {
    first: formatDate(firstDate),
    last: formatDate(getWeekEnd(firstDate)),
  });
}
