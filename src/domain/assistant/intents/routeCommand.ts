import { intersection, uniq } from 'es-toolkit';
import { toLocalDate } from '@/domain/dates';
import { type Analysis, hasConcept, listMentions } from '../analysis';
import type { Command } from '../command';
import { type Mention, RANKS } from '../names/findMentions';
import { listMentionedContactIds, resolveContact } from '../names/resolveTarget';
import { isProperNoun } from '../text/commandText';
import { getDate } from '../values/findDates';

export function buildPlanRoute(analysis: Analysis): Command<'planRoute'> {
  const stops = listStops(analysis).map((group) => resolveContact(analysis, group));
  const defaultDate = stops.length > 0 ? toLocalDate(analysis.context.referenceTime) : null;
  return {
    intent: 'planRoute',
    date: getDate(analysis.dates, 'future') ?? defaultDate,
    contactIds: uniq(stops.flatMap((stop) => stop.contactId ?? [])),
    unresolvedStops: stops.filter((stop) => stop.contactId === null),
  };
}

/** Consecutive mentions of one contact, as in "Dana at Acme", are one stop. */
export function listStops(analysis: Analysis): Mention[][] {
  const mentions = listMentions(analysis, 'person', 'company').filter(
    (mention) =>
      mention.rank > RANKS.fragment ||
      isProperNoun(analysis.text, mention) ||
      (mention.rank === RANKS.fragment && hasConcept(analysis, 'route')),
  );
  const groups: Mention[][] = [];
  for (const mention of mentions) {
    const group = groups.at(-1);
    if (
      group?.every(
        (other) =>
          intersection(listMentionedContactIds(other), listMentionedContactIds(mention)).length > 0,
      )
    ) {
      group.push(mention);
    } else {
      groups.push([mention]);
    }
  }
  return groups;
}
