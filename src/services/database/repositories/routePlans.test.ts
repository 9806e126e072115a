import { toLocalDate } from '@/domain/dates';
import { addRoute, listKilometers, reloadRoute, ROUTE_DATE } from '@dev/testing/testRoutes';
import { createTestStore } from '@dev/testing/testStore';
import { FIRST_PAGE } from '../paging';
import { deleteContacts } from './contacts';
import { findRouteDraft, findRoutePlan, listRoutePlans } from './routePlans';

test.each([
  ['planned', [2]],
  ['done', [1, 2]],
] as const)(
  'after the first contact is deleted, a %s route has the stops %j',
  async (status, expected) => {
    const store = await createTestStore();
    const plan = await addRoute(store, [1, 2], { status });

    await deleteContacts(store, [plan.stops[0]!.contactId]);

    expect(listKilometers((await reloadRoute(store, plan)).stops)).toEqual(expected);
  },
);

test('hides an unfinished route whose only contact is deleted', async () => {
  const store = await createTestStore();
  const plan = await addRoute(store, [1]);

  await deleteContacts(store, [plan.stops[0]!.contactId]);

  expect(await findRoutePlan(store, plan.id)).toBeNull();
});

test.each([
  ['upcoming', ['2030-03-12', '2030-03-13']],
  ['past', ['2030-03-11', '2030-03-10']],
] as const)('lists %s routes, nearest date first', async (period, expectedDates) => {
  const store = await createTestStore();
  for (const date of ['2030-03-13', '2030-03-10', '2030-03-12', '2030-03-11']) {
    await addRoute(store, [1], { date });
  }

  const plans = await listRoutePlans(
    store,
    { period, today: '2030-03-12', ownerId: null },
    FIRST_PAGE,
  );

  expect(plans.map((plan) => plan.date)).toEqual(expectedDates);
});

test('lists teammates’ routes but not their drafts', async () => {
  const store = await createTestStore();
  await addRoute(store, [1], { ownerId: 'teammate', status: 'draft' });
  await addRoute(store, [1], { ownerId: 'teammate' });

  const plans = await listRoutePlans(
    store,
    { period: 'upcoming', today: ROUTE_DATE, ownerId: null },
    FIRST_PAGE,
  );

  expect(plans).toMatchObject([{ status: 'planned' }]);
});

test('dates a draft from an earlier day today', async () => {
  const store = await createTestStore();
  await addRoute(store, [1], { status: 'draft', date: '2020-01-01' });

  expect((await findRouteDraft(store))?.date).toBe(toLocalDate(new Date()));
});
