import { uniq } from 'es-toolkit';
import { countActiveCriteria, type ValueRange } from '@/domain/filters/recordFilter';
import { type Analysis, hasConcept } from '../analysis';
import type { Command } from '../command';
import { listLabels, listStageLabels } from '../names/resolveLabels';
import { overlapsAny } from '../text/spans';
import { findAmounts } from '../values/findAmounts';

export function buildFilterMap(analysis: Analysis): Command<'filterMap'> {
  const allStages = listStageLabels(analysis);
  // A name that a tag shares with a stage means the stage, unless the text says "tag".
  const tags = listLabels(analysis, 'tag').filter(
    (tag) => hasConcept(analysis, 'tag') || !overlapsAny(tag, allStages),
  );
  const stages = allStages.filter((stage) => !overlapsAny(stage, tags));
  const filter = {
    tagIds: uniq(tags.map(({ id }) => id)),
    stageIds: uniq(stages.map(({ id }) => id)),
    valueRange: findValueRange(analysis),
    ownerIds: hasConcept(analysis, 'mine') ? [analysis.context.userId] : [],
    hasOpenFollowUp: hasConcept(analysis, 'followUp'),
    isVisitDue: false,
  };
  const clearsFilter =
    countActiveCriteria(filter) === 0 && hasConcept(analysis, 'reset', 'unsupported');
  return { intent: 'filterMap', ...filter, clearsFilter };
}

function findValueRange(analysis: Analysis): ValueRange | null {
  const [first, second] = findAmounts(analysis);
  if (!first) {
    return null;
  }
  const currency = first.currency ?? second?.currency ?? analysis.context.currency;
  if (second) {
    // In "10 to 50k", the multiplier applies to both bounds.
    const scaledValue = first.value * second.multiplier;
    const bounds = [scaledValue <= second.value ? scaledValue : first.value, second.value];
    return { currency, min: Math.min(...bounds), max: Math.max(...bounds) };
  }
  return hasConcept(analysis, 'maximum') || analysis.text.normalized.includes('<')
    ? { currency, min: null, max: first.value }
    : { currency, min: first.value, max: null };
}
