import { buildStop, type RouteStop } from '../routes/route';
import { mergeStops } from './mergeRules';

test('keeps the stop that has an appointment', () => {
  const stops = [buildStop('target'), buildStop('source', '14:00')];

  expect(mergeStops(stops, 'target', 'source')).toEqual([buildStop('target', '14:00')]);
});

test.each([
  ['pending', 'visited'],
  ['visited', 'skipped'],
] as const)('prefers a %s stop to a %s one', (sourceStatus, targetStatus) => {
  const stops: RouteStop[] = [
    { ...buildStop('target'), status: targetStatus },
    { ...buildStop('source'), status: sourceStatus },
  ];

  expect(mergeStops(stops, 'target', 'source')).toMatchObject([{ status: sourceStatus }]);
});
