import type { ActivityFields } from '@/domain/activities/activity';
import { parseLocalDate } from '@/domain/dates';
import type { Deal } from '@/domain/deals/deal';
import { getFollowUpStatus } from '@/domain/deals/followUpStatus';
import { addActivity, addDeal, createTestStore } from '@dev/testing/testStore';
import { deleteRecords } from '../recordWrites';
import type { WorkspaceStore } from '../workspaceStore';
import { isIdleDeal, listDealSummaries } from './dealSummaries';

let store: WorkspaceStore;
let deal: Deal;

beforeEach(async () => {
  const creationTime = parseLocalDate('2027-03-01', '23:30').getTime();
  store = { ...(await createTestStore()), getDeviceTime: () => creationTime };
  deal = await addDeal(store);
});

function addDealActivity(fields: Partial<ActivityFields>) {
  return addActivity(store, { contactId: deal.contactId, dealId: deal.id, ...fields });
}

async function getSummary() {
  const [summary] = await listDealSummaries(store, { condition: undefined, order: [] });
  return summary!;
}

test('the next follow-up is the earliest open one', async () => {
  const deletedActivity = await addDealActivity({ followUpDue: '2027-03-02' });
  await deleteRecords(store, 'activity', [deletedActivity.id]);
  await addDealActivity({ followUpDue: '2027-03-03', followUpDone: true });
  await addDealActivity({ followUpDue: '2027-03-09' });
  await addDealActivity({ followUpDue: '2027-03-05' });

  expect((await getSummary()).nextFollowUpDue).toBe('2027-03-05');
});

describe.each([
  { name: '13 days without activity', today: '2027-03-14', activities: [], expected: 'none' },
  { name: '14 days without activity', today: '2027-03-15', activities: [], expected: 'idle' },
  {
    name: 'a recent activity',
    today: '2027-03-20',
    activities: [{ at: '2027-03-10T12:00:00.000Z' }],
    expected: 'none',
  },
  {
    name: 'a planned activity',
    today: '2027-03-20',
    activities: [{ at: '2027-04-10T12:00:00.000Z' }],
    expected: 'none',
  },
  {
    name: 'an overdue follow-up',
    today: '2027-03-20',
    activities: [{ followUpDue: '2027-03-19' }],
    expected: 'overdue',
  },
])('a deal with $name', ({ today, activities, expected }) => {
  beforeEach(() => Promise.all(activities.map(addDealActivity)));

  test(`has follow-up status ${expected}`, async () => {
    expect(getFollowUpStatus(await getSummary(), today)).toBe(expected);
  });

  test('matches isIdleDeal only if that status is idle', async () => {
    const idleDeals = await listDealSummaries(store, { condition: isIdleDeal(today), order: [] });

    expect(idleDeals).toHaveLength(expected === 'idle' ? 1 : 0);
  });
});
