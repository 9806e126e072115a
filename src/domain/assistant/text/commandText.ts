import { sanitizeText } from '@/domain/sanitizeText';
import { normalizeText } from '@/domain/text';
import type { Span } from './spans';

const SENTENCE_START = /^[¿¡]?$|[!?] [¿¡]?$/;
/** A code point with its combining marks, which include the half-width voicing marks of kana. */
const CHARACTER = /.[\p{M}\uff9e\uff9f]*/gu;

/** Matching runs on `normalized`. Values that get stored are cut from `original`. */
export interface CommandText {
  original: string;
  normalized: string;
  /** The index in `original` of each index in `normalized`, which is longer where ß became ss. */
  offsets: number[];
}

export function createCommandText(input: string): CommandText {
  const original = sanitizeText(input).normalize('NFC').replace(/\s+/g, ' ').trim();
  const parts = Array.from(original.matchAll(CHARACTER), (match) => ({
    text: normalizeText(match[0]),
    offset: match.index,
  }));
  const offsets = parts.flatMap(({ text, offset }) => Array<number>(text.length).fill(offset));
  const normalized = parts.map(({ text }) => text).join('');
  return { original, normalized, offsets: [...offsets, original.length] };
}

export function getOriginalText({ original, offsets }: CommandText, { start, end }: Span): string {
  return original.slice(offsets[start], offsets[end]);
}

export function getNormalizedText({ normalized }: CommandText, { start, end }: Span): string {
  return normalized.slice(start, end);
}

export function isCapitalized(text: CommandText, span: Span): boolean {
  return /^\p{Lu}/u.test(getOriginalText(text, span));
}

/** A capital letter suggests a name only after the first word. */
export function isProperNoun(text: CommandText, span: Span): boolean {
  return isCapitalized(text, span) && !SENTENCE_START.test(text.normalized.slice(0, span.start));
}
