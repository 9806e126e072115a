import { RECORD_COLORS } from '@/constants/colors';
import { type LocalDate, parseLocalDate } from '@/domain/dates';

const { amber, blue, green, pink, slate, teal, violet } = RECORD_COLORS;

/** From Sunday to Saturday, like `Date.prototype.getDay`. */
const WEEKDAY_COLORS = [slate, blue, amber, violet, green, pink, teal] as const;

export function getWeekdayColor(date: LocalDate): string {
  return WEEKDAY_COLORS[parseLocalDate(date).getDay()] ?? slate;
}
