import { truncateText } from '@/domain/text';
import { type Analysis, listConcepts, type TextAnalysis } from '../analysis';
import {
  type CommandText,
  getNormalizedText,
  getOriginalText,
  isProperNoun,
} from '../text/commandText';
import { findSpans, getLength, MASK, maskSpans, type Span } from '../text/spans';
import { isCjk, splitWords } from '../text/words';

const QUOTATION = /(?<=["“„«「『])[^"“”»」』]+(?=["“”»」』])|(?<=(?:^| )')[^']+(?='(?![a-z]))/g;
const SEGMENT = new RegExp(`(?:(?! [-–—] )[^${MASK},;:、。!?()])+`, 'g');
const EDGE_PUNCTUATION = /[\s,;:.、。!?"'“”„«»「」『』#=>→/–—-]/;

export function findQuotation(text: CommandText): Span | undefined {
  return findSpans(text.normalized, QUOTATION)[0];
}

/** Splits the text around `recognizedSpans` and punctuation, and returns the parts with content. */
export function listSegments(analysis: TextAnalysis, recognizedSpans: Span[]): Span[] {
  return findSpans(maskSpans(analysis.text.normalized, recognizedSpans), SEGMENT)
    .map((segment) => trimSpan(analysis, segment))
    .filter((segment) => hasContent(analysis, segment));
}

/** Removes punctuation and function words from both ends, but not the "De" of "De Vries". */
export function trimSpan(analysis: TextAnalysis, { start, end }: Span): Span {
  const { text } = analysis;
  const words = listFunctionWords(analysis).filter(
    // A one-character CJK filler is as likely to be a syllable of a name.
    (word) =>
      word.concept === 'connector' || getLength(word) > 1 || !isCjk(getNormalizedText(text, word)),
  );
  const isPunctuation = (index: number): boolean =>
    EDGE_PUNCTUATION.test(text.normalized.charAt(index));
  const nextStart = isPunctuation(start)
    ? start + 1
    : words.find((word) => word.start <= start && start < word.end)?.end;
  const nextEnd = isPunctuation(end - 1)
    ? end - 1
    : words.find((word) => word.start < end && end <= word.end)?.start;
  if (start >= end || (nextStart === undefined && nextEnd === undefined)) {
    return { start, end: Math.max(start, end) };
  }
  return trimSpan(analysis, { start: nextStart ?? start, end: nextEnd ?? end });
}

/** Returns the text of `span` as it was typed, or null without one. */
export function readSpan(
  { text }: TextAnalysis,
  span: Span | undefined,
  maxLength: number,
): string | null {
  return (span && truncateText(getOriginalText(text, span).trim(), maxLength)) || null;
}

function listFunctionWords(analysis: TextAnalysis): Analysis['concepts'] {
  return listConcepts(
    analysis,
    'connector',
    'filler',
    'polite',
    'past',
    'questionMark',
    'honorific',
  ).filter((word) => word.concept === 'honorific' || !isProperNoun(analysis.text, word));
}

function hasContent(analysis: TextAnalysis, { start, end }: Span): boolean {
  const content = maskSpans(analysis.text.normalized, listFunctionWords(analysis));
  return splitWords(content.slice(start, end)).length > 0;
}
