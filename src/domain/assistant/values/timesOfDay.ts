import { set } from 'date-fns';
import { type LocalTime, toLocalTime } from '@/domain/dates';
import { type Analysis, hasConcept, listConcepts } from '../analysis';
import { findSpans, getGap, type TextSpan } from '../text/spans';
import type { DateMatch } from './relativeDates';

/** "14h30", which chrono-node does not read in every language that uses it. */
const HOUR_AND_MINUTE = /\b([01]?\d|2[0-3])h([0-5]\d)?\b/g;
/** "6 a.m.", or the leading zero of the 24-hour clock. */
const MORNING_TIME = /\d ?a\.?m\b|(?<![\d:])0\d[:h]/;
/** Leaves room for the " in the " of "6 in the morning". */
const MAX_MORNING_GAP = 8;
/** "At 3" means the afternoon, because nobody visits a customer before this hour. */
const FIRST_BUSINESS_HOUR = 7;

export function findCompactTimes(analysis: Analysis): DateMatch[] {
  return findSpans(analysis.text.normalized, HOUR_AND_MINUTE).map((span) => {
    const [hours = 0, minutes = 0] = span.text.split('h').map(Number);
    return { ...span, days: null, time: resolveTimeOfDay(analysis, span, { hours, minutes }) };
  });
}

/** Converts the time at `span` to the 24-hour clock. */
export function resolveTimeOfDay(
  analysis: Analysis,
  span: TextSpan,
  { hours, minutes }: { hours: number; minutes: number },
): LocalTime {
  const isMorning =
    MORNING_TIME.test(span.text) ||
    listConcepts(analysis, 'morning').some((word) => getGap(word, span) <= MAX_MORNING_GAP);
  const isAfternoon =
    !isMorning && hours < 12 && (hours < FIRST_BUSINESS_HOUR || hasConcept(analysis, 'afternoon'));
  return toLocalTime(
    set(analysis.context.referenceTime, { hours: isAfternoon ? hours + 12 : hours, minutes }),
  );
}
