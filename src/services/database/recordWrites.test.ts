import { addContact, createTestStore } from '@dev/testing/testStore';
import { findRecord, listRecords } from './recordReads';
import { deleteRecords, restoreRecords, updateRecords } from './recordWrites';
import { syncOps } from './schema/syncOps';
import { runTransaction } from './workspaceStore';

async function getLastOp(store) {
  return (await store.database.orm.select().from(syncOps).orderBy(syncOps.sequence)).at(-1);
}

let store;
let contact;

beforeEach(async () => {
  store = await createTestStore();
  contact = await addContact(store, { firstName: 'Dana', company: 'Acme', tagIds: ['a', 'b'] });
});

test('a create queues every field', async () => {
  expect(await getLastOp(store)).toMatchObject({
    entity: 'contact',
    entityId: contact.id,
    op: 'upsert',
    payload: { firstName: 'Dana', company: 'Acme', tagIds: ['a', 'b'], phones: [] },
  });
});

test('an edit queues only the changed fields', async () => {
  await updateRecords(store, 'contact', [contact.id], { firstName: 'Dana', company: 'Apex' });

  expect((await getLastOp(store)).payload).toEqual({ company: 'Apex' });
});

test('an edit that changes nothing queues no op', async () => {
  const createOp = await getLastOp(store);

  await updateRecords(store, 'contact', [contact.id], { firstName: 'Dana' });

  expect(await getLastOp(store)).toEqual(createOp);
});

test('a tag edit queues the added and removed tags', async () => {
  await updateRecords(store, 'contact', [contact.id], { tagIds: ['b', 'c'] });

  expect((await getLastOp(store)).payload).toEqual({ addedTagIds: ['c'], removedTagIds: ['a'] });
});

test('an edit is stamped after the stored record when the clock is behind', async () => {
  await updateRecords({ ...store, getDeviceTime: () => 0 }, 'contact', [contact.id], {
    company: 'Apex',
  });

  const { updatedAt } = await findRecord(store, 'contact', contact.id);
  expect(Date.parse(updatedAt)).toBe(Date.parse(contact.updatedAt) + 1);
});

test('a delete keeps a tombstone', async () => {
  await deleteRecords(store, 'contact', [contact.id]);

  expect(await listRecords(store, 'contact')).toMatchObject([{ firstName: 'Dana', deleted: true }]);
});

test('a restore queues an explicit deleted flag', async () => {
  await deleteRecords(store, 'contact', [contact.id]);

  await restoreRecords(store, 'contact', [contact.id]);

  expect(await getLastOp(store)).toMatchObject({ op: 'upsert', payload: { deleted: false } });
});

test('the row is unchanged when its op cannot be stored', async () => {
  await store.database.execute('DROP TABLE sync_ops');

  await updateRecords(store, 'contact', [contact.id], { company: 'Apex' }).catch(() => undefined);

  expect(await findRecord(store, 'contact', contact.id)).toEqual(contact);
});

test('a rollback keeps a concurrent write', async () => {
  const failingTransaction = runTransaction(store, async (transaction) => {
    await addContact(transaction, { firstName: 'Discarded' });
    throw new Error('rollback');
  });

  await Promise.allSettled([failingTransaction, addContact(store, { firstName: 'Emre' })]);

  const records = await listRecords(store, 'contact');
  expect(records.map((record) => record.firstName).sort()).toEqual(['Dana', 'Emre']);
});

test('subscribers are notified once per transaction', async () => {
  const listener = jest.fn();
  store.database.subscribe(listener);

  await runTransaction(store, async (transaction) => {
    await addContact(transaction);
    await addContact(transaction);
  });

  expect(listener.mock.calls).toEqual([[new Set(['contact', 'syncOp'])]]);
});

test('a record is not visible from another workspace', async () => {
  const otherStore = await createTestStore(store.database);

  expect(await findRecord(otherStore, 'contact', contact.id)).toBeNull();
});
