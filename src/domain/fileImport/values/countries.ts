import { once } from 'es-toolkit';
import { getAlpha3Codes } from 'i18n-iso-countries';
import { listCountries } from '../../countryNames';
import { LANGUAGES } from '../../languages';
import { buildNameIndex, toLookupKey } from '../lookupKey';

const INFORMAL_NAMES = {
  GB: 'England, Scotland, Wales, Northern Ireland',
  NL: 'Holland, Holanda',
  KR: 'Korea, 한국, 韓国',
  US: 'アメリカ, 米国, EE. UU., EUA, États-Unis, Stati Uniti',
};

const getCountryIndex = once(() => {
  const index = buildNameIndex<string>(INFORMAL_NAMES);
  // English is indexed last, so it wins when two languages share a name.
  for (const { code, names } of LANGUAGES.flatMap(listCountries).reverse()) {
    [code, ...names].forEach((name) => index.set(toLookupKey(name), code));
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
