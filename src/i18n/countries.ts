import { getNames, registerLocale } from 'i18n-iso-countries';
import englishNames from 'i18n-iso-countries/langs/en.json';
import type { Language } from './languages';

registerLocale(englishNames);

/** Country names in `language`, by ISO 3166-1 alpha-2 code. */
export function getCountryNames(language: Language): Record<string, string> {
  return getNames(language);
}
