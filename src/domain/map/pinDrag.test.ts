import { isStationaryDrag } from './pinDrag';

const viewport = { lat: 0, lng: 0, latDelta: 1, lngDelta: 1 };
const width = 1000;
const start = { lat: 0, lng: 0 };

test('a drift of 5 points is stationary', () => {
  expect(isStationaryDrag({ start, end: { lat: 0.005, lng: 0 } }, viewport, width)).toBe(true);
});

test('a move of 20 points is not stationary', () => {
  expect(isStationaryDrag({ start, end: { lat: 0, lng: 0.02 } }, viewport, width)).toBe(false);
});
