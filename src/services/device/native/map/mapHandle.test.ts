import { createMapHandle } from './mapHandle';

const REGION = { lat: 52, lng: 13, latDelta: 1, lngDelta: 2 };

jest.useFakeTimers();

function createTestHandle() {
  const map = { animateToRegion: jest.fn(), animateCamera: jest.fn() };
  return { map, handle: createMapHandle(map) };
}

test('a camera command waits for the render that requested it', () => {
  const { map, handle } = createTestHandle();

  handle.showRegion(REGION);
  expect(map.animateToRegion).not.toHaveBeenCalled();
  jest.runAllTimers();

  expect(map.animateToRegion).toHaveBeenCalledTimes(1);
});

test('centering during a zoom keeps the target zoom', () => {
  const { map, handle } = createTestHandle();
  handle.showRegion(REGION);
  jest.advanceTimersByTime(200);

  handle.setCenter({ lat: 53, lng: 14 });
  jest.runAllTimers();

  expect(map.animateToRegion).toHaveBeenLastCalledWith(
    { latitude: 53, longitude: 14, latitudeDelta: 1, longitudeDelta: 2 },
    expect.any(Number),
  );
});

test('centering after a zoom has ended moves only the center', () => {
  const { map, handle } = createTestHandle();
  handle.showRegion(REGION);
  jest.runAllTimers();

  handle.setCenter({ lat: 53, lng: 14 });
  jest.runAllTimers();

  expect(map.animateCamera).toHaveBeenCalledWith(
    { center: { latitude: 53, longitude: 14 } },
    expect.anything(),
  );
});
