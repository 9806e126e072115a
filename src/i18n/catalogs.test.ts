import { flattenObject, mapValues } from 'es-toolkit';
import { CATALOGS } from './catalogs';

const LANGUAGES_WITHOUT_SINGULAR = ['zh', 'ko', 'ja'];

function listPlaceholdersByKey(catalog) {
  return mapValues(flattenObject(catalog), (message) => (message.match(/%\{\w+\}/g) ?? []).sort());
}

test.each(Object.keys(CATALOGS))('%s has every key and placeholder of English', (language) => {
  const expectedEntries = Object.entries(listPlaceholdersByKey(CATALOGS.en)).filter(
    ([key]) => !(key.endsWith('.one') && LANGUAGES_WITHOUT_SINGULAR.includes(language)),
  );

  expect(listPlaceholdersByKey(CATALOGS[language])).toEqual(Object.fromEntries(expectedEntries));
});
