import { millisecondsInDay } from 'date-fns/constants';
import { updateSyncState } from '@/services/sync/syncState';
import { claimWorkspace } from '@/services/sync/workspaceClaim';
import { addActivity, addContact, addDeal, createTestStore } from '@dev/testing/testStore';
import { findRecord, listRecords } from '../recordReads';
import { deleteRecords } from '../recordWrites';
import { listDeletedRecords } from './deletedRecords';
import { purgeExpiredRecords } from './purge';

let store;
let contact;
let deal;
let activity;

beforeEach(async () => {
  store = await createTestStore();
  contact = await addContact(store);
  deal = await addDeal(store, { contactId: contact.id, title: 'Scanners' });
  activity = await addActivity(store, { contactId: contact.id, dealId: deal.id });
});

function advanceDays(dayCount) {
  return { ...store, getDeviceTime: () => Date.now() + dayCount * millisecondsInDay };
}

test('a deleted deal is listed with its contact and remaining days', async () => {
  await deleteRecords(store, 'deal', [deal.id]);

  expect(await listDeletedRecords(advanceDays(10.5))).toMatchObject([
    { entity: 'deal', summary: 'Scanners', firstName: 'Dana', remainingDays: 20 },
  ]);
});

test('a deleted contact stands for its records', async () => {
  await deleteRecords(store, 'activity', [activity.id]);
  await deleteRecords(store, 'contact', [contact.id]);

  expect(await listDeletedRecords(store)).toMatchObject([{ entity: 'contact', id: contact.id }]);
});

test('a purge keeps a record for 30 days', async () => {
  await deleteRecords(store, 'contact', [contact.id]);

  await purgeExpiredRecords(advanceDays(29.9));

  expect(await listRecords(store, 'contact')).toHaveLength(1);
});

test.each(['contact', 'deal', 'activity'])('purging a contact leaves no %s', async (entity) => {
  await deleteRecords(store, 'contact', [contact.id]);

  await purgeExpiredRecords(advanceDays(31));

  expect(await listRecords(store, entity)).toEqual([]);
});

test('the activities of a purged deal stay on the contact', async () => {
  await deleteRecords(store, 'deal', [deal.id]);

  await purgeExpiredRecords(advanceDays(31));

  expect(await findRecord(store, 'activity', activity.id)).toMatchObject({ dealId: null });
});

describe('a purge in a shared workspace', () => {
  beforeEach(async () => {
    await store.database.execute('UPDATE workspaces SET is_solo = 0');
    await claimWorkspace(store);
    await deleteRecords(store, 'contact', [contact.id]);
    await store.database.execute('DELETE FROM sync_ops');
  });

  function setLastSyncDay(dayCount) {
    const lastSyncAt = new Date(advanceDays(dayCount).getDeviceTime()).toISOString();
    return updateSyncState(store, { lastSyncAt });
  }

  test('erases what had expired at the last sync', async () => {
    await setLastSyncDay(31);

    await purgeExpiredRecords(advanceDays(31));

    expect(await listRecords(store, 'contact')).toEqual([]);
  });

  test('keeps the deals of a contact that a teammate may have restored', async () => {
    await setLastSyncDay(1);

    await purgeExpiredRecords(advanceDays(31));

    expect(await listRecords(store, 'deal')).toHaveLength(1);
  });

  test('erases nothing while changes are unsent', async () => {
    await setLastSyncDay(31);
    await deleteRecords(store, 'deal', [deal.id]);

    await purgeExpiredRecords(advanceDays(31));

    expect(await listRecords(store, 'contact')).toHaveLength(1);
  });
});
