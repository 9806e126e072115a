import { range } from 'es-toolkit';
import type { ConceptMatch } from '../concepts/findConcepts';
import { containsSpan, overlapsAny, type Span, type TextSpan } from '../text/spans';
import { isCjk, isOneEditApart, splitWords } from '../text/words';
import type { RecordIndex } from './recordIndex';

/** An occurrence of one part of a name. */
export interface KeyMatch extends Span {
  key: string;
  isMisspelled: boolean;
  /** An ordinary word, a number or a very short word, which alone does not identify a record. */
  isWeak: boolean;
}

const MAX_CJK_KEY_LENGTH = 8;
const MIN_MISSPELLED_LENGTH = 3;

/** Returns the matches in text order. */
export function findKeyMatches(
  text: string,
  concepts: ConceptMatch[],
  index: RecordIndex,
): KeyMatch[] {
  const isTerm = (span: Span): boolean => concepts.some((concept) => containsSpan(concept, span));
  const connectors = concepts.filter(({ concept }) => concept === 'connector');
  return splitWords(text)
    .flatMap((word) => (isCjk(word.text) ? matchSubstrings(word, index) : matchWord(word, index)))
    .filter((match) => !(match.isMisspelled && overlapsAny(match, connectors)))
    .map((match) => ({ ...match, isWeak: match.isWeak || isTerm(match) }));
}

function matchSubstrings(word: TextSpan, index: RecordIndex): KeyMatch[] {
  return range(word.text.length).flatMap((offset) => {
    const start = word.start + offset;
    return range(1, Math.min(MAX_CJK_KEY_LENGTH, word.end - start) + 1)
      .map((length) => word.text.slice(offset, offset + length))
      .filter((key) => index.namesByKey.has(key))
      .map((key) => ({ key, start, end: start + key.length, isMisspelled: false, isWeak: false }));
  });
}

function matchWord({ text, start, end }: TextSpan, index: RecordIndex): KeyMatch[] {
  const isNumber = /^\d+$/.test(text);
  // A final s is a plural or a possessive, and no typo.
  const exactKey = index.namesByKey.has(text) ? text : text.replace(/s$/, '');
  const similarKeys =
    isNumber || text.length < MIN_MISSPELLED_LENGTH
      ? []
      : range(text.length - 1, text.length + 2).flatMap((length) =>
          (index.keysByLength.get(length) ?? []).filter(
            (key) => key !== exactKey && isOneEditApart(text, key),
          ),
        );
  return [
    { key: exactKey, start, end, isMisspelled: false, isWeak: isNumber || text.length === 1 },
    ...[...similarKeys, ...listLabelStems(text, index)].map((key) => {
      const isWeak = Math.min(key.length, text.length) <= MIN_MISSPELLED_LENGTH;
      return { key, start, end, isMisspelled: true, isWeak };
    }),
  ];
}

/** Finds the tag "Retail" in "retailers". People's names are not inflected this way. */
function listLabelStems(word: string, index: RecordIndex): string[] {
  return [word.slice(0, -2), word.slice(0, -3)].filter((stem) =>
    index.namesByKey.get(stem)?.some(({ contactId }) => contactId === null),
  );
}
