import { deburr } from 'es-toolkit';

const ASCII_TEXT = /^[ -~]*$/;
const LONE_SURROGATE = /[\ud800-\udfff]/gu;

/** Folds case, accents and character width, for searching, sorting and matching. */
export function normalizeText(text: string): string {
  if (ASCII_TEXT.test(text)) {
    return text.toLowerCase();
  }
  // deburr decomposes Hangul syllables and voiced kana; NFC composes them again.
  return deburr(text.normalize('NFKC').toLowerCase()).normalize('NFC').replace(/[‘’]/g, "'");
}

export function joinNonEmpty(parts: (string | null | undefined)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}

export function trimToNull(text: string): string | null {
  return text.trim() || null;
}

/** Never leaves half of a surrogate pair, which the server rejects. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(LONE_SURROGATE, '');
}
