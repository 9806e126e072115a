import { sortBy, sumBy, uniqBy } from 'es-toolkit';
import type { Language } from '@/domain/languages';
import { parseNumeral } from '../text/numerals';
import { getLength, isInsideLonger, overlapsAny, type Span, type TextSpan } from '../text/spans';
import { isCjk, isOneEditApart } from '../text/words';
import { VOCABULARIES } from '../vocabulary';
import type { Concept, Vocabulary } from '../vocabulary/vocabulary';
import { compileVocabulary } from './compileVocabulary';

export interface ConceptMatch extends Span {
  concept: Concept;
  /** The number in a term with `#`, otherwise 1. */
  count: number;
}

/** The concepts whose English terms and symbols salespeople use in every language. */
const LOANWORDS: Concept[] = [
  'deal',
  'tag',
  'followUp',
  'call',
  'meeting',
  'email',
  'won',
  'lost',
  'lead',
  'qualified',
  'proposal',
  'negotiation',
  'closing',
  'companyType',
  'industry',
  'thousand',
  'million',
  'questionMark',
];

/** Excludes the outcomes, because "list" and "cost" are no misspellings of "lost". */
const CORRECTABLE: Concept[] = [
  'unsupported',
  'followUp',
  'route',
  'meeting',
  'visit',
  'call',
  'email',
  'contact',
  'deal',
  'tag',
  'move',
  'create',
  'filter',
  'show',
  'tomorrow',
  'yesterday',
  'today',
];

const MIN_CORRECTABLE_LENGTH = 4;
/** A shorter stem is one edit away from too many unrelated words. */
const LONG_STEM = /^\*?([a-z]{5,})\*?$/;

/** Returns English when it covers more of `text` than the vocabulary of `language` does. */
export function selectVocabulary(text: string, language: Language): Vocabulary {
  const measureCoverage = (vocabulary: Vocabulary): number =>
    sumBy(
      uniqBy(matchTerms(text, vocabulary), ({ start }) => start),
      getLength,
    );
  const { en, [language]: localVocabulary } = VOCABULARIES;
  // A CJK character carries about as much as three letters.
  const localWeight = isCjk(localVocabulary.terms.today) ? 3 : 1;
  return measureCoverage(en) > measureCoverage(localVocabulary) * localWeight
    ? en
    : localVocabulary;
}

export function findConcepts(text: string, vocabulary: Vocabulary): ConceptMatch[] {
  const matches = matchTerms(text, vocabulary);
  const loanwords = matchTerms(text, VOCABULARIES.en).filter(
    (match) => LOANWORDS.includes(match.concept) && !overlapsAny(match, matches),
  );
  return sortBy([...matches, ...loanwords], ['start']);
}

/** Reads an unrecognized `word` as a term with one typo. */
export function findMisspelledConcept(word: TextSpan, vocabulary: Vocabulary): ConceptMatch | null {
  const isMisspellingOf = (term: string): boolean =>
    term[0] === word.text[0] &&
    /^[a-z]+$/.test(term) &&
    Math.min(term.length, word.text.length) >= MIN_CORRECTABLE_LENGTH &&
    isOneEditApart(word.text, term);
  const match = compileVocabulary(vocabulary).concepts.find(
    ({ concept, terms }) =>
      CORRECTABLE.includes(concept) &&
      terms.some((term) => isMisspellingOf(term.replace(LONG_STEM, '$1'))),
  );
  return match ? { ...word, concept: match.concept, count: 1 } : null;
}

function matchTerms(text: string, vocabulary: Vocabulary): ConceptMatch[] {
  const { concepts, numbersByWord } = compileVocabulary(vocabulary);
  const matches = concepts.flatMap(({ concept, pattern }) =>
    Array.from(text.matchAll(pattern), (match) => {
      const numeral = match.slice(1).find(Boolean) ?? '1';
      const count = numbersByWord.get(numeral) ?? parseNumeral(numeral);
      return { concept, count, start: match.index, end: match.index + match[0].length };
    }),
  );
  // "My contacts" still contains the word "contacts".
  const phrases = matches.filter(({ concept }) => concept !== 'mine');
  return matches.filter((match) => !isInsideLonger(match, phrases));
}
