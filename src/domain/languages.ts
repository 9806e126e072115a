export const LANGUAGES = ['en', 'fr', 'de', 'it', 'es', 'nl', 'pt', 'zh', 'ko', 'ja'] as const;

export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

/** Each language in its own words, so a user finds theirs whatever the interface shows. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  es: 'Español',
  nl: 'Nederlands',
  pt: 'Português (Brasil)',
  zh: '简体中文',
  ko: '한국어',
  ja: '日本語',
};

export function isSupportedLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}
