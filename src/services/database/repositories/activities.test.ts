import { getLinkedRecord } from '@/domain/activities/activity';
import { addActivity, addContact, addDeal, createTestStore } from '@dev/testing/testStore';
import { deleteRecords } from '../recordWrites';
import type { WorkspaceStore } from '../workspaceStore';
import { deleteActivity, updateActivity } from './activities';
import { listOpenFollowUps, listTimeline } from './activityList';
import { deleteContacts } from './contacts';

const LIMIT = 10;

let store: WorkspaceStore;
let contactId: string;

beforeEach(async () => {
  store = await createTestStore();
  contactId = (await addContact(store)).id;
});

describe('listTimeline', () => {
  test('lists the latest activity first', async () => {
    await addActivity(store, { contactId, at: '2027-01-05T10:00:00.000Z', note: 'Later' });
    await addActivity(store, { contactId, at: '2027-01-04T10:00:00.000Z', note: 'Earlier' });

    const timeline = await listTimeline(store, { contactId }, LIMIT);

    expect(timeline).toMatchObject([{ note: 'Later' }, { note: 'Earlier' }]);
  });

  test('lists only the linked activities for a deal', async () => {
    const { id: dealId } = await addDeal(store, { contactId });
    await addActivity(store, { contactId, dealId });
    await addActivity(store, { contactId });

    expect(await listTimeline(store, { contactId, dealId }, LIMIT)).toMatchObject([{ dealId }]);
  });

  test('links the activity of a deleted deal to its contact', async () => {
    const { id: dealId } = await addDeal(store, { contactId });
    await addActivity(store, { contactId, dealId });

    await deleteRecords(store, 'deal', [dealId]);

    const timeline = await listTimeline(store, { contactId }, LIMIT);
    expect(timeline.map(getLinkedRecord)).toEqual([{ entity: 'contact', id: contactId }]);
  });

  test('hides a deleted activity', async () => {
    const { id } = await addActivity(store, { contactId });

    await deleteActivity(store, id);

    expect(await listTimeline(store, { contactId }, LIMIT)).toEqual([]);
  });

  test('hides the activities of a deleted contact', async () => {
    await addActivity(store, { contactId });

    await deleteContacts(store, [contactId]);

    expect(await listTimeline(store, { contactId }, LIMIT)).toEqual([]);
  });
});

describe('a completed follow-up', () => {
  const COMPLETED = { followUpDue: '2027-03-01', followUpDone: true };

  test('reopens when it gets a new date', async () => {
    const { id } = await addActivity(store, { contactId, ...COMPLETED });

    await updateActivity(store, { id, changes: { followUpDue: '2027-03-08' } });

    expect(await listOpenFollowUps(store, { contactId })).toMatchObject([{ id }]);
  });

  test('stays completed when its note is edited', async () => {
    const { id } = await addActivity(store, { contactId, ...COMPLETED });

    await updateActivity(store, { id, changes: { note: 'Sent the quote' } });

    expect(await listOpenFollowUps(store, { contactId })).toEqual([]);
  });
});
