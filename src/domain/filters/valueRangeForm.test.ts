import { createTranslator } from '@/i18n/translator';
import { parseValueRange, validateValueRange } from './valueRangeForm';

const t = createTranslator('en', 'en-US');
const buildInput = (min: string, max: string) => ({ currency: 'EUR', min, max });

test('parses bounds with the separators of the locale', () => {
  expect(parseValueRange(buildInput('1.250,50', ''), ',')).toEqual({
    currency: 'EUR',
    min: 1250.5,
    max: null,
  });
});

test('two empty bounds are no range', () => {
  expect(parseValueRange(buildInput('', ' '), '.')).toBeNull();
});

test('rejects a bound that is not an amount', () => {
  expect(validateValueRange(t, buildInput('-5', ''), '.')).toEqual({
    min: 'Enter an amount like 1250.50.',
  });
});

test('rejects a maximum below the minimum', () => {
  expect(validateValueRange(t, buildInput('10', '0'), '.')).toEqual({
    max: 'The maximum is below the minimum.',
  });
});

test('accepts equal bounds', () => {
  expect(validateValueRange(t, buildInput('10', '10'), '.')).toEqual({});
});
