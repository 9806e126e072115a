import { addLocalDays } from '@/domain/dates';
import { buildStop } from '@/domain/routes/route';
import { ROUTE_DATE } from '@dev/testing/testRoutes';
import { addContact } from '@dev/testing/testStore';
import { addRegularContact, addVisit, createMorningStore } from '@dev/testing/testVisits';
import { findRecord } from '../recordReads';
import { mergeContacts } from './contactMerges';
import { getContactVisits, restoreVisitIntervals, setVisitInterval } from './contactVisits';
import { createRoute } from './routes';

let store;
let contactId: string;

beforeEach(async () => {
  store = await createMorningStore();
  contactId = (await addRegularContact(store)).id;
});

async function getInterval(id: string) {
  return (await findRecord(store, 'contact', id))?.visitIntervalWeeks;
}

test('a visit later today is the next visit, not the last', async () => {
  await addVisit(store, contactId, -20);
  const lastVisit = await addVisit(store, contactId, -5);
  await addVisit(store, contactId, 0);

  expect(await getContactVisits(store, contactId)).toEqual({
    lastVisitAt: lastVisit.at,
    plannedDate: ROUTE_DATE,
  });
});

test('a route stop before a planned visit is the next visit', async () => {
  const date = addLocalDays(ROUTE_DATE, 2);
  await addVisit(store, contactId, 9);
  await createRoute(store, { date, stops: [buildStop(contactId)] });

  expect((await getContactVisits(store, contactId)).plannedDate).toBe(date);
});

test('undoing a change restores each contact’s own interval', async () => {
  const ids = [contactId, (await addContact(store)).id];
  const previousContacts = await setVisitInterval(store, { ids, visitIntervalWeeks: 6 });

  await restoreVisitIntervals(store, previousContacts);

  expect(await Promise.all(ids.map(getInterval))).toEqual([2, null]);
});

test('merging keeps the interval of the deleted duplicate', async () => {
  const targetId = (await addContact(store)).id;

  await mergeContacts(store, { targetId, sourceId: contactId, sourceFields: [] });

  expect(await getInterval(targetId)).toBe(2);
});
