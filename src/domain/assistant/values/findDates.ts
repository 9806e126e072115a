import type { ParsedComponents } from 'chrono-node';
import { addYears, differenceInCalendarDays, set } from 'date-fns';
import { sortBy } from 'es-toolkit';
import { type LocalDate, type LocalTime, toLocalDate, toLocalTime } from '@/domain/dates';
import { normalizeText } from '@/domain/text';
import { type Analysis, hasConcept, listConcepts } from '../analysis';
import { findSpans, maskSpans, overlapsAny } from '../text/spans';
import { type DateMatch, findDaysOfMonth, findRelativeDates, type Tense } from './relativeDates';

/** "14h30" and "20.1.", which chrono-node does not read in every language that uses them. */
const HOUR_AND_MINUTE = /\b([01]?\d|2[0-3])h([0-5]\d)?\b/g;
const DAY_AND_MONTH = /\b([12]\d|3[01]|0?[1-9])\.(1[0-2]|0?[1-9])\.(?!\d)/g;
const GROUPED_NUMBER = /\d+(?:[., ]\d{3})+(?!\d)/g;
const NUMBER_OR_NOON = /[\d一二两三四五六七八九十]|noon/;
/** "At 3" means the afternoon, because nobody visits a customer before this hour. */
const FIRST_BUSINESS_HOUR = 7;
/** A date that passed this recently does not mean the same date next year. */
const RECENT_DAY_COUNT = 30;

export function findDates(analysis: Analysis): DateMatch[] {
  const { text, mentions, context } = analysis;
  const relativeDates = findRelativeDates(analysis);
  const times = findSpans(text.normalized, HOUR_AND_MINUTE).map((span) => {
    const [hour = 0, minute = 0] = span.text.split('h').map(Number);
    return { ...span, days: null, time: formatTime(analysis, hour, minute) };
  });
  const shortDates = findSpans(text.normalized, DAY_AND_MONTH).map((span) => {
    const [date = 1, month = 1] = span.text.split('.').map(Number);
    const day = set(context.referenceTime, { month: month - 1, date });
    return { ...span, days: inferYears(day, context.referenceTime), time: null };
  });
  const knownDates = [...relativeDates, ...times, ...shortDates];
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
    .map(({ index, text: matchedText, start: components }) => ({
      start: index,
      end: index + matchedText.length,
      days: readDays(components, referenceTime),
      time: components.isCertain('hour')
        ? formatTime(
            analysis,
            components.get('hour') ?? 0,
            components.get('minute') ?? 0,
            /\d ?am\b/.test(matchedText),
          )
        : null,
    }))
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

function formatTime(
  analysis: Analysis,
  hour: number,
  minutes: number,
  isMorning = false,
): LocalTime {
  const isAfternoon =
    !isMorning && hour < 12 && (hour < FIRST_BUSINESS_HOUR || hasConcept(analysis, 'afternoon'));
  return toLocalTime(
    set(analysis.context.referenceTime, { hours: isAfternoon ? hour + 12 : hour, minutes }),
  );
}
