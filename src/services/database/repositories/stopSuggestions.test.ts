import { listGaps } from '@/domain/routes/insertion';
import { updateStop } from '@/domain/routes/stopEdits';
import { addRoadContact, addRoute, listKilometers, reloadRoute } from '@dev/testing/testRoutes';
import { addRegularContact, createMorningStore } from '@dev/testing/testVisits';
import { updateRoute } from './routes';
import { insertContactIntoRoute } from './routeStops';
import { listStopSuggestions } from './stopSuggestions';

let store;

beforeEach(async () => {
  store = await createMorningStore();
});

async function insertAtKilometer(plan, kilometer: number) {
  const { id: contactId } = await addRoadContact(store, kilometer);
  await insertContactIntoRoute(store, { routeId: plan.id, contactId });
  return listKilometers((await reloadRoute(store, plan)).stops);
}

test('suggests the due contacts near the route, the shortest detour first', async () => {
  const plan = await addRoute(store, [10, 20]);
  await addRoadContact(store, 14);
  await addRegularContact(store, 60);
  const beyondEnd = await addRegularContact(store, 23);
  const onPath = await addRegularContact(store, 15);

  const suggestions = await listStopSuggestions(store, {
    date: plan.date,
    gaps: listGaps(plan),
    excludedIds: [],
  });

  expect(suggestions).toMatchObject([
    { id: onPath.id, detourMinutes: 3 },
    { id: beyondEnd.id, detourMinutes: 9 },
  ]);
});

test.each([
  [5, [5, 10, 20]],
  [15, [10, 15, 20]],
  [25, [10, 20, 25]],
])('inserts kilometer %i where it adds the least distance', async (kilometer, expectedOrder) => {
  const plan = await addRoute(store, [10, 20]);

  expect(await insertAtKilometer(plan, kilometer)).toEqual(expectedOrder);
});

test('never inserts before a visited stop', async () => {
  const plan = await addRoute(store, [10, 20]);
  const edit = updateStop(plan, plan.stops[0]!.contactId, { status: 'visited' });
  await updateRoute(store, { id: plan.id, edit });

  expect(await insertAtKilometer(plan, 9)).toEqual([10, 9, 20]);
});
