import { range } from 'es-toolkit';
import { parseLocalDate } from '@/domain/dates';
import {
  addRoadContact,
  addRoute,
  listKilometers,
  reloadRoute,
  ROUTE_DATE,
} from '@dev/testing/testRoutes';
import { addActivity, addContact, createTestStore } from '@dev/testing/testStore';
import { findRouteDraft } from './routePlans';
import { addContactsToDraft, addContactsToRoute, planRouteForVisits } from './routeStops';

async function createStoreAt(time) {
  return {
    ...(await createTestStore()),
    getDeviceTime: () => parseLocalDate(ROUTE_DATE, time).getTime(),
  };
}

async function addVisit(store, kilometer, time, fields = {}) {
  const { id: contactId } = await addRoadContact(store, kilometer);
  const at = parseLocalDate(ROUTE_DATE, time).toISOString();
  await addActivity(store, { contactId, type: 'visit', at, ...fields });
}

async function planVisits(store) {
  const { routeId } = await planRouteForVisits(store, ROUTE_DATE);
  return reloadRoute(store, { id: routeId! });
}

test('simultaneous additions go to one draft', async () => {
  const store = await createTestStore();
  const contacts = [await addRoadContact(store, 1), await addRoadContact(store, 2)];

  await Promise.all(contacts.map(({ id }) => addContactsToDraft(store, [id])));

  expect(listKilometers((await findRouteDraft(store))!.stops)).toEqual([1, 2]);
});

test('a contact is a stop only once', async () => {
  const store = await createTestStore();
  const { id } = await addRoadContact(store, 1);
  await addContactsToDraft(store, [id, id]);

  const addition = await addContactsToDraft(store, [id]);

  expect(addition).toMatchObject({ added: [], duplicates: [{ id }], stops: [{ contactId: id }] });
});

test('a contact without coordinates creates no draft', async () => {
  const store = await createTestStore();
  const { id } = await addContact(store);

  const addition = await addContactsToDraft(store, [id]);

  expect(addition).toMatchObject({ routeId: null, withoutCoordinates: [{ id }] });
});

test('the 26th stop is refused', async () => {
  const store = await createTestStore();
  const plan = await addRoute(store, range(24));
  const contactIds = [(await addRoadContact(store, 25)).id, (await addRoadContact(store, 26)).id];

  const addition = await addContactsToRoute(store, { routeId: plan.id, contactIds });

  expect(addition.overLimit).toMatchObject([{ id: contactIds[1] }]);
  expect((await reloadRoute(store, plan)).stops).toHaveLength(25);
});

test('a new draft starts where the user’s latest route does', async () => {
  const store = await createTestStore();
  const plan = await addRoute(store, [1], { startLabel: 'Home' });
  await addRoute(store, [1], { startLabel: 'Depot', ownerId: 'teammate' });

  await addContactsToDraft(store, [plan.stops[0]!.contactId]);

  expect(await findRouteDraft(store)).toMatchObject({ startLabel: 'Home', startLat: 0 });
});

test('planned visits become appointments in order of time', async () => {
  const store = await createStoreAt('06:00');
  await addVisit(store, 1, '14:00');
  await addVisit(store, 2, '10:30');

  const { stops } = await planVisits(store);

  expect(stops.map((stop) => stop.appointmentTime)).toEqual(['10:30', '14:00']);
});

test('past visits, calls and teammates’ visits are not planned', async () => {
  const store = await createStoreAt('12:00');
  await addVisit(store, 1, '10:00');
  await addVisit(store, 2, '14:00', { type: 'call' });
  await addVisit(store, 3, '14:00', { authorId: 'teammate' });
  await addVisit(store, 4, '14:00');

  expect(listKilometers((await planVisits(store)).stops)).toEqual([4]);
});

test('an early visit moves the start time forward', async () => {
  const store = await createStoreAt('06:00');
  await addVisit(store, 1, '08:00');

  expect((await planVisits(store)).startTime).toBe('07:15');
});

test('a route for today’s visits does not start in the past', async () => {
  const store = await createStoreAt('12:00');
  await addVisit(store, 1, '14:00');

  expect((await planVisits(store)).startTime).toBe('12:00');
});

test('visits join the route that the day already has', async () => {
  const store = await createStoreAt('06:00');
  await addRoute(store, [7]);
  await addVisit(store, 1, '14:00');

  expect(listKilometers((await planVisits(store)).stops)).toEqual([7, 1]);
});
