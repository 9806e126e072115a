import { createFormatters } from './formatters';
import { createTranslator } from './translator';

const formatters = createFormatters('en-US', 'mi', createTranslator('en'));

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 12, 23, 30) }));
afterEach(() => jest.useRealTimers());

test.each([
  [48000, '€48,000'],
  [1234.5, '€1,234.50'],
])('formats the amount %d as %s', (amount, expected) => {
  expect(formatters.formatMoney(amount, 'EUR')).toBe(expected);
});

test.each([
  ['2027-01-13', 'Tomorrow'],
  ['2027-03-01', 'Mar 1'],
  ['2026-12-18', 'Dec 18, 2026'],
])('formats the date %s as %s', (date, expected) => {
  expect(formatters.formatRelativeDate(date)).toBe(expected);
});

test.each([
  [3180, '53 min'],
  [7190, '2 h'],
  [9000, '2 h 30 min'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(formatters.formatDuration(seconds)).toBe(expected);
});

test('converts meters to the selected unit', () => {
  expect(formatters.formatDistance(4000)).toBe('2.5 mi');
});

describe('in other locales', () => {
  const german = createFormatters('de-DE', 'km', createTranslator('de'));
  const japanese = createFormatters('ja-JP', 'km', createTranslator('ja'));

  test('puts the currency symbol after a German amount', () => {
    expect(german.formatMoney(1234.5, 'EUR')).toBe('1.234,50\u00a0€');
  });

  test('puts a space before the German percent sign', () => {
    expect(german.formatPercent(75)).toBe('75\u00a0%');
  });

  test('uses a decimal comma in a German distance', () => {
    expect(german.formatDistance(2500)).toBe('2,5 km');
  });

  test('combines a German relative date with a 24-hour time', () => {
    expect(german.formatDateTime(new Date(2027, 0, 11, 14, 30))).toBe('Gestern, 14:30');
  });

  test('puts the year first in a Japanese date', () => {
    expect(japanese.formatDate('2026-12-18')).toBe('2026年12月18日');
  });

  test('uses Japanese units in a duration', () => {
    expect(japanese.formatDuration(9000)).toBe('2時間30分');
  });

  test('joins a Japanese list with the ideographic comma', () => {
    expect(japanese.formatList(['東京', '横浜'])).toBe('東京、横浜');
  });
});
