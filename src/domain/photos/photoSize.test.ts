import { calculatePhotoSize } from './photoSize';

it.each([
  [4032, 3024, 2048, 1536],
  [3024, 4032, 1536, 2048],
  [800, 600, 800, 600],
  [20_000, 2, 2048, 1],
])('scales %i by %i pixels to %i by %i', (width, height, expectedWidth, expectedHeight) => {
  expect(calculatePhotoSize({ width, height })).toEqual({
    width: expectedWidth,
    height: expectedHeight,
  });
});
