import { distance } from 'fastest-levenshtein';
import { findSpans, type TextSpan } from './spans';

const CJK_RANGES = String.raw`\u3005\u3041-\u30fa\u30fc\u3400-\u9fff\uac00-\ud7af`;
const CJK_CHARACTER = new RegExp(`[${CJK_RANGES}]`);
const WORD = new RegExp(String.raw`[${CJK_RANGES}]+|(?:(?![${CJK_RANGES}])[\p{L}\p{N}])+`, 'gu');

/** True for Han, kana and Hangul, in which spaces do not delimit words. */
export function isCjk(text: string): boolean {
  return CJK_CHARACTER.test(text);
}

/** A run of CJK characters counts as one word. */
export function splitWords(text: string): TextSpan[] {
  return findSpans(text, WORD);
}

/** True when one insertion, deletion, substitution or transposition turns `word` into `target`. */
export function isOneEditApart(word: string, target: string): boolean {
  const sharesAnEnd = word[0] === target[0] || word.at(-1) === target.at(-1);
  if (!sharesAnEnd || Math.abs(word.length - target.length) > 1) {
    return false;
  }
  const editCount = distance(word, target);
  return editCount === 1 || (editCount === 2 && isTransposition(word, target));
}

function isTransposition(word: string, target: string): boolean {
  const index = word.split('').findIndex((character, offset) => character !== target[offset]);
  const swappedPair = word.charAt(index + 1) + word.charAt(index);
  return word.slice(0, index) + swappedPair + word.slice(index + 2) === target;
}
