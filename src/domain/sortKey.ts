import type { Language } from './languages';
import { normalizeText } from './text';

const HAN_RUN = /[\u3400-\u9fff]+/g;
const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = -0x60;

/** Rewrites the letters whose order in a language differs from their code point order. */
const TAILORINGS: Partial<Record<Language, (text: string) => string>> = {
  // "~" follows "z", which makes ñ a letter of its own after n.
  es: (text) => text.replace(/ñ/gi, 'n~'),
  zh: (text) => text.replace(HAN_RUN, convertToPinyin),
  ja: (text) =>
    text.replace(KATAKANA, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA_OFFSET),
    ),
};

function convertToPinyin(hanText: string): string {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- its dictionary would slow every launch
  const { pinyin }: typeof import('pinyin-pro') = require('pinyin-pro');
  return pinyin(hanText, { toneType: 'num', surname: 'head' });
}

/** Returns a key that SQLite, which compares bytes, sorts in the order of `language`. */
export function buildSortKey(text: string, language: Language): string {
  return normalizeText(TAILORINGS[language]?.(text.normalize('NFKC')) ?? text);
}
