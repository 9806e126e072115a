import { groupBy, sortBy } from 'es-toolkit';
import type { ConceptMatch } from '../concepts/findConcepts';
import { type CommandText, isProperNoun } from '../text/commandText';
import { getLength, isInsideLonger, type Span } from '../text/spans';
import { findKeyMatches } from './keyMatches';
import { findNameMatches, type NameMatch } from './nameMatches';
import type { RecordIndex } from './recordIndex';

/** How strongly a piece of text identifies a record. */
export const RANKS = { ordinaryWord: 0, fragment: 1, partialName: 2, fullName: 3 };

/** A piece of the text, with every name that it matches equally well. */
export interface Mention extends Span {
  matches: NameMatch[];
  rank: number;
}

/** Among matches of the same text, each test in turn discards those that fail it, unless all do. */
const PREFERENCES: ((match: NameMatch) => boolean)[] = [
  (match): boolean => match.typoCount === 0,
  (match): boolean => match.isComplete && (match.keyCount > 1 || match.name.contactId === null),
];

export function findMentions(
  text: CommandText,
  concepts: ConceptMatch[],
  index: RecordIndex,
): Mention[] {
  const keyMatches = findKeyMatches(text.normalized, concepts, index);
  const nameMatches = findNameMatches(text.normalized, keyMatches, index).filter(isPlausible);
  const groups = Object.values(groupBy(nameMatches, ({ start, end }) => `${start}-${end}`));
  const mentions = groups.map((group): Mention => {
    const matches = PREFERENCES.reduce(
      (remaining, isPreferred) =>
        remaining.some(isPreferred) ? remaining.filter(isPreferred) : remaining,
      group,
    );
    const { start = 0, end = 0 } = matches[0] ?? {};
    const rank = matches.reduce((highest, match) => Math.max(highest, getRank(text, match)), 0);
    return { start, end, matches, rank };
  });
  return sortBy(
    mentions.filter((mention) => !isInsideLonger(mention, mentions)),
    ['start'],
  );
}

function isPlausible(match: NameMatch): boolean {
  const { name, isWeak, isComplete, typoCount } = match;
  if (isWeak) {
    return isComplete || (name.kind === 'person' && getLength(match) > 2);
  }
  // Each word of a stage or a tag can be inflected.
  return typoCount <= 1 || name.contactId === null;
}

function getRank(text: CommandText, match: NameMatch): number {
  if (match.isWeak) {
    return match.name.kind === 'person' && isProperNoun(text, match)
      ? RANKS.fragment
      : RANKS.ordinaryWord;
  }
  if (match.typoCount === match.keyCount || getLength(match) === 1) {
    return RANKS.fragment;
  }
  if (match.isComplete) {
    return RANKS.fullName;
  }
  const isDistinctive =
    match.hasFirstKey || match.name.kind === 'person' || isProperNoun(text, match);
  return isDistinctive ? RANKS.partialName : RANKS.fragment;
}
