/** A range of the normalized text. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export interface TextSpan extends Span {
  text: string;
}

/** Replaces recognized text, so that later steps neither match it nor join its neighbors. */
export const MASK = '|';

export function getLength({ start, end }: Span): number {
  return end - start;
}

export function containsSpan(outer: Span, inner: Span): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

/** The number of characters between two spans, negative when they overlap. */
export function getGap(first: Span, second: Span): number {
  return Math.max(first.start, second.start) - Math.min(first.end, second.end);
}

export function overlapsAny(span: Span, others: Span[]): boolean {
  return others.some((other) => getGap(span, other) < 0);
}

export function isInsideLonger(span: Span, others: Span[]): boolean {
  return others.some((other) => containsSpan(other, span) && getLength(other) > getLength(span));
}

export function findSpans(text: string, globalPattern: RegExp): TextSpan[] {
  return Array.from(text.matchAll(globalPattern), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
    text: match[0],
  }));
}

export function maskSpans(text: string, spans: Span[]): string {
  return spans.reduce(
    (masked, span) =>
      masked.slice(0, span.start) + MASK.repeat(getLength(span)) + masked.slice(span.end),
    text,
  );
}
