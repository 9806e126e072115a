import { listVisits } from '@/services/database/repositories/routeVisits';
import type { WorkspaceStore } from '@/services/database/workspaceStore';
import { addRoute, buildMeasuredPlan, ROUTE_DATE } from '@dev/testing/testRoutes';
import { addActivity, createTestStore } from '@dev/testing/testStore';
import { parseLocalDate } from '../dates';
import type { RoutePlan } from '../routes/routePlan';
import { countVisits, getWeekStart, groupByDay, sumTravel } from './week';

const WEEK = { firstDate: '2030-03-11', lastDate: '2030-03-17' };

function addVisit(store: WorkspaceStore, date: string, time: string, fields = {}) {
  return addActivity(store, {
    type: 'visit',
    at: parseLocalDate(date, time).toISOString(),
    ...fields,
  });
}

async function countVisitsPerDay(store: WorkspaceStore, plans: RoutePlan[]) {
  const visits = await listVisits(store, { ownerId: store.userId, ...WEEK });
  return groupByDay(WEEK.firstDate, { plans, visits }).map(countVisits);
}

test.each([
  [0, '2030-03-17'],
  [1, '2030-03-11'],
] as const)(
  'with weekStartsOn %i, the week of Sunday, March 17 starts on %s',
  (weekStartsOn, expected) => {
    expect(getWeekStart('2030-03-17', weekStartsOn)).toBe(expected);
  },
);

test('a week runs from local midnight to local midnight', async () => {
  const store = await createTestStore();
  await addVisit(store, '2030-03-10', '23:59');
  await addVisit(store, '2030-03-11', '00:00');
  await addVisit(store, '2030-03-17', '23:59');
  await addVisit(store, '2030-03-18', '00:00');

  expect(await countVisitsPerDay(store, [])).toEqual([1, 0, 0, 0, 0, 0, 1]);
});

test('a stop and its check-in count as one visit', async () => {
  const store = await createTestStore();
  const plan = await addRoute(store, [1]);
  await addVisit(store, ROUTE_DATE, '10:00', { contactId: plan.stops[0]!.contactId });

  expect(await countVisitsPerDay(store, [plan])).toEqual([0, 1, 0, 0, 0, 0, 0]);
});

test('adds up the travel of several routes', async () => {
  const plans = [
    await buildMeasuredPlan([{ kilometer: 2 }]),
    await buildMeasuredPlan([{ kilometer: 3 }]),
  ];

  expect(sumTravel(plans)).toEqual({ distanceMeters: 5000, durationSeconds: 300 });
});

test('has no total while one route’s path is outdated', async () => {
  const plan = await buildMeasuredPlan([{ kilometer: 2 }]);

  expect(sumTravel([plan, { ...plan, returnToStart: true }])).toBeNull();
});
