import { createTranslator } from './translator';

const t = createTranslator('en');

test('selects the singular for a count of 1', () => {
  expect(t('contacts.searchPlaceholder', { count: 1 })).toBe('Search 1 contact');
});

test('groups the digits of a number', () => {
  expect(t('contacts.searchPlaceholder', { count: 10000 })).toBe('Search 10,000 contacts');
});

test('keeps replacement patterns in a value as text', () => {
  expect(t('contacts.deletion.title', { name: '$& %{name}' })).toBe('Delete $& %{name}?');
});

test.each([
  [0, '0 affaire'],
  [1, '1 affaire'],
  [2, '2 affaires'],
])('selects the French plural form for a count of %d', (count, expected) => {
  expect(createTranslator('fr')('deals.count', { count })).toBe(expected);
});

test('selects the German plural for a count of 0', () => {
  expect(createTranslator('de')('deals.count', { count: 0 })).toBe('0 Deals');
});

test.each([1, 2])('selects the only Japanese form for a count of %d', (count) => {
  expect(createTranslator('ja')('deals.count', { count })).toBe(`商談${count}件`);
});

test('falls back to "other" for a million, whose plural category is "many" in Italian', () => {
  expect(createTranslator('it')('deals.count', { count: 1_000_000 })).toBe('1.000.000 trattative');
});

test('groups digits by the region of the locale', () => {
  expect(createTranslator('en', 'en-IN')('deals.count', { count: 100_000 })).toBe('1,00,000 deals');
});
