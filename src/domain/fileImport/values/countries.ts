import { once } from 'es-toolkit';
import { getAlpha3Codes } from 'i18n-iso-countries';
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
import { buildNameIndex, toLookupKey } from '../lookupKey';

const INFORMAL_NAMES = {
  GB: 'England, Scotland, Wales, Northern Ireland',
  NL: 'Holland, Holanda',
  KR: 'Korea, 한국, 韓国',
  US: 'アメリカ, 米国, EE. UU., EUA, États-Unis, Stati Uniti',
};

const getCountryIndex = once(() => {
  const index = buildNameIndex<string>(INFORMAL_NAMES);
  for (const { countries } of [de, es, fr, it, ja, ko, nl, pt, zh, en]) {
    for (const [code, names] of Object.entries(countries)) {
      [code, names].flat().forEach((name) => index.set(toLookupKey(name), code));
    }
  }
  for (const [alpha3Code, code] of Object.entries(getAlpha3Codes())) {
    index.set(toLookupKey(alpha3Code), code);
  }
  return index;
});

/** Accepts an ISO 3166-1 code, or a name in any of the app's languages. */
export function findCountryCode(text: string): string | null {
  return getCountryIndex().get(toLookupKey(text)) ?? null;
}
