import { deburr } from 'es-toolkit';

const ASCII_TEXT = /^[ -~]*$/;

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
