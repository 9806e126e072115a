import { minBy } from 'es-toolkit';
import { MAX_TAG_NAME_LENGTH } from '@/domain/tags/tag';
import {
  type Analysis,
  hasConcept,
  listConcepts,
  listMentions,
  listRecordMentions,
} from '../analysis';
import type { Command } from '../command';
import { type Mention, RANKS } from '../names/findMentions';
import { listLabels } from '../names/resolveLabels';
import { listMentionedContactIds, resolveContact, resolveDeal } from '../names/resolveTarget';
import { containsSpan, getGap, overlapsAny, type Span } from '../text/spans';
import { findQuotation, listSegments, readSpan } from '../values/freeText';

export function buildAddTag(analysis: Analysis): Command<'addTag'> {
  const target = isDealTargeted(analysis) ? resolveDeal(analysis) : resolveContact(analysis);
  const targetMentions = listRecordMentions(analysis).filter(
    (mention) =>
      target.contactId === null || listMentionedContactIds(mention).includes(target.contactId),
  );
  const name = findQuotation(analysis.text) ?? findTagName(analysis, targetMentions);
  const labels = listLabels(analysis, 'tag');
  const completeLabels = labels.filter(({ isComplete }) => isComplete);
  const label =
    completeLabels.find((candidate) => !overlapsAny(candidate, analysis.concepts)) ??
    completeLabels[0] ??
    labels.find((candidate) => name && containsSpan(candidate, name));
  const tag = analysis.context.index.tags.find(({ id }) => id === label?.id);
  return {
    intent: 'addTag',
    ...target,
    tagId: tag?.id ?? null,
    tagName: tag?.name ?? readSpan(analysis, name, MAX_TAG_NAME_LENGTH),
  };
}

function isDealTargeted(analysis: Analysis): boolean {
  const titles = listMentions(analysis, 'deal');
  const namesContact = listMentions(analysis, 'person', 'company').some(
    ({ rank }) => rank > RANKS.ordinaryWord,
  );
  return (
    hasConcept(analysis, 'deal') ||
    titles.some(({ rank }) => rank === RANKS.fullName || !namesContact)
  );
}

/** The free text closest to the word "tag". */
function findTagName(analysis: Analysis, targetMentions: Mention[]): Span | undefined {
  const [tagWord = { start: 0, end: 0 }] = listConcepts(analysis, 'tag');
  const commandWords = [
    ...listConcepts(analysis, 'tag', 'create', 'set', 'log', 'named', 'deal', 'polite'),
    ...listConcepts(analysis, 'new').filter((word) => getGap(word, tagWord) <= 1),
    ...listConcepts(analysis, 'contact').filter((word) =>
      targetMentions.some((mention) => getGap(word, mention) <= 1),
    ),
  ];
  return minBy(listSegments(analysis, [...commandWords, ...targetMentions]), (segment) =>
    getGap(segment, tagWord),
  );
}
