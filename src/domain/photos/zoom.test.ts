import { clampZoomOffset, clampZoomScale, MAX_ZOOM_SCALE } from './zoom';

it('keeps the scale between 1 and the maximum', () => {
  expect([0.5, 2, 100].map(clampZoomScale)).toEqual([1, 2, MAX_ZOOM_SCALE]);
});

it('stops a pan at the edges of the scaled view', () => {
  expect([-500, 50, 500].map((offset) => clampZoomOffset(offset, 400, 2))).toEqual([-200, 50, 200]);
});
