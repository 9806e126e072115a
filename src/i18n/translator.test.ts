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
