import { containsPoint, containsRegion, fitRegion } from './region';

test('a fitted region contains every point', () => {
  const points = [
    { lat: 52.5, lng: 13.4 },
    { lat: 48.1, lng: 11.6 },
  ];

  expect(points.every((point) => containsPoint(fitRegion(points), point))).toBe(true);
});

test('a region fitted to one point has the minimum size', () => {
  expect(fitRegion([{ lat: 1, lng: 2 }], 0.05)).toEqual({
    lat: 1,
    lng: 2,
    latDelta: 0.05,
    lngDelta: 0.05,
  });
});

test('a region contains a point across the antimeridian', () => {
  const region = { lat: -17, lng: 179.5, latDelta: 2, lngDelta: 4 };

  expect(containsPoint(region, { lat: -17, lng: -179.5 })).toBe(true);
});

test('a region does not contain one that crosses its edge', () => {
  const outer = { lat: 0, lng: 0, latDelta: 4, lngDelta: 4 };

  expect(containsRegion(outer, { lat: 0, lng: 1.8, latDelta: 1, lngDelta: 1 })).toBe(false);
});
