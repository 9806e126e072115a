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
