import { buildMeasuredPlan, listKilometers } from '@dev/testing/testRoutes';
import { findStraightLineOrder } from './straightLineOrder';

const STOPS = [{ kilometer: 9 }, { kilometer: 1 }, { kilometer: 5 }];

test('goes to the nearest stop each time', async () => {
  const plan = await buildMeasuredPlan(STOPS);

  expect(listKilometers(findStraightLineOrder(plan)!)).toEqual([1, 5, 9]);
});

test.each([
  { orderSource: 'manual' },
  { orderSource: 'optimized' },
  { startedAt: '2030-03-12T09:00:00.000Z' },
] as const)('keeps the order of a route with %j', async (fields) => {
  expect(findStraightLineOrder(await buildMeasuredPlan(STOPS, fields))).toBeNull();
});

test('keeps appointments in order of time', async () => {
  const plan = await buildMeasuredPlan([
    { kilometer: 1, appointmentTime: '15:00' },
    { kilometer: 9, appointmentTime: '10:00' },
    { kilometer: 5 },
  ]);

  expect(listKilometers(findStraightLineOrder(plan)!)).toEqual([5, 9, 1]);
});

test('does not reorder its own result when distances tie', async () => {
  const plan = await buildMeasuredPlan([...STOPS, { kilometer: -1 }, { kilometer: 5 }]);

  expect(findStraightLineOrder({ ...plan, stops: findStraightLineOrder(plan)! })).toBeNull();
});
