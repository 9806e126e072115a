import { abbreviateNumber, createScale } from './chartNumbers';

test.each([
  [0, 0, null],
  [949.5, 950, null],
  [48_240, 48.2, 'thousands'],
  [218_400, 218, 'thousands'],
  [999_999, 1, 'millions'],
  [2_500_000_000, 2.5, 'billions'],
])('abbreviates %d as %d %s', (input, value, unit) => {
  expect(abbreviateNumber(input)).toEqual({ value, unit });
});

test('a scale is relative to the largest value', () => {
  expect(createScale([10, 40])(10)).toBe(0.25);
});

test('a scale of only zeros returns 0', () => {
  expect(createScale([0, 0])(0)).toBe(0);
});
