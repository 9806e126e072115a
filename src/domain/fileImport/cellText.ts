import { sanitizeText } from '../sanitizeText';

const MAX_ABBREVIATED_LENGTH = 60;

const PRINTABLE_ASCII = /^[ -~]*$/;
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;
const EMPTY_MARKER = /^(#?N\/A|n\/a|NULL|null|NaN|[-–—]+)$/;

/** Sanitizes and trims an imported value, and removes its zero-width and bidirectional marks. */
export function cleanText(text: string): string {
  return PRINTABLE_ASCII.test(text)
    ? text.trim()
    : sanitizeText(text)
        .replace(INVISIBLE_CHARACTERS, '')
        .replace(/[\t\u00a0\u202f]/g, ' ')
        .normalize('NFC')
        .trim();
}

/** Shortens a cell for display on one line. */
export function abbreviateText(text: string): string {
  const start = text.slice(0, MAX_ABBREVIATED_LENGTH).replaceAll('\n', ' ');
  return text.length > MAX_ABBREVIATED_LENGTH ? `${start}…` : start;
}

/** True for what other tools write in place of a missing value, such as `N/A`. */
export function isEmptyMarker(text: string): boolean {
  return EMPTY_MARKER.test(text);
}

function needsEscape(text: string): boolean {
  const content = text.replace(/^'+/, '');
  return FORMULA_START.test(content) || isEmptyMarker(content);
}

/** Adds the apostrophe that stops a spreadsheet from evaluating `text`. */
export function escapeCell(text: string): string {
  return needsEscape(text) ? `'${text}` : text;
}

/** Reverses `escapeCell`, and returns an empty string for a marker such as `N/A`. */
export function readCell(cell: string): string {
  const text = cleanText(cell);
  if (isEmptyMarker(text)) {
    return '';
  }
  return text.startsWith("'") && needsEscape(text) ? text.slice(1) : text;
}
