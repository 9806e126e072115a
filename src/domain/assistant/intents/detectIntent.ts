import { minBy } from 'es-toolkit';
import { ACTIVITY_TYPES } from '@/domain/activities/activity';
import { toLocalDate } from '@/domain/dates';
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
import { findChannels } from '../values/channels';
import { findAmounts } from '../values/findAmounts';
import { getDate } from '../values/findDates';
import type { Concept } from '../vocabulary/vocabulary';
import { type Evidence, INTENT_RULES } from './intentRules';
import { listStops } from './routeCommand';

export function detectIntent(analysis: Analysis): Intent | null {
  if (hasConcept(analysis, 'negation')) {
    return null;
  }
  const evidence = collectEvidence(analysis);
  const intent = INTENT_RULES.find((rule) => rule.matches(evidence))?.intent;
  return intent && isSupportedRequest(intent, evidence) ? intent : null;
}

function isSupportedRequest(intent: Intent, { has }: Evidence): boolean {
  if (has('unsupported')) {
    return intent === 'filterMap' && has('filter');
  }
  // "Where are my VIPs?" and "What is the best route?" are answered by the action itself.
  if (
    (intent === 'filterMap' && has('map', 'show', 'filter')) ||
    (intent === 'planRoute' && has('route') && has('plan'))
  ) {
    return true;
  }
  const isImperative = has('create', 'log', 'move', 'set', 'plan') && !has('past');
  return !has('question') && (!has('questionMark') || has('polite') || isImperative);
}

function collectEvidence(analysis: Analysis): Evidence {
  const { text, dates, context } = analysis;
  const stages = listStageLabels(analysis);
  const tags = listMentions(analysis, 'tag');
  const records = listRecordMentions(analysis);
  const createdObject = findCreatedObject(analysis);
  // In "add a deal called Scanners", "called" is no call.
  const nameMarkers = createdObject === 'deal' ? listConcepts(analysis, 'named') : [];
  return {
    has: (...names) => hasConcept(analysis, ...names),
    createdObject,
    hasSeveralContacts: listStops(analysis).length > 1,
    hasRecord: records.length > 0,
    hasRecordName: records.some(({ rank }) => rank >= RANKS.partialName),
    hasKnownContact: resolveContact(analysis).contactId !== null,
    hasUnknownName: listUnknownWords(analysis).some((word) => isProperNoun(text, word)),
    hasChannel: findChannels(text.normalized).some((channel) => !overlapsAny(channel, dates)),
    hasStage: stages.length > 0,
    hasStageName: stages.some((stage) => stage.isComplete),
    hasTag: tags.some(({ matches }) => matches.some((match) => match.isComplete)),
    hasOutcome: listConcepts(analysis, 'won', 'lost').some((word) => !overlapsAny(word, stages)),
    hasActivity: listConcepts(analysis, ...ACTIVITY_TYPES, 'conversation').some(
      (word) => !overlapsAny(word, nameMarkers),
    ),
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
  const hasChannel = findChannels(analysis.text.normalized).length > 0;
  const labels = hasChannel ? listConcepts(analysis, 'channelLabel') : [];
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
