import { parseLocalDate } from '@/domain/dates';
import { addRoute, reloadRoute, ROUTE_DATE } from '@dev/testing/testRoutes';
import { addActivity, createTestStore } from '@dev/testing/testStore';
import { findRecord } from '../recordReads';
import { completeCheckIn, findScheduledVisit } from './routeCheckIns';

const NOON = parseLocalDate(ROUTE_DATE, '12:00');

async function setUpVisitAt(time) {
  const store = { ...(await createTestStore()), getDeviceTime: () => NOON.getTime() };
  const plan = await addRoute(store, [1, 2]);
  const at = parseLocalDate(ROUTE_DATE, time).toISOString();
  const visit = await addActivity(store, {
    contactId: plan.stops[0]!.contactId,
    type: 'visit',
    at,
  });
  return { store, plan, visit };
}

test('finds a visit that was scheduled for today', async () => {
  const { store, visit } = await setUpVisitAt('14:00');

  expect((await findScheduledVisit(store, visit.contactId))?.id).toBe(visit.id);
});

test('ignores a visit that was logged after it happened', async () => {
  const { store, visit } = await setUpVisitAt('11:00');

  expect(await findScheduledVisit(store, visit.contactId)).toBeUndefined();
});

test('a check-in marks only its stop as visited', async () => {
  const { store, plan, visit } = await setUpVisitAt('12:00');

  await completeCheckIn(store, { routeId: plan.id, visit });

  expect((await reloadRoute(store, plan)).stops).toMatchObject([
    { status: 'visited' },
    { status: 'pending' },
  ]);
});

test('an early check-in moves the scheduled visit to the current time', async () => {
  const { store, plan, visit } = await setUpVisitAt('14:00');

  await completeCheckIn(store, { routeId: plan.id, visit });

  expect((await findRecord(store, 'activity', visit.id))?.at).toBe(NOON.toISOString());
});
