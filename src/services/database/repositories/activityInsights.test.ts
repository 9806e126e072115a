import { parseLocalDate } from '@/domain/dates';
import { addActivity, createTestStore } from '@dev/testing/testStore';
import { deleteRecords } from '../recordWrites';
import { members } from '../schema/workspaces';
import type { WorkspaceStore } from '../workspaceStore';
import {
  countFigureActivities,
  getActivityInsights,
  listFigureActivities,
} from './activityInsights';

const SUNDAY = 0;
const MONDAY = 1;
const CRITERIA = { range: { firstDate: '2027-01-01', lastDate: '2027-01-12' }, authorId: null };

let store: WorkspaceStore;

beforeEach(async () => {
  const getDeviceTime = () => parseLocalDate('2027-01-12', '10:00').getTime();
  store = { ...(await createTestStore()), getDeviceTime };
});

function addActivityAt(date: string, time = '09:00', authorId = 'nora') {
  return addActivity(store, { at: parseLocalDate(date, time).toISOString(), authorId });
}

test.each([
  ['Monday', MONDAY, [0, 1, 1]],
  ['Sunday', SUNDAY, [0, 0, 2]],
] as const)(
  'counts by weeks that start at local midnight on %s',
  async (_name, weekStartsOn, expectedCounts) => {
    await addActivityAt('2027-01-10', '23:59');
    await addActivityAt('2027-01-11', '00:00');

    const { weeks } = await getActivityInsights(store, CRITERIA, weekStartsOn);

    expect(weeks.map((week) => week.activityCount)).toEqual(expectedCounts);
  },
);

test('excludes the days of the first week that precede the period', async () => {
  await addActivityAt('2026-12-31', '23:59');

  expect((await getActivityInsights(store, CRITERIA, MONDAY)).activityCount).toBe(0);
});

test('excludes planned activities', async () => {
  await addActivityAt('2027-01-12', '10:00');
  await addActivityAt('2027-01-12', '10:01');

  expect((await getActivityInsights(store, CRITERIA, MONDAY)).activityCount).toBe(1);
});

test('excludes the activities of a deleted contact', async () => {
  const { contactId } = await addActivityAt('2027-01-05');
  await deleteRecords(store, 'contact', [contactId]);

  expect((await getActivityInsights(store, CRITERIA, MONDAY)).activityCount).toBe(0);
});

test('lists a member without activities, then an author who is no longer a member', async () => {
  await store.database.orm.insert(members).values({
    workspaceId: store.workspaceId,
    userId: 'tom',
    email: 'tom@acme.test',
    name: 'Tom Okafor',
    role: 'owner',
    joinedAt: '2026-01-01T00:00:00.000Z',
  });
  await addActivityAt('2027-01-05');

  expect((await getActivityInsights(store, CRITERIA, MONDAY)).authors).toMatchObject([
    { authorId: 'tom', activityCount: 0 },
    { authorId: 'nora', activityCount: 1 },
  ]);
});

test('filters by author', async () => {
  await addActivityAt('2027-01-05', '09:00', 'nora');
  await addActivityAt('2027-01-05', '09:00', 'tom');

  const insights = await getActivityInsights(store, { ...CRITERIA, authorId: 'tom' }, MONDAY);

  expect(insights).toMatchObject({ activityCount: 1, authors: [{ authorId: 'tom' }] });
});

test('the list of every figure agrees with its count', async () => {
  for (const date of ['2026-12-31', '2027-01-01', '2027-01-10', '2027-01-11', '2027-01-12']) {
    await addActivityAt(date, '00:00', 'nora');
    await addActivityAt(date, '23:59', 'tom');
  }
  await deleteRecords(store, 'contact', [(await addActivityAt('2027-01-05')).contactId]);
  const insights = await getActivityInsights(store, CRITERIA, MONDAY);
  const figures = [insights, ...insights.weeks].flatMap((total) => [total, ...total.authors]);

  for (const { criteria, activityCount } of figures) {
    expect(await listFigureActivities(store, criteria)).toHaveLength(activityCount);
    expect(await countFigureActivities(store, criteria)).toBe(activityCount);
  }
});
