import { addLocalDays } from '@/domain/dates';
import { buildStop } from '@/domain/routes/route';
import { INITIAL_SECTION_LIMITS } from '@/domain/today/agenda';
import { ROUTE_DATE } from '@dev/testing/testRoutes';
import { addActivity, addDeal } from '@dev/testing/testStore';
import { addRegularContact, addVisit, createMorningStore } from '@dev/testing/testVisits';
import { loadAgenda } from './agenda';
import { deleteContacts } from './contacts';
import { listDueContactRows } from './dueContacts';
import { listRankedContacts } from './rankedContacts';
import { createRoute } from './routes';

let store;

beforeEach(async () => {
  store = await createMorningStore();
});

async function addVisitedContact(dayOffset: number, fields = {}) {
  const { id } = await addRegularContact(store, 1, fields);
  await addVisit(store, id, dayOffset);
  return id;
}

async function listDueIds(date = ROUTE_DATE) {
  return (await listDueContactRows(store, { date })).map((row) => row.id);
}

async function listRankedIds(includesTeamContacts = false) {
  const { contacts } = await listRankedContacts(store, { date: ROUTE_DATE, includesTeamContacts });
  return contacts.map((contact) => contact.id);
}

test('a contact is due from the morning of the day on which its interval ends', async () => {
  const dueId = await addVisitedContact(-14);
  await addVisitedContact(-13);

  expect(await listDueIds()).toEqual([dueId]);
});

test('a later date includes the contacts that become due by then', async () => {
  const id = await addVisitedContact(-10);

  expect(await listDueIds(addLocalDays(ROUTE_DATE, 4))).toEqual([id]);
});

test('a call does not count as a visit', async () => {
  const { id } = await addRegularContact(store);
  await addActivity(store, { contactId: id, type: 'call' });

  expect(await listDueIds()).toEqual([id]);
});

test('a contact without an interval is never due', async () => {
  await addVisitedContact(-400, { visitIntervalWeeks: null });

  expect(await listDueIds()).toEqual([]);
});

test('a deleted contact is not due', async () => {
  await deleteContacts(store, [await addVisitedContact(-30)]);

  expect(await listDueIds()).toEqual([]);
});

test('a contact with a planned visit is not due', async () => {
  await addVisit(store, await addVisitedContact(-30), 3);

  expect(await listDueIds()).toEqual([]);
});

test.each([
  ['a pending stop today', 0, {}, 'pending'],
  ['a skipped stop', 1, {}, 'skipped'],
  ['a stop in the draft', 1, { status: 'draft' }, 'pending'],
  ['a stop that was missed yesterday', 1, { date: addLocalDays(ROUTE_DATE, -1) }, 'pending'],
] as const)('%s leaves %i contacts due', async (_, expectedCount, fields, status) => {
  const stops = [{ ...buildStop(await addVisitedContact(-30)), status }];
  await createRoute(store, { date: ROUTE_DATE, stops, ...fields });

  expect(await listDueIds()).toHaveLength(expectedCount);
});

test('Today lists the user’s longest overdue contacts and counts the others', async () => {
  await addVisitedContact(-20);
  const longestOverdueId = await addVisitedContact(-30);
  await addVisitedContact(-40, { ownerId: 'teammate' });
  const limits = { ...INITIAL_SECTION_LIMITS, dueVisits: 1 };

  const { dueVisits } = await loadAgenda(store, { today: ROUTE_DATE, scope: 'mine' }, limits);

  expect(dueVisits).toMatchObject({ items: [{ id: longestOverdueId }], totalCount: 2 });
});

test('an open follow-up outranks one more week overdue, but not four', async () => {
  const followUpId = await addVisitedContact(-14);
  await addActivity(store, { contactId: followUpId, followUpDue: ROUTE_DATE });
  const oneWeekId = await addVisitedContact(-21);
  const fourWeeksId = await addVisitedContact(-42);

  expect(await listRankedIds()).toEqual([fourWeeksId, followUpId, oneWeekId]);
});

test('equally overdue contacts rank by weighted deal value', async () => {
  const unlikelyId = await addVisitedContact(-20);
  await addDeal(store, { contactId: unlikelyId, value: 5000, probability: 10 });
  const likelyId = await addVisitedContact(-20);
  await addDeal(store, { contactId: likelyId, value: 1000, probability: 75 });

  expect(await listRankedIds()).toEqual([likelyId, unlikelyId]);
});

test('a teammate’s contact is ranked only on request', async () => {
  const id = await addVisitedContact(-20, { ownerId: 'teammate' });

  expect([await listRankedIds(false), await listRankedIds(true)]).toEqual([[], [id]]);
});
