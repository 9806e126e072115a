import { abbreviateNumber, createScale } from './chartNumbers';

test.each([
  [0, 0, null],
  [949.5, 950, null],
  [48_240, 48.2, 'firstPower'],
  [218_400, 218, 'firstPower'],
  [999_999, 1, 'secondPower'],
  [2_500_000_000, 2.5, 'thirdPower'],
])('abbreviates %d as %d %s', (input, value, unit) => {
  expect(abbreviateNumber(input, 'en')).toEqual({ value, unit });
});

test.each([
  [9500, 9500, null],
  [48_240, 4.82, 'firstPower'],
  [250_000_000, 2.5, 'secondPower'],
])('abbreviates %d in Japanese as %d %s', (input, value, unit) => {
  expect(abbreviateNumber(input, 'ja')).toEqual({ value, unit });
});

test('a scale is relative to the largest value', () => {
  expect(createScale([10, 40])(10)).toBe(0.25);
});

test('a scale of only zeros returns 0', () => {
  expect(createScale([0, 0])(0)).toBe(0);
});
