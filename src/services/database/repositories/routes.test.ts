import { removeStops } from '@/domain/routes/stopEdits';
import { addRoute } from '@dev/testing/testRoutes';
import { createTestStore } from '@dev/testing/testStore';
import { findRecord } from '../recordReads';
import { duplicateRoute, updateRoute } from './routes';

test('refuses to edit a teammate’s route', async () => {
  const store = await createTestStore();
  const { id } = await addRoute(store, [1], { ownerId: 'teammate' });

  await expect(updateRoute(store, { id, edit: { startTime: '08:00' } })).rejects.toThrow(
    'belongs to user teammate',
  );
});

test('removing the last stop deletes the route', async () => {
  const store = await createTestStore();
  const plan = await addRoute(store, [1]);

  await updateRoute(store, { id: plan.id, edit: removeStops(plan, [plan.stops[0]!.contactId]) });

  expect(await findRecord(store, 'route', plan.id)).toBeNull();
});

test('a copy of a teammate’s finished route is the user’s and not started', async () => {
  const store = await createTestStore();
  const route = await addRoute(store, [1], {
    ownerId: 'teammate',
    status: 'done',
    startedAt: '2030-03-12T09:00:00.000Z',
  });
  const plan = {
    ...route,
    stops: route.stops.map((stop) => ({ ...stop, status: 'visited' as const })),
  };

  expect(await duplicateRoute(store, { plan, date: '2030-04-01' })).toMatchObject({
    ownerId: store.userId,
    date: '2030-04-01',
    status: 'planned',
    startedAt: null,
    stops: [{ status: 'pending' }],
  });
});
