import { sortBy } from 'es-toolkit';
import { ACTIVITY_TYPES } from '@/domain/activities/activity';
import {
  type Analysis,
  hasConcept,
  listConcepts,
  listRecordMentions,
  listUnknownWords,
} from '../analysis';
import { analyzeText } from '../analyzeText';
import type { Intent } from '../command';
import { RANKS } from '../names/findMentions';
import { getOriginalText, isProperNoun } from '../text/commandText';
import { findSpans, getLength, overlapsAny, type Span } from '../text/spans';
import { detectIntent } from './detectIntent';

/** A command whose ending is free text, in which names and negations have no effect. */
export interface NotedCommand {
  intent: Intent;
  head: Analysis;
  note: Span;
  /** After a colon, the note is kept as typed and its dates do not date the activity. */
  isVerbatim: boolean;
}

const SEPARATOR = /(?<!\d):|:(?!\d)|[,;、。](?!\d)| [-–—] |(?<=[a-z]{4})\. /g;
/** Bounds the work for a long note, which starts at one of the first separators. */
const MAX_SEPARATOR_COUNT = 4;

export function splitNote(analysis: Analysis): NotedCommand | null {
  const { text, context } = analysis;
  const separators = sortBy<Span>(
    [...findSpans(text.normalized, SEPARATOR), ...listConcepts(analysis, 'about')],
    ['start'],
  );
  for (const separator of separators.slice(0, MAX_SEPARATOR_COUNT)) {
    const note = { start: separator.end, end: text.normalized.length };
    const head = analyzeText(getOriginalText(text, { start: 0, end: separator.start }), context);
    const intent = detectIntent(head);
    if (
      intent &&
      getLength(note) > 0 &&
      takesNote(intent, head) &&
      hasRecordOrProperNoun(head) &&
      !overlapsAny(separator, analysis.dates)
    ) {
      return { intent, head, note, isVerbatim: text.normalized[separator.start] === ':' };
    }
  }
  return null;
}

function takesNote(intent: Intent, head: Analysis): boolean {
  return (
    intent === 'addFollowUp' ||
    (intent === 'logActivity' && hasConcept(head, ...ACTIVITY_TYPES, 'conversation')) ||
    (intent === 'closeDeal' && hasConcept(head, 'lost'))
  );
}

function hasRecordOrProperNoun(head: Analysis): boolean {
  return (
    listRecordMentions(head).some(({ rank }) => rank > RANKS.ordinaryWord) ||
    listUnknownWords(head).some((word) => isProperNoun(head.text, word))
  );
}
