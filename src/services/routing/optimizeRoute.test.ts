import { isOptimizationCurrent } from '@/domain/routes/optimization';
import { getCurrentPath } from '@/domain/routes/routePath';
import { getStartCoordinates } from '@/domain/routes/routePlan';
import { removeStops, updateStop } from '@/domain/routes/stopEdits';
import { updateRoute } from '@/services/database/repositories/routes';
import { createFakeRoutingClient, UNREACHABLE_KILOMETER } from '@dev/fakes/fakeRoutingClient';
import { addRoute, buildRoadPoint, listKilometers, reloadRoute } from '@dev/testing/testRoutes';
import { createTestStore } from '@dev/testing/testStore';
import { optimizeRemainingStops, optimizeRoute, undoOptimization } from './optimizeRoute';

async function setUpRoute(kilometers: number[], fields = {}) {
  const store = await createTestStore();
  return { store, plan: await addRoute(store, kilometers, fields), ...createFakeRoutingClient() };
}

test.each([
  [false, 9000],
  [true, 18000],
])(
  'orders km 9, 1, 5 outward; with returnToStart %s the route is %i m',
  async (returnToStart, expectedMeters) => {
    const { store, client, plan } = await setUpRoute([9, 1, 5], { returnToStart });

    await optimizeRoute(store, client, plan);

    const optimized = await reloadRoute(store, plan);
    expect(listKilometers(optimized.stops)).toEqual([1, 5, 9]);
    expect(getCurrentPath(optimized)?.distanceMeters).toBe(expectedMeters);
  },
);

test('reports the saving over the previous order', async () => {
  const { store, client, plan } = await setUpRoute([9, 1, 5]);

  const { saving } = await optimizeRoute(store, client, plan);

  expect(saving).toEqual({ distanceMeters: 12000, durationSeconds: 720 });
});

test('sends only the coordinates and times of a stop', async () => {
  const { store, client, plan, requests } = await setUpRoute([9]);

  await optimizeRoute(store, client, plan);

  expect(requests[0]).toHaveProperty('stops', [
    { ...buildRoadPoint(9), dwellMinutes: 30, appointmentTime: null },
  ]);
});

test('keeps an unreachable stop, at the end', async () => {
  const { store, client, plan } = await setUpRoute([UNREACHABLE_KILOMETER, 5, 1]);

  await optimizeRoute(store, client, plan);

  const { stops } = await reloadRoute(store, plan);
  expect(listKilometers(stops)).toEqual([1, 5, UNREACHABLE_KILOMETER]);
});

test('does not restore a stop that was removed during the request', async () => {
  const { store, client, plan } = await setUpRoute([9, 1, 5]);
  await updateRoute(store, { id: plan.id, edit: removeStops(plan, [plan.stops[2]!.contactId]) });

  await optimizeRoute(store, client, plan);

  const optimized = await reloadRoute(store, plan);
  expect(listKilometers(optimized.stops)).toEqual([1, 9]);
  expect(getCurrentPath(optimized)).toBeNull();
});

test('undo restores the order and its source', async () => {
  const { store, client, plan } = await setUpRoute([9, 1, 5]);

  await undoOptimization(store, await optimizeRoute(store, client, plan));

  expect(await reloadRoute(store, plan)).toMatchObject({ stops: plan.stops, orderSource: 'added' });
});

test('an optimization is current until an appointment changes', async () => {
  const { store, client, plan } = await setUpRoute([9, 1]);
  const optimization = await optimizeRoute(store, client, plan);
  const optimized = await reloadRoute(store, plan);
  const edit = updateStop(optimized, plan.stops[0]!.contactId, { appointmentTime: '09:10' });

  await updateRoute(store, { id: plan.id, edit });

  expect(isOptimizationCurrent(optimization, optimized)).toBe(true);
  expect(isOptimizationCurrent(optimization, await reloadRoute(store, plan))).toBe(false);
});

describe('optimizeRemainingStops', () => {
  test('leaves visited stops first', async () => {
    const { store, client, plan } = await setUpRoute([9, 5, 1]);
    const edit = updateStop(plan, plan.stops[0]!.contactId, { status: 'visited' });
    await updateRoute(store, { id: plan.id, edit });

    await optimizeRemainingStops(store, client, await reloadRoute(store, plan), buildRoadPoint(0));

    expect(listKilometers((await reloadRoute(store, plan)).stops)).toEqual([9, 1, 5]);
  });

  test('keeps the start point', async () => {
    const { store, client, plan } = await setUpRoute([9, 5]);

    await optimizeRemainingStops(store, client, plan, buildRoadPoint(3));

    expect(getStartCoordinates(await reloadRoute(store, plan))).toEqual(buildRoadPoint(0));
  });

  test('plans a round trip from the position back to the start point', async () => {
    const { store, client, plan, requests } = await setUpRoute([9, 5], { returnToStart: true });

    await optimizeRemainingStops(store, client, plan, buildRoadPoint(3));

    expect(requests[0]).toMatchObject({ start: buildRoadPoint(3), end: buildRoadPoint(0) });
  });
});
