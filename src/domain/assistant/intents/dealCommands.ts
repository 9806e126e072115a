import { compact, maxBy, partition } from 'es-toolkit';
import { MAX_TEXT_LENGTH } from '@/domain/records';
import { truncateText } from '@/domain/text';
import { type Analysis, hasConcept, listConcepts, listMentions } from '../analysis';
import type { Command } from '../command';
import { RANKS } from '../names/findMentions';
import { listLabels, listStageLabels } from '../names/resolveLabels';
import { listMentionedContactIds, resolveContact, resolveDeal } from '../names/resolveTarget';
import { getLength, overlapsAny } from '../text/spans';
import { findAmounts } from '../values/findAmounts';
import { getDate } from '../values/findDates';
import { findQuotation, listSegments, readSpan } from '../values/freeText';
import { readSeparatedNote } from './readNote';
import type { NotedCommand } from './splitNote';

/** A smaller number without a currency is a quantity in the title, as in "20 scanners". */
const MIN_BARE_VALUE = 100;
const MAX_DATE_LABEL_GAP = 4;

export function buildMoveDeal(analysis: Analysis): Command<'moveDeal'> {
  const target = resolveDeal(analysis);
  const [origins, destinations] = partition(listStageLabels(analysis), ({ start }) =>
    listConcepts(analysis, 'employer', 'affiliation').some(
      (preposition) => preposition.end + 1 === start,
    ),
  );
  const labels = destinations.length > 0 ? destinations : origins;
  const label = labels.findLast(({ isComplete }) => isComplete) ?? labels.at(-1);
  return {
    intent: 'moveDeal',
    ...target,
    stageId: label?.id ?? findAdjacentStageId(analysis, target.dealId),
  };
}

export function buildCloseDeal(
  analysis: Analysis,
  noted: NotedCommand | null,
): Command<'closeDeal'> {
  const head = noted?.head ?? analysis;
  const status = (['lost', 'won'] as const).find((outcome) => hasConcept(head, outcome)) ?? null;
  const lostReason = noted && truncateText(readSeparatedNote(analysis, noted), MAX_TEXT_LENGTH);
  return { intent: 'closeDeal', ...resolveDeal(head), status, lostReason: lostReason || null };
}

export function buildCreateDeal(analysis: Analysis): Command<'createDeal'> {
  const { context, dates, text } = analysis;
  const mentions = listMentions(analysis, 'person', 'company');
  const target = resolveContact(analysis, mentions);
  const contactIds = new Set([target.contactId, ...target.candidateIds]);
  const contactMentions = mentions.filter((mention) =>
    listMentionedContactIds(mention).some((id) => contactIds.has(id)),
  );
  const amounts = findAmounts({
    ...analysis,
    mentions: mentions.filter(({ rank }) => rank === RANKS.fullName),
  });
  const amount =
    amounts.find(({ currency }) => currency) ??
    maxBy(
      amounts.filter(({ value }) => value >= MIN_BARE_VALUE),
      ({ value }) => value,
    );
  // In "closing March 31", the word introduces the date.
  const dateLabels = listConcepts(analysis, 'closing').filter((word) =>
    dates.some(({ start }) => start > word.end && start <= word.end + MAX_DATE_LABEL_GAP),
  );
  const stage = listLabels(analysis, 'stage').findLast(
    (label) => label.isComplete && !overlapsAny(label, dateLabels),
  );
  const commandWords = [
    ...dateLabels,
    ...listConcepts(analysis, 'create', 'log', 'named', 'stage', 'close', 'polite'),
    listConcepts(analysis, 'new')[0],
    listConcepts(analysis, 'deal')[0],
  ];
  const segments = listSegments(
    analysis,
    compact([...commandWords, ...contactMentions, ...dates, amount, stage]),
  );
  return {
    intent: 'createDeal',
    ...target,
    title: readSpan(analysis, findQuotation(text) ?? maxBy(segments, getLength), MAX_TEXT_LENGTH),
    value: amount?.value ?? 0,
    currency: amount?.currency ?? context.currency,
    stageId: stage?.id ?? context.index.stages[0]?.id ?? null,
    expectedClose: getDate(dates, 'future'),
  };
}

function findAdjacentStageId(analysis: Analysis, dealId: string | null): string | null {
  const { deals, stages } = analysis.context.index;
  const stageIndex = stages.findIndex(({ id }) => id === deals.get(dealId ?? '')?.stageId);
  if (stageIndex < 0 || !hasConcept(analysis, 'nextStage', 'previousStage')) {
    return null;
  }
  return stages[stageIndex + (hasConcept(analysis, 'previousStage') ? -1 : 1)]?.id ?? null;
}
