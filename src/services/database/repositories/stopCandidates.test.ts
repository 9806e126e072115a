import { addRoadContact, buildRoadPoint } from '@dev/testing/testRoutes';
import { createTestStore } from '@dev/testing/testStore';
import { listStopCandidates } from './stopCandidates';

test.each([
  ['offers a contact between the waypoints', [40], 1],
  ['omits a contact outside the route’s region', [300], 0],
  ['omits a contact that a waypoint’s marker would cover', [1], 0],
  ['offers one of two contacts whose pins would overlap', [40, 41], 1],
])('%s', async (_, kilometers, expectedCount) => {
  const store = await createTestStore();
  await Promise.all(kilometers.map((kilometer) => addRoadContact(store, kilometer)));
  const waypoints = [buildRoadPoint(0), buildRoadPoint(100)];

  expect(await listStopCandidates(store, { waypoints, excludedIds: [] })).toHaveLength(
    expectedCount,
  );
});
