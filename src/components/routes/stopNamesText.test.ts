import { createFormatters } from '@/i18n/formatters';
import { createTranslator } from '@/i18n/translator';
import { summarizeStopNames } from './stopNamesText';

const t = createTranslator('en');
const i18n = { t, ...createFormatters('en-US', 'km', t) };

test('lists every name up to maxCount', () => {
  expect(summarizeStopNames(['Acme', 'Vogel'], 2, i18n)).toBe('Acme, Vogel');
});

test('counts the names beyond maxCount', () => {
  expect(summarizeStopNames(['Acme', 'Vogel', 'Spree'], 2, i18n)).toBe('Acme, Vogel +1');
});
