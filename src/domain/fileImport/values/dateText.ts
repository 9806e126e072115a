import { isExists, isValid, parseISO } from 'date-fns';
import { once, range, uniq } from 'es-toolkit';
import { addLocalDays, type LocalDate, parseLocalDate, toLocalDate } from '../../dates';
import type { Instant } from '../../records';
import { normalizeText } from '../../text';
import type { ValueSyntax } from './formatInference';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const DATE_SYNTAX: ValueSyntax<DateOrder, LocalDate> = {
  formats: DATE_ORDERS,
  parseText: parseDateText,
};

const TIME_OF_DAY = /(t|,? +(at )?)\d{1,2}:\d{2}.*$/;
const SPREADSHEET_EPOCH = '1899-12-30';
const TWO_DIGIT_YEAR_PIVOT = 70;

const getMonthNames = once(() => [
  { name: 'mrz', month: 3 },
  ...['en', 'fr', 'de', 'it', 'es', 'nl', 'pt'].flatMap((language) => {
    const monthFormat = new Intl.DateTimeFormat(language, { month: 'long' });
    return range(12).map((index) => ({
      name: normalizeText(monthFormat.format(new Date(2000, index, 15))),
      month: index + 1,
    }));
  }),
]);

/** Returns the date as it is written, whatever its time zone. `order` applies to `01/02/2027`. */
export function parseDateText(text: string, order: DateOrder): LocalDate | null {
  const dateText = normalizeText(text)
    .replace(TIME_OF_DAY, '')
    .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3');
  if (/^[2-7]\d{4}([.,]\d+)?$/.test(dateText)) {
    return addLocalDays(SPREADSHEET_EPOCH, parseInt(dateText, 10));
  }
  const [first = '', second = '', third, ...otherNumbers] = dateText.match(/\d+/g) ?? [];
  const isYearFirst = first.length === 4;
  if (otherNumbers.length > 0) {
    return null;
  }
  if (third === undefined) {
    const month = findNamedMonth(dateText);
    return isYearFirst ? buildDate(first, month, second) : buildDate(second, month, first);
  }
  if (isYearFirst) {
    return buildDate(first, second, third);
  }
  return order === 'dayFirst' ? buildDate(third, second, first) : buildDate(third, first, second);
}

/** Keeps the time of an ISO 8601 `text`. Any other spelling gives noon on `date`. */
export function toInstant(text: string, date: LocalDate): Instant {
  const timestamp = text.startsWith(date) && text.includes(':') ? parseISO(text) : null;
  return (
    timestamp && isValid(timestamp) ? timestamp : parseLocalDate(date, '12:00')
  ).toISOString();
}

/** Returns the month's number, or an empty string unless `text` names exactly one month. */
function findNamedMonth(text: string): string {
  const words = text.match(/[a-z]{3,}/g) ?? [];
  const months = uniq(
    getMonthNames()
      .filter(({ name }) => words.some((word) => name.startsWith(word)))
      .map(({ month }) => month),
  );
  return months.length === 1 ? String(months[0]) : '';
}

function buildDate(yearText: string, monthText: string, dayText: string): LocalDate | null {
  if (!/^(19|2\d)?\d{2}$/.test(yearText)) {
    return null;
  }
  const century = Number(yearText) < TWO_DIGIT_YEAR_PIVOT ? '20' : '19';
  const parts = [
    Number(yearText.padStart(4, century)),
    Number(monthText) - 1,
    Number(dayText),
  ] as const;
  return isExists(...parts) ? toLocalDate(new Date(...parts)) : null;
}
