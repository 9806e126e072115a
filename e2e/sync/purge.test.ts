import { deleteRecords } from '@/services/database/recordWrites';
import { listRejections } from '@/services/sync/rejections';
import { addContact } from '@dev/testing/testStore';
import { runDatabaseCommand } from './support/serverDatabase';
import { createTeam, editContact, syncInOrder } from './support/team';

/** The member works offline while a contact is deleted and purged, and then syncs. */
async function syncWithExpiredCursor() {
  const { owner, member, contactId: purgedId } = await createTeam();
  const { id: editedId } = await addContact(member.store);
  const { id: rejectedId } = await addContact(member.store, { emails: ['not an address'] });
  await member.syncWorkspace();
  await deleteRecords(owner.store, 'contact', [purgedId]);
  await owner.syncWorkspace();
  await runDatabaseCommand('purge-tombstones');

  const { id: createdId } = await addContact(member.store);
  await editContact(member, editedId, { company: 'Harbor Tools' });
  await editContact(member, purgedId, { company: 'Too late' });
  await syncInOrder(member, owner);
  return { owner, member, purgedId, editedId, rejectedId, createdId };
}

let scenario: Awaited<ReturnType<typeof syncWithExpiredCursor>>;

beforeAll(async () => {
  scenario = await syncWithExpiredCursor();
});

test('removes the purged record from the device', async () => {
  expect(await scenario.member.readRecord('contact', scenario.purgedId)).toBeUndefined();
});

test('does not restore the purged record on other devices', async () => {
  expect(await scenario.owner.readRecord('contact', scenario.purgedId)).toMatchObject({
    deleted: true,
  });
});

test('sends the pending edit', async () => {
  expect(await scenario.owner.readRecord('contact', scenario.editedId)).toMatchObject({
    company: 'Harbor Tools',
  });
});

test('keeps and sends the pending create', async () => {
  expect(await scenario.member.readRecord('contact', scenario.createdId)).toBeDefined();
  expect(await scenario.owner.readRecord('contact', scenario.createdId)).toBeDefined();
});

test('keeps the rejected create', async () => {
  expect(await scenario.member.readRecord('contact', scenario.rejectedId)).toBeDefined();
});

test('keeps the text of the edit of the purged record', async () => {
  expect(await listRejections(scenario.member.store, scenario.purgedId)).toMatchObject([
    { code: 'record_purged', payload: { company: 'Too late' } },
  ]);
});
