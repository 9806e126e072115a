import type { ParsedComponents } from 'chrono-node';
import { addYears, closestTo, differenceInCalendarDays } from 'date-fns';
import { sortBy } from 'es-toolkit';
import { type LocalDate, toLocalDate } from '@/domain/dates';
import { normalizeText } from '@/domain/text';
import { type Analysis, listConcepts } from '../analysis';
import { findSpans, maskSpans, overlapsAny } from '../text/spans';
import { type DateMatch, findDaysOfMonth, findRelativeDates, type Tense } from './relativeDates';
import { findCompactTimes, resolveTimeOfDay } from './timesOfDay';

/** "20.1.", which chrono-node does not read in every language that uses it. */
const DAY_AND_MONTH = /\b([12]\d|3[01]|0?[1-9])\.(1[0-2]|0?[1-9])\.(?!\d)/g;
const GROUPED_NUMBER = /\d+(?:[., ]\d{3})+(?!\d)/g;
const NUMBER_OR_NOON = /[\d一二两三四五六七八九十]|noon/;
/** A date that passed this recently does not mean the same date next year. */
const RECENT_DAY_COUNT = 30;

export function findDates(analysis: Analysis): DateMatch[] {
  const { text, mentions } = analysis;
  const knownDates = [
    ...findRelativeDates(analysis),
    ...findCompactTimes(analysis),
    ...findShortDates(analysis),
  ];
  const amounts = [
    ...listConcepts(analysis, 'thousand', 'million'),
    ...findSpans(text.normalized, GROUPED_NUMBER),
  ];
  const remainder = maskSpans(text.normalized, [...knownDates, ...mentions, ...amounts]);
  const dates = [...knownDates, ...findCalendarDates(analysis, remainder)];
  const daysOfMonth = findDaysOfMonth(analysis).filter(
    (day) => !overlapsAny(day, [...dates, ...amounts]),
  );
  return sortBy([...dates, ...daysOfMonth], ['start']);
}

/** The last day in the text wins, so that "Friday, January 22" is January 22. */
export function getDate(dates: DateMatch[], tense: Tense): LocalDate | null {
  const days = dates.findLast((date) => date.days)?.days;
  return days ? toLocalDate(days[tense]) : null;
}

/** Takes the closest year, as chrono-node does. A date that does not exist has no days. */
function findShortDates({ text, context: { referenceTime } }: Analysis): DateMatch[] {
  return findSpans(text.normalized, DAY_AND_MONTH).map((span) => {
    const [date = 1, month = 1] = span.text.split('.').map(Number);
    const candidates = [-1, 0, 1]
      .map((yearOffset) => new Date(referenceTime.getFullYear() + yearOffset, month - 1, date))
      .filter((candidate) => candidate.getDate() === date);
    const day = closestTo(referenceTime, candidates);
    return { ...span, days: day ? inferYears(day, referenceTime) : null, time: null };
  });
}

function findCalendarDates(analysis: Analysis, text: string): DateMatch[] {
  const { dateParser, accentedMonths = [] } = analysis.vocabulary;
  const { referenceTime } = analysis.context;
  const accentedText = accentedMonths.reduce(
    (result, month) => result.replace(normalizeText(month), month),
    text,
  );
  return dateParser
    .parse(accentedText, referenceTime)
    .filter((result) => NUMBER_OR_NOON.test(result.text))
    .map(({ index, text: matchedText, start: components }) => {
      const span = { start: index, end: index + matchedText.length, text: matchedText };
      const clock = { hours: components.get('hour') ?? 0, minutes: components.get('minute') ?? 0 };
      return {
        ...span,
        days: readDays(components, referenceTime),
        time: components.isCertain('hour') ? resolveTimeOfDay(analysis, span, clock) : null,
      };
    })
    .filter(({ days, time }) => days ?? time);
}

function readDays(components: ParsedComponents, today: Date): DateMatch['days'] {
  if (!components.isCertain('day')) {
    return null;
  }
  const day = components.date();
  return components.isCertain('year') ? { past: day, future: day } : inferYears(day, today);
}

/** A logged activity can be a planned one, so only the future tense changes the year. */
function inferYears(day: Date, today: Date): DateMatch['days'] {
  return {
    past: day,
    future: differenceInCalendarDays(today, day) > RECENT_DAY_COUNT ? addYears(day, 1) : day,
  };
}
