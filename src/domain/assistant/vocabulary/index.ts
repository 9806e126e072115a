import type { Language } from '@/domain/languages';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { ja } from './ja';
import { ko } from './ko';
import { nl } from './nl';
import { pt } from './pt';
import type { Vocabulary } from './vocabulary';
import { zh } from './zh';

export const VOCABULARIES: Record<Language, Vocabulary> = {
  en,
  fr,
  de,
  it,
  es,
  nl,
  pt,
  zh,
  ko,
  ja,
};
