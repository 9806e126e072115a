import type { Language } from '@/domain/languages';
import type { ConceptMatch } from './concepts/findConcepts';
import { type Mention, RANKS } from './names/findMentions';
import type { IndexedName, RecordIndex } from './names/recordIndex';
import type { CommandText } from './text/commandText';
import { maskSpans, type TextSpan } from './text/spans';
import { splitWords } from './text/words';
import type { DateMatch } from './values/relativeDates';
import type { Concept, Vocabulary } from './vocabulary/vocabulary';

export interface ParserContext {
  index: RecordIndex;
  language: Language;
  referenceTime: Date;
  /** The currency of an amount that names none. */
  currency: string;
  userId: string;
}

/** Everything that was recognized in a command, each list in text order. */
export interface Analysis {
  context: ParserContext;
  text: CommandText;
  vocabulary: Vocabulary;
  concepts: ConceptMatch[];
  mentions: Mention[];
  dates: DateMatch[];
}

export type TextAnalysis = Pick<Analysis, 'text' | 'concepts'>;

export function listConcepts(
  { concepts }: Pick<Analysis, 'concepts'>,
  ...names: Concept[]
): ConceptMatch[] {
  return concepts.filter((match) => names.includes(match.concept));
}

export function hasConcept(analysis: Pick<Analysis, 'concepts'>, ...names: Concept[]): boolean {
  return listConcepts(analysis, ...names).length > 0;
}

export function listMentions({ mentions }: Analysis, ...kinds: IndexedName['kind'][]): Mention[] {
  return mentions.filter(({ matches }) => matches.some(({ name }) => kinds.includes(name.kind)));
}

/** An ordinary word, like "Mark", counts as a name only when the text contains no other. */
export function listRecordMentions(analysis: Analysis): Mention[] {
  const mentions = listMentions(analysis, 'person', 'company', 'deal');
  const distinctiveMentions = mentions.filter(({ rank }) => rank > RANKS.ordinaryWord);
  return distinctiveMentions.length > 0 ? distinctiveMentions : mentions;
}

export function listUnknownWords({ text, concepts, mentions, dates }: Analysis): TextSpan[] {
  return splitWords(maskSpans(text.normalized, [...concepts, ...mentions, ...dates]));
}
