import { endOfDay } from 'date-fns';
import { ACTIVITY_TYPES, type ActivityType } from '@/domain/activities/activity';
import { parseLocalDate, toLocalDate, toLocalTime } from '@/domain/dates';
import {
  type Analysis,
  hasConcept,
  listConcepts,
  listMentions,
  listUnknownWords,
} from '../analysis';
import type { Command, Target } from '../command';
import { resolveContact, resolveDeal } from '../names/resolveTarget';
import { getDate } from '../values/findDates';
import type { DateMatch } from '../values/relativeDates';
import { readEmbeddedNote, readSeparatedNote, readTask } from './readNote';
import type { NotedCommand } from './splitNote';

export function buildLogActivity(
  analysis: Analysis,
  noted: NotedCommand | null,
): Command<'logActivity'> {
  const { referenceTime } = analysis.context;
  const head = noted?.head ?? analysis;
  const activityType = getActivityType(head);
  const isPast = hasConcept(head, 'past', 'log', 'note') && !hasConcept(head, 'plan');
  const dueDates = listDueDates(analysis);
  // A future day in a note says when something else happens.
  const pastDates = (noted?.isVerbatim ? head : analysis).dates.filter(
    ({ days, start }) =>
      !days ||
      days[noted && start >= noted.note.start ? 'future' : 'past'] <= endOfDay(referenceTime),
  );
  const commandDates = head.dates.length > 0 || noted?.isVerbatim ? head.dates : analysis.dates;
  const isBackdated = activityType === 'note' || (isPast && head.dates.length === 0);
  const dates = (isBackdated ? pastDates : commandDates).filter(
    ({ start }) => start !== dueDates[0]?.start,
  );
  const date = getDate(dates, isPast ? 'past' : 'future') ?? toLocalDate(referenceTime);
  const time = dates.find((match) => match.time)?.time ?? toLocalTime(referenceTime);
  const embeddedNote =
    readEmbeddedNote(analysis) ?? (activityType === 'note' ? readTask(analysis) : null);
  return {
    intent: 'logActivity',
    ...resolveActivityTarget(analysis, head),
    activityType,
    at: parseLocalDate(date, time).toISOString(),
    note: noted ? readSeparatedNote(analysis, noted) : (embeddedNote ?? ''),
    followUpDue: getDate(dueDates, 'future'),
  };
}

/** A follow-up is stored as a note with a due date, because its call has not happened yet. */
export function buildAddFollowUp(
  analysis: Analysis,
  noted: NotedCommand | null,
): Command<'addFollowUp'> {
  const head = noted?.head ?? analysis;
  return {
    intent: 'addFollowUp',
    ...resolveActivityTarget(analysis, head),
    activityType: 'note',
    at: analysis.context.referenceTime.toISOString(),
    note: noted
      ? readSeparatedNote(analysis, noted)
      : (readEmbeddedNote(analysis) ?? readTask(analysis) ?? ''),
    followUpDue: getDate(head.dates, 'future') ?? getDate(analysis.dates, 'future'),
  };
}

/** "Note" is also a verb, so any other type takes precedence. */
function getActivityType(analysis: Analysis): ActivityType | null {
  const [match] = [
    ...listConcepts(analysis, 'call', 'meeting', 'visit', 'email'),
    ...listConcepts(analysis, 'conversation'),
    ...listConcepts(analysis, 'note'),
  ];
  if (match) {
    return ACTIVITY_TYPES.find((type) => type === match.concept) ?? 'call';
  }
  return listUnknownWords(analysis).length > 0 ? 'note' : null;
}

/** The "Friday" of "called Dana today, follow up on Friday". */
function listDueDates(analysis: Analysis): DateMatch[] {
  const futureDates = analysis.dates.filter(
    ({ days }) => days && days.future > analysis.context.referenceTime,
  );
  return hasConcept(analysis, 'followUp') ? futureDates.slice(-1) : [];
}

/** Links the activity to a deal of its contact, if the text refers to one. */
function resolveActivityTarget(analysis: Analysis, head: Analysis): Target {
  const target = resolveContact(head);
  const contactMentions = listMentions(analysis, 'person', 'company');
  const hasTitle = listMentions(analysis, 'deal').some(
    (mention) => !contactMentions.includes(mention),
  );
  const deal = hasTitle || hasConcept(analysis, 'deal') ? resolveDeal(analysis) : null;
  return deal?.contactId === target.contactId ? { ...target, dealId: deal.dealId } : target;
}
