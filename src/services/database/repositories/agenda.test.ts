import { mapValues } from 'es-toolkit';
import { parseLocalDate } from '@/domain/dates';
import { type AgendaScope, INITIAL_SECTION_LIMITS } from '@/domain/today/agenda';
import { addActivity, addContact, addDeal, createTestStore } from '@dev/testing/testStore';
import type { WorkspaceStore } from '../workspaceStore';
import { countRecentActivities, loadAgenda } from './agenda';
import { deleteContacts } from './contacts';

const TODAY = '2027-01-12';
const NO_ITEMS = { overdue: 0, dueToday: 0, upcoming: 0, appointments: 0, dueVisits: 0, deals: 0 };

let store: WorkspaceStore;

const toInstant = (date: string, time: string) => parseLocalDate(date, time).toISOString();

function setClock(date: string) {
  store.getDeviceTime = () => parseLocalDate(date, '10:00').getTime();
}

function loadToday(scope: AgendaScope = 'mine', limits = INITIAL_SECTION_LIMITS) {
  return loadAgenda(store, { today: TODAY, scope }, limits);
}

async function countItems(scope?: AgendaScope) {
  return mapValues(await loadToday(scope), (section) => section.totalCount);
}

/** Adds a follow-up due today, a visit today and a deal past its close date. */
async function addAgendaItems(ownerId: string) {
  const { id: contactId } = await addContact(store);
  await addActivity(store, { contactId, type: 'visit', followUpDue: TODAY, authorId: ownerId });
  await addDeal(store, { contactId, expectedClose: '2027-01-11', ownerId });
  return contactId;
}

beforeEach(async () => {
  store = await createTestStore();
  setClock(TODAY);
});

test.each([
  ['2027-01-11', 'overdue'],
  ['2027-01-12', 'dueToday'],
  ['2027-01-13', 'upcoming'],
])('lists a follow-up due on %s only under %s', async (followUpDue, section) => {
  await addActivity(store, { followUpDue });

  expect(await countItems()).toEqual({ ...NO_ITEMS, [section]: 1 });
});

test('omits a completed follow-up', async () => {
  await addActivity(store, { followUpDue: TODAY, followUpDone: true });

  expect(await countItems()).toEqual(NO_ITEMS);
});

test('limits a section to its earliest items and counts all of them', async () => {
  await addActivity(store, { followUpDue: '2027-01-11' });
  await addActivity(store, { followUpDue: '2027-01-04' });

  const { overdue } = await loadToday('mine', { ...INITIAL_SECTION_LIMITS, overdue: 1 });

  expect(overdue).toMatchObject({ items: [{ followUpDue: '2027-01-04' }], totalCount: 2 });
});

test('lists the meetings and visits between the two local midnights, by time', async () => {
  await addActivity(store, { type: 'visit', at: toInstant('2027-01-13', '00:00') });
  await addActivity(store, { type: 'visit', at: toInstant(TODAY, '23:59') });
  await addActivity(store, { type: 'meeting', at: toInstant(TODAY, '00:00') });
  await addActivity(store, { type: 'meeting', at: toInstant('2027-01-11', '23:59') });

  const { appointments } = await loadToday();

  expect(appointments.items).toMatchObject([{ type: 'meeting' }, { type: 'visit' }]);
});

test('lists a planned call but not a logged one', async () => {
  await addActivity(store, { type: 'call', at: toInstant(TODAY, '09:00'), note: 'Logged' });
  await addActivity(store, { type: 'call', at: toInstant(TODAY, '15:00'), note: 'Planned' });

  expect((await loadToday()).appointments.items).toMatchObject([{ note: 'Planned' }]);
});

test('lists a deal past its close date before an idle one', async () => {
  await addDeal(store, { title: 'Closes today', expectedClose: TODAY });
  await addDeal(store, { title: 'Past close', expectedClose: '2027-01-11', value: 1 });
  setClock('2026-12-29');
  await addDeal(store, { title: 'Idle' });

  const { deals } = await loadToday();

  expect(deals.items).toMatchObject([{ title: 'Past close' }, { title: 'Idle' }]);
});

test('omits a won deal past its close date', async () => {
  await addDeal(store, { status: 'won', expectedClose: '2027-01-11' });

  expect(await countItems()).toEqual(NO_ITEMS);
});

test("omits a teammate's items from the user's own agenda", async () => {
  await addAgendaItems('teammate');

  expect(await countItems('mine')).toEqual(NO_ITEMS);
});

test("includes a teammate's items in the team's agenda", async () => {
  await addAgendaItems('teammate');

  expect(await countItems('team')).toMatchObject({ dueToday: 1, appointments: 1, deals: 1 });
});

test('omits the items of a deleted contact', async () => {
  const contactId = await addAgendaItems(store.userId);

  await deleteContacts(store, [contactId]);

  expect(await countItems()).toEqual(NO_ITEMS);
});

test('does not count a planned activity as recent', async () => {
  await addActivity(store, { at: toInstant(TODAY, '15:00') });

  const dateCounts = await countRecentActivities(store, { today: TODAY, scope: 'mine' });

  expect(dateCounts.at(-1)).toEqual({ date: TODAY, count: 0 });
});

test('counts the activities on each of the last seven days', async () => {
  for (const date of ['2027-01-05', '2027-01-06', TODAY, TODAY]) {
    await addActivity(store, { at: toInstant(date, '09:00') });
  }

  const dateCounts = await countRecentActivities(store, { today: TODAY, scope: 'mine' });

  expect(dateCounts.map(({ count }) => count)).toEqual([1, 0, 0, 0, 0, 0, 2]);
});
