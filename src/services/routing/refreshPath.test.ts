import { getCurrentPath, getRouteLine } from '@/domain/routes/routePath';
import { moveStop, updateStop } from '@/domain/routes/stopEdits';
import { setManualPosition } from '@/services/database/repositories/contactPositions';
import { deleteContacts } from '@/services/database/repositories/contacts';
import { type RouteEdit, updateRoute } from '@/services/database/repositories/routes';
import { createFakeRoutingClient, UNREACHABLE_KILOMETER } from '@dev/fakes/fakeRoutingClient';
import { addRoute, buildRoadPoint, listKilometers, reloadRoute } from '@dev/testing/testRoutes';
import { createTestStore } from '@dev/testing/testStore';
import { refreshPath } from './refreshPath';

const { client } = createFakeRoutingClient();

async function setUpMeasuredRoute(kilometers = [9, 1, 5], fields = {}) {
  const store = await createTestStore();
  const route = await addRoute(store, kilometers, fields);
  const pathFields = await refreshPath(store, client, route);
  return { store, pathFields, plan: await reloadRoute(store, route) };
}

test('measures the stops in their current order', async () => {
  const { plan } = await setUpMeasuredRoute();

  expect(getCurrentPath(plan)?.distanceMeters).toBe(21000);
});

test('measures from the first stop when the route has no start point', async () => {
  const { plan } = await setUpMeasuredRoute([9, 1], { startLat: null, startLng: null });

  expect(getCurrentPath(plan)?.distanceMeters).toBe(8000);
});

test('stores which stop is unreachable', async () => {
  const { plan } = await setUpMeasuredRoute([1, UNREACHABLE_KILOMETER, 5]);

  expect(listKilometers(getCurrentPath(plan)!.unreachableStops)).toEqual([UNREACHABLE_KILOMETER]);
});

test('assigns the legs past an unreachable stop', async () => {
  const { plan } = await setUpMeasuredRoute([1, UNREACHABLE_KILOMETER, 5]);

  const lastLeg = getCurrentPath(plan)?.legsByContactId.get(plan.stops[2]!.contactId);

  expect(lastLeg?.distanceMeters).toBe(4000);
});

test('measures a teammate’s route without writing to it', async () => {
  const { plan, pathFields } = await setUpMeasuredRoute([9], { ownerId: 'teammate' });

  expect([pathFields.distanceMeters, plan.distanceMeters]).toEqual([9000, null]);
});

test('discards a late response for an earlier order', async () => {
  const { store, plan } = await setUpMeasuredRoute();
  await updateRoute(store, { id: plan.id, edit: moveStop(plan, plan.stops[0]!.contactId, 2) });
  await refreshPath(store, client, await reloadRoute(store, plan));

  await refreshPath(store, client, plan);

  expect(getCurrentPath(await reloadRoute(store, plan))?.distanceMeters).toBe(9000);
});

test.each<[string, RouteEdit]>([
  ['the order', (plan) => moveStop(plan, plan.stops[0]!.contactId, 1)],
  ['the start point', { startLat: 1 }],
  ['the return', { returnToStart: true }],
  [
    'a stop to skipped',
    (plan) => updateStop(plan, plan.stops[0]!.contactId, { status: 'skipped' }),
  ],
])('changing %s outdates the path', async (_, edit) => {
  const { store, plan } = await setUpMeasuredRoute();

  await updateRoute(store, { id: plan.id, edit });

  expect(getCurrentPath(await reloadRoute(store, plan))).toBeNull();
});

test('changing the length of a visit keeps the path', async () => {
  const { store, plan } = await setUpMeasuredRoute();
  const edit = updateStop(plan, plan.stops[0]!.contactId, { dwellMinutes: 60 });

  await updateRoute(store, { id: plan.id, edit });

  expect(getCurrentPath(await reloadRoute(store, plan))).not.toBeNull();
});

test('deleting a contact outdates the path', async () => {
  const { store, plan } = await setUpMeasuredRoute();

  await deleteContacts(store, [plan.stops[0]!.contactId]);

  expect(getCurrentPath(await reloadRoute(store, plan))).toBeNull();
});

test('moving a pin replaces the line with straight lines to the new position', async () => {
  const { store, plan } = await setUpMeasuredRoute([9]);

  await setManualPosition(store, { id: plan.stops[0]!.contactId, coordinates: buildRoadPoint(2) });

  expect(getRouteLine(await reloadRoute(store, plan))).toEqual({
    points: [buildRoadPoint(0), buildRoadPoint(2)],
    isStraight: true,
  });
});
