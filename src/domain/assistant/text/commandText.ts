import { normalizeText } from '@/domain/text';
import type { Span } from './spans';

const SENTENCE_START = /^[¿¡]?$|[!?] [¿¡]?$/;

/** Matching runs on `normalized`. Values that get stored are cut from `original`. */
export interface CommandText {
  original: string;
  normalized: string;
  /** The index in `original` of each index in `normalized`, which is longer where ß became ss. */
  offsets: number[];
}

export function createCommandText(input: string): CommandText {
  const original = input.normalize('NFKC').replace(/\s+/g, ' ').trim();
  const parts = original.split('').map(normalizeText);
  const offsets = parts.flatMap((part, index) => Array<number>(part.length).fill(index));
  return { original, normalized: parts.join(''), offsets: [...offsets, original.length] };
}

export function getOriginalText({ original, offsets }: CommandText, { start, end }: Span): string {
  return original.slice(offsets[start], offsets[end]);
}

export function isCapitalized(text: CommandText, span: Span): boolean {
  return /^\p{Lu}/u.test(getOriginalText(text, span));
}

/** A capital letter suggests a name only after the first word. */
export function isProperNoun(text: CommandText, span: Span): boolean {
  return isCapitalized(text, span) && !SENTENCE_START.test(text.normalized.slice(0, span.start));
}
