import fc from 'fast-check';
import { MAX_DEAL_VALUE } from '@/domain/deals/deal';
import { fromCents, toCents } from './cents';
import { formatAmountInput, getDecimalSeparator, parseAmount } from './parseAmount';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const LOCALES = ['en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'es-ES', 'pt-BR', 'ja-JP'];
const amounts = fc.integer({ min: 0, max: toCents(MAX_DEAL_VALUE) }).map(fromCents);

test('reads 1.234,56 typed in German as 1234.56', () => {
  expect(parseAmount('1.234,56', getDecimalSeparator('de-DE'))).toBe(1234.56);
});

test.each([
  ['1,234', '.', 1234],
  ['1.234', ',', 1234],
  ['1 234,5', ',', 1234.5],
  ['12,5', '.', 12.5],
  ['1.234,56', '.', 1234.56],
  ['.5', '.', 0.5],
  ['12.', '.', 12],
  [' 0 ', '.', 0],
  ['１２，０００', '.', 12_000],
] as const)('reads "%s" with decimal separator "%s" as %d', (text, separator, expected) => {
  expect(parseAmount(text, separator)).toBe(expected);
});

test.each(['', '.', '-5', '1e3', '12k', '1.234', '0,125', '1,2,3', '1,234,56', '1.2.3', '1\n2'])(
  'rejects %j with a decimal point',
  (text) => {
    expect(parseAmount(text, '.')).toBeNull();
  },
);

test.each(LOCALES)('reads any amount as %s formats it', (locale) => {
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const separator = getDecimalSeparator(locale);
  fc.assert(
    fc.property(amounts, (amount) => {
      expect(parseAmount(numberFormat.format(amount), separator)).toBe(amount);
    }),
  );
});

test.each(['.', ','] as const)('keeps any amount through a text field with "%s"', (separator) => {
  fc.assert(
    fc.property(amounts, (amount) => {
      expect(parseAmount(formatAmountInput(amount, separator), separator)).toBe(amount);
    }),
  );
});
