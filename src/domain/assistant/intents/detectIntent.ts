import { minBy } from 'es-toolkit';
import {
  type Analysis,
  hasConcept,
  listConcepts,
  listMentions,
  listRecordMentions,
  listUnknownWords,
} from '../analysis';
import type { Intent } from '../command';
import { RANKS } from '../names/findMentions';
import { listStageLabels } from '../names/resolveLabels';
import { resolveContact } from '../names/resolveTarget';
import { isProperNoun } from '../text/commandText';
import { getGap, overlapsAny } from '../text/spans';
import { findEmails, findPhones } from '../values/channels';
import { findAmounts } from '../values/findAmounts';
import { getDate } from '../values/findDates';
import type { Concept } from '../vocabulary/vocabulary';
import { type Evidence, INTENT_RULES } from './intentRules';
import { ACTIVITY_TYPES } from '@/domain/activities/activity';
import { toLocalDate } from '@/domain/dates';

export function detectIntent(analysis: Analysis): Intent | null {
  if (isRefused(analysis)) {
    return null;
  }
  const evidence = collectEvidence(analysis);
  return INTENT_RULES.find((rule) => rule.matches(evidence))?.intent ?? null;
}

/** True for a negated command, an unsupported one and a question. */
function isRefused(analysis: Analysis): boolean {
  const has = (...names: Concept[]): boolean => hasConcept(analysis, ...names);
  const isRequest =
    has('polite') || (has('create', 'log', 'move', 'set', 'plan', 'show') && !has('past'));
  return (
    has('negation') ||
    (has('unsupported') && !has('filter')) ||
    (has('question') && !has('map', 'show')) ||
    (has('questionMark') && !isRequest)
  );
}

function collectEvidence(analysis: Analysis): Evidence {
  const { text, dates, context } = analysis;
  const stages = listStageLabels(analysis);
  const tags = listMentions(analysis, 'tag');
  const records = listRecordMentions(analysis);
  return {
    has: (...names) => hasConcept(analysis, ...names),
    createdObject: findCreatedObject(analysis),
    hasRecord: records.length > 0,
    hasRecordName: records.some(({ rank }) => rank >= RANKS.partialName),
    hasKnownContact: resolveContact(analysis).contactId !== null,
    hasUnknownName: listUnknownWords(analysis).some((word) => isProperNoun(text, word)),
    hasChannel: [...findEmails(text.normalized), ...findPhones(text.normalized)].some(
      (channel) => !overlapsAny(channel, dates),
    ),
    hasStage: stages.length > 0,
    hasStageName: stages.some((stage) => stage.isComplete),
    hasTag: tags.some(({ matches }) => matches.some((match) => match.isComplete)),
    hasOutcome: listConcepts(analysis, 'won', 'lost').some((word) => !overlapsAny(word, stages)),
    hasActivity: listConcepts(analysis, ...ACTIVITY_TYPES, 'conversation').length > 0,
    hasAmount: findAmounts(analysis).length > 0,
    hasDate: dates.length > 0,
    hasFutureDate: (getDate(dates, 'future') ?? '') > toLocalDate(context.referenceTime),
  };
}

/** The noun closest to a word like "add" or "new". At equal distance, the one after it. */
function findCreatedObject(analysis: Analysis): Concept | null {
  const nouns = listConcepts(
    analysis,
    'contact',
    'deal',
    'stage',
    'tag',
    'route',
    'followUp',
    ...ACTIVITY_TYPES,
  );
  const channels = [
    ...findEmails(analysis.text.normalized),
    ...findPhones(analysis.text.normalized),
  ];
  const labels = listConcepts(analysis, 'channelLabel').filter(() => channels.length > 0);
  const pairs = listConcepts(analysis, 'create', 'new', 'log').flatMap((verb) =>
    nouns
      .filter((noun) => !overlapsAny(noun, labels))
      .map((noun) => ({
        noun,
        distance: getGap(verb, noun) + (noun.start < verb.start ? 0.5 : 0),
      })),
  );
  return minBy(pairs, ({ distance }) => distance)?.noun.concept ?? null;
}
