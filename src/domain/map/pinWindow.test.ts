import { scaleRegion } from '../geo/region';
import { updatePinWindow } from './pinWindow';

const viewport = { lat: 52, lng: 13, latDelta: 1, lngDelta: 1 };
const pinWindow = updatePinWindow(null, viewport);

test('a short pan keeps the window', () => {
  expect(updatePinWindow(pinWindow, { ...viewport, lng: 13.5 })).toBe(pinWindow);
});

test('a pan to the edge centers the window on the viewport', () => {
  expect(updatePinWindow(pinWindow, { ...viewport, lng: 15 }).lng).toBe(15);
});

test('zooming far in shrinks the window', () => {
  expect(updatePinWindow(pinWindow, scaleRegion(viewport, 0.25)).lngDelta).toBe(1.25);
});
