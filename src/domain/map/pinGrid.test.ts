import { fitRegion } from '../geo/region';
import { calculateCellSize, groupRecordsByCell } from './pinGrid';
import { isAtOnePosition } from './pins';

const CELL_FRACTION = 0.1;
const OFFICE = { lat: 52.5, lng: 13.5 };
const NEXT_DOOR = { lat: 52.50003, lng: 13.5 };
const NEXT_TOWN = { lat: 52.8, lng: 13.5 };

function groupInViewport(records, viewport) {
  return groupRecordsByCell(records, calculateCellSize(viewport, CELL_FRACTION)).map(
    (pin) => pin.records,
  );
}

test('a regional viewport groups neighbors and keeps towns apart', () => {
  const viewport = { ...OFFICE, latDelta: 1, lngDelta: 1 };

  expect(groupInViewport([OFFICE, NEXT_TOWN, NEXT_DOOR], viewport)).toEqual([
    [OFFICE, NEXT_DOOR],
    [NEXT_TOWN],
  ]);
});

test('zooming to a group separates positions 3 meters apart', () => {
  const records = [OFFICE, NEXT_DOOR];

  expect(groupInViewport(records, fitRegion(records))).toEqual([[OFFICE], [NEXT_DOOR]]);
});

test('records at one position share a pin at the closest zoom', () => {
  const records = [OFFICE, { ...OFFICE }];

  expect(groupInViewport(records, fitRegion(records))).toEqual([records]);
});

test('neighbors are not at one position', () => {
  expect(isAtOnePosition([OFFICE, OFFICE, NEXT_DOOR])).toBe(false);
});
