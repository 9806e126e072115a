import { escapeRegExp, memoize } from 'es-toolkit';
import { normalizeText } from '@/domain/text';
import { NUMERAL_PATTERN } from '../text/numerals';
import type { Concept, Vocabulary } from '../vocabulary/vocabulary';

interface CompiledConcept {
  concept: Concept;
  terms: string[];
  /** Captures the number of a term that has one. */
  pattern: RegExp;
}

interface CompiledVocabulary {
  concepts: CompiledConcept[];
  numbersByWord: Map<string, number>;
}

export const compileVocabulary = memoize((vocabulary: Vocabulary): CompiledVocabulary => {
  const pairs = normalizeText(vocabulary.numberWords).matchAll(/(\S+)=(\d+)/g);
  const numbersByWord = new Map(Array.from(pairs, ([, word = '', value]) => [word, Number(value)]));
  const numberPattern = `(${[NUMERAL_PATTERN, ...numbersByWord.keys()].join('|')})`;
  const concepts = Object.entries(vocabulary.terms).map(([concept, termList]) => {
    const terms = normalizeText(termList)
      .trim()
      .split(/\s*,\s*/);
    const alternatives = [...terms]
      .sort((first, second) => second.length - first.length)
      .map((term) => compileTerm(term, numberPattern));
    return { concept: concept as Concept, terms, pattern: matchWholeWords(alternatives) };
  });
  return { concepts, numbersByWord };
});

function compileTerm(term: string, numberPattern: string): string {
  const patternsBySymbol: Record<string, string> = {
    '*': '[a-z]*',
    ' ': '[ -]?',
    "'": "['’ ]?",
    '#': numberPattern,
    '^': '(?<=^|[,.:;!、。] ?)',
    $: String.raw`(?![\u3041-\ud7af])`,
  };
  return Array.from(term, (symbol) => patternsBySymbol[symbol] ?? escapeRegExp(symbol)).join('');
}

/** Unlike `\b`, this boundary also holds between two CJK characters. */
function matchWholeWords(alternatives: string[]): RegExp {
  const boundary = '(?:(?<![a-z0-9])|(?![a-z0-9]))';
  return new RegExp(`${boundary}(?:${alternatives.join('|')})${boundary}`, 'g');
}
