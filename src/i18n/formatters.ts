import { differenceInCalendarDays, isThisYear } from 'date-fns';
import { memoize } from 'es-toolkit';
import { type LocalDate, parseLocalDate, toLocalDate } from '@/domain/dates';
import { type DistanceUnit, METERS_PER_UNIT } from '@/domain/geo/coordinates';
import type { Translate } from './messages';

export interface Formatters {
  /** Hermes has no `Intl.ListFormat`, so the separator comes from the catalog. */
  formatList: (items: string[]) => string;
  formatNumber: (value: number) => string;
  /** `percent` is 0 to 100. */
  formatPercent: (percent: number) => string;
  /** Omits the decimals of a whole amount. */
  formatMoney: (amount: number, currency: string) => string;
  formatDistance: (meters: number) => string;
  formatDuration: (seconds: number) => string;
  /** "Jan 12", with the year unless it is the current one. */
  formatDate: (date: LocalDate) => string;
  /** "Tuesday, January 12". */
  formatLongDate: (date: LocalDate) => string;
  /** "Yesterday", "Today" or "Tomorrow", otherwise like `formatDate`. */
  formatRelativeDate: (date: LocalDate) => string;
  formatWeekday: (date: LocalDate) => string;
  formatMonth: (date: LocalDate) => string;
  /** "January 2027". */
  formatMonthAndYear: (date: LocalDate) => string;
  formatTime: (date: Date) => string;
  /** "Yesterday, 2:30 PM". */
  formatDateTime: (date: Date) => string;
}

export function createFormatters(locale: string, units: DistanceUnit, t: Translate): Formatters {
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  const createMoneyFormat = (currency: string, fractionDigits: number): Intl.NumberFormat =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  const getMoneyFormats = memoize((currency: string) => ({
    whole: createMoneyFormat(currency, 0),
    fractional: createMoneyFormat(currency, 2),
  }));

  function createDateFormatter(options: Intl.DateTimeFormatOptions): (date: LocalDate) => string {
    const dateFormat = new Intl.DateTimeFormat(locale, options);
    return (date) => dateFormat.format(parseLocalDate(date));
  }

  const timeFormat = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' });
  const formatMonthAndDay = createDateFormatter({ month: 'short', day: 'numeric' });
  const formatFullDate = createDateFormatter({ year: 'numeric', month: 'short', day: 'numeric' });

  function formatDate(date: LocalDate): string {
    return isThisYear(parseLocalDate(date)) ? formatMonthAndDay(date) : formatFullDate(date);
  }

  function formatRelativeDate(date: LocalDate): string {
    switch (differenceInCalendarDays(parseLocalDate(date), new Date())) {
      case -1:
        return t('common.yesterday');
      case 0:
        return t('common.today');
      case 1:
        return t('common.tomorrow');
      default:
        return formatDate(date);
    }
  }

  return {
    formatList: (items) => items.join(t('common.listSeparator')),
    formatNumber: (value) => numberFormat.format(value),
    formatPercent: (percent) => percentFormat.format(percent / 100),
    formatMoney(amount, currency) {
      const { whole, fractional } = getMoneyFormats(currency);
      return (Number.isInteger(amount) ? whole : fractional).format(amount);
    },
    formatDistance: (meters) =>
      t(`common.distance.${units}`, {
        value: numberFormat.format(meters / METERS_PER_UNIT[units]),
      }),
    formatDuration(seconds) {
      const totalMinutes = Math.round(seconds / 60);
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      if (hours === 0) {
        return t('common.duration.minutes', { minutes });
      }
      return minutes === 0
        ? t('common.duration.hours', { hours })
        : t('common.duration.hoursAndMinutes', { hours, minutes });
    },
    formatDate,
    formatLongDate: createDateFormatter({ weekday: 'long', month: 'long', day: 'numeric' }),
    formatRelativeDate,
    formatWeekday: createDateFormatter({ weekday: 'short' }),
    formatMonth: createDateFormatter({ month: 'short' }),
    formatMonthAndYear: createDateFormatter({ month: 'long', year: 'numeric' }),
    formatTime: (date) => timeFormat.format(date),
    formatDateTime: (date) =>
      t('common.dateAndTime', {
        date: formatRelativeDate(toLocalDate(date)),
        time: timeFormat.format(date),
      }),
  };
}
