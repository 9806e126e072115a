import { en } from './locales/en';

export const CATALOGS = { en };

export type Language = keyof typeof CATALOGS;

export const DEFAULT_LANGUAGE: Language = 'en';

export function isSupportedLanguage(code: string | null): code is Language {
  return code !== null && code in CATALOGS;
}
