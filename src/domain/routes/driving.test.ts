import { buildMeasuredPlan, ROUTE_DATE } from '@dev/testing/testRoutes';
import { parseLocalDate } from '../dates';
import { buildDeparture, selectCurrentRoute, skipRemainingStops } from './driving';
import { updateStop } from './stopEdits';

const DEPARTURE = buildDeparture(parseLocalDate(ROUTE_DATE, '08:20'));

test('starting sets the date and start time to the departure', () => {
  expect(DEPARTURE).toMatchObject({ date: ROUTE_DATE, startTime: '08:20' });
});

test('the route is done when its last pending stop is visited', async () => {
  const plan = await buildMeasuredPlan(
    [{ kilometer: 1, status: 'skipped' }, { kilometer: 2 }],
    DEPARTURE,
  );

  expect(updateStop(plan, plan.stops[1]!.contactId, { status: 'visited' }).status).toBe('done');
});

test('reopening a stop resumes a route that was done', async () => {
  const plan = await buildMeasuredPlan([{ kilometer: 1, status: 'skipped' }], {
    ...DEPARTURE,
    status: 'done',
  });

  expect(updateStop(plan, plan.stops[0]!.contactId, { status: 'pending' }).status).toBe('planned');
});

test('finishing early skips only the pending stops', async () => {
  const plan = await buildMeasuredPlan(
    [{ kilometer: 1, status: 'visited' }, { kilometer: 2 }],
    DEPARTURE,
  );

  expect(skipRemainingStops(plan)).toMatchObject({
    status: 'done',
    stops: [{ status: 'visited' }, { status: 'skipped' }],
  });
});

test('the route being driven is current, even after a planned one', async () => {
  const planned = await buildMeasuredPlan([{ kilometer: 1 }]);
  const driven = await buildMeasuredPlan([{ kilometer: 2 }], DEPARTURE);

  expect(selectCurrentRoute([planned, driven])).toBe(driven);
});
