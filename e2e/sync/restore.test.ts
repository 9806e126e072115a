import { deleteRecords, updateRecords } from '@/services/database/recordWrites';
import { listStages } from '@/services/database/repositories/stages';
import { findOrCreateTag } from '@/services/database/repositories/tags';
import { addActivity, addContact, addDeal, createTestStore } from '@dev/testing/testStore';
import { dropResponse, interceptRequestAt } from './support/interceptors';
import { runDatabaseCommand } from './support/serverDatabase';
import {
  createTeam,
  editContact,
  installAndRegister,
  installSecondDevice,
  startUpload,
  syncInOrder,
} from './support/team';
import type { TestDevice } from './support/TestDevice';

async function readServerRecords(device: TestDevice) {
  const newDevice = await installSecondDevice(device);
  await newDevice.syncWorkspace();
  return newDevice.readAllRecords();
}

test.each(['owner', 'member'] as const)(
  'returns every lost change with its original updatedAt when the %s syncs first',
  async (firstRole) => {
    const team = await createTeam();
    const { owner, member, contactId } = team;
    const [firstStage, secondStage] = await listStages(owner.store);
    const deal = await addDeal(owner.store, { contactId, stageId: secondStage!.id });
    const deletedContact = await addContact(owner.store);
    await syncInOrder(owner, member);
    await runDatabaseCommand('back-up');

    const tag = await findOrCreateTag(member.store, 'Key account');
    await editContact(member, contactId, { company: 'Harbor Tools', tagIds: [tag.id] });
    await addActivity(member.store);
    await deleteRecords(member.store, 'contact', [deletedContact.id]);
    await updateRecords(owner.store, 'deal', [deal.id], { stageId: firstStage!.id });
    await deleteRecords(owner.store, 'stage', [secondStage!.id]);
    await syncInOrder(member, owner, member);
    const expectedRecords = await owner.readAllRecords();

    await runDatabaseCommand('restore');
    await syncInOrder(team[firstRole], owner, member);

    expect(await readServerRecords(owner)).toEqual(expectedRecords);
    expect(await member.readAllRecords()).toEqual(expectedRecords);
    expect([await owner.attemptSync(), await member.attemptSync()]).toEqual(['synced', 'synced']);
  },
);

test('keeps both a lost edit and a pending edit from a device that never saw it', async () => {
  const { owner, member, contactId } = await createTeam();
  await runDatabaseCommand('back-up');
  await editContact(owner, contactId, { company: 'Harbor Tools' });
  await owner.syncWorkspace();
  await editContact(member, contactId, { firstName: 'Daniela' });

  await runDatabaseCommand('restore');
  await syncInOrder(member, owner, member);

  expect(await member.readRecord('contact', contactId)).toMatchObject({
    firstName: 'Daniela',
    company: 'Harbor Tools',
  });
});

test('finishes sending its copies after an interruption and a restart', async () => {
  const { owner } = await createTeam();
  await runDatabaseCommand('back-up');
  const lostContact = await addContact(owner.store);
  await owner.syncWorkspace();
  await runDatabaseCommand('restore');
  owner.interceptSync = interceptRequestAt(1, dropResponse);
  await owner.attemptSync();

  await owner.launchApp();

  expect(await owner.attemptSync()).toBe('synced');
  expect(await readServerRecords(owner)).toHaveProperty(lostContact.id, lostContact);
});

test('deletes nothing when the backup lacks the workspace', async () => {
  const owner = await installAndRegister('Maya Chen');
  await runDatabaseCommand('back-up');
  await startUpload(owner, (await createTestStore(owner.database)).workspaceId);
  await owner.syncWorkspace();
  const expectedRecords = await owner.readAllRecords();

  await runDatabaseCommand('restore');

  expect(await owner.attemptSync()).toBe('noAccess');
  expect(await owner.readAllRecords()).toEqual(expectedRecords);
});
