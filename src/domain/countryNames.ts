import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import it from 'i18n-iso-countries/langs/it.json';
import ja from 'i18n-iso-countries/langs/ja.json';
import ko from 'i18n-iso-countries/langs/ko.json';
import nl from 'i18n-iso-countries/langs/nl.json';
import pt from 'i18n-iso-countries/langs/pt.json';
import zh from 'i18n-iso-countries/langs/zh.json';
import type { Language } from './languages';

const COUNTRY_DATA = { de, en, es, fr, it, ja, ko, nl, pt, zh };

export interface Country {
  /** ISO 3166-1 alpha-2. */
  code: string;
  /** The official name, followed by its aliases. */
  names: string[];
}

export function listCountries(language: Language): Country[] {
  return Object.entries(COUNTRY_DATA[language].countries).map(([code, names]) => ({
    code,
    names: [names].flat(),
  }));
}

export function getCountryNames(language: Language): Record<string, string> {
  return Object.fromEntries(
    listCountries(language).map(({ code, names }) => [code, names[0] ?? code]),
  );
}
