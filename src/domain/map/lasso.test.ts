import { range } from 'es-toolkit';
import { filterPointsInOutline, samplePath, toggleSelection } from './lasso';

const TRIANGLE = [
  { lat: 0, lng: 0 },
  { lat: 0, lng: 4 },
  { lat: 4, lng: 0 },
];

test('selects by the outline, not by its bounding box', () => {
  const insidePoint = { lat: 1, lng: 1 };

  expect(filterPointsInOutline([insidePoint, { lat: 3, lng: 3 }], TRIANGLE)).toEqual([insidePoint]);
});

test('a line selects nothing', () => {
  expect(filterPointsInOutline([{ lat: 0, lng: 1 }], TRIANGLE.slice(0, 2))).toEqual([]);
});

test('a long path is reduced to evenly spaced vertices', () => {
  expect(samplePath(range(480))).toEqual(range(0, 480, 10));
});

test('toggling adds a contact that is not selected', () => {
  expect(toggleSelection(new Set(['a']), [{ contactId: 'b' }])).toEqual(new Set(['a', 'b']));
});

test('toggling removes a selected contact', () => {
  expect(toggleSelection(new Set(['a', 'b']), [{ contactId: 'b' }])).toEqual(new Set(['a']));
});
