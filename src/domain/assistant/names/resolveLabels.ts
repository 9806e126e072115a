import { sortBy } from 'es-toolkit';
import { normalizeText } from '@/domain/text';
import { type Analysis, listConcepts, listMentions } from '../analysis';
import { findConcepts } from '../concepts/findConcepts';
import { overlapsAny, type Span } from '../text/spans';
import { VOCABULARIES } from '../vocabulary';

/** A stage or a tag in the text. */
export interface Label extends Span {
  id: string;
  isComplete: boolean;
}

/** Leaves out a mention that fits several labels, so that the user is asked. */
export function listLabels(analysis: Analysis, kind: 'stage' | 'tag'): Label[] {
  return listMentions(analysis, kind).flatMap(({ start, end, matches }) => {
    const [match, ...others] = matches.filter(({ name }) => name.kind === kind);
    return match && others.length === 0
      ? { start, end, id: match.name.id, isComplete: match.isComplete }
      : [];
  });
}

/** Finds stages by name, and the default stages also by a synonym or a translation. */
export function listStageLabels(analysis: Analysis): Label[] {
  const { context } = analysis;
  const vocabulary = VOCABULARIES[context.language];
  const labels = listLabels(analysis, 'stage');
  const synonyms = listConcepts(analysis, 'lead', 'qualified', 'proposal', 'negotiation', 'closing')
    .filter((synonym) => !overlapsAny(synonym, listMentions(analysis, 'stage', 'tag')))
    .flatMap(({ concept, start, end }) => {
      const [stage, ...others] = context.index.stages.filter(({ name }) =>
        findConcepts(normalizeText(name), vocabulary).some((match) => match.concept === concept),
      );
      return stage && others.length === 0 ? { start, end, id: stage.id, isComplete: false } : [];
    });
  return sortBy([...labels, ...synonyms], ['start']);
}
