import { transferOwnership } from '@/services/api/workspaces';
import { updateRecords } from '@/services/database/recordWrites';
import { listStages } from '@/services/database/repositories/stages';
import { discardRejections, retryRejections } from '@/services/sync/rejectionResolution';
import { listRejections } from '@/services/sync/rejections';
import { addContact, addDeal } from '@dev/testing/testStore';
import { createTeam, editContact, syncInOrder } from './support/team';

describe('a rejected edit', () => {
  async function createTeamWithForbiddenEdit() {
    const team = await createTeam();
    const stage = (await listStages(team.member.store))[0]!;
    await updateRecords(team.member.store, 'stage', [stage.id], { name: 'Prospect' });
    return { ...team, stage };
  }

  test('does not block the ops behind it', async () => {
    const { owner, member, contactId } = await createTeamWithForbiddenEdit();
    await editContact(member, contactId, { company: 'Harbor Tools' });

    await syncInOrder(member, owner);

    expect(await owner.readRecord('contact', contactId)).toMatchObject({ company: 'Harbor Tools' });
  });

  test('returns the record to the state on the server', async () => {
    const { member, stage } = await createTeamWithForbiddenEdit();

    await member.syncWorkspace();

    expect(await member.readRecord('stage', stage.id)).toEqual(stage);
  });

  test('is kept with its text and its reason', async () => {
    const { member } = await createTeamWithForbiddenEdit();

    expect(await member.attemptSync()).toBe('rejected');
    expect(await listRejections(member.store)).toMatchObject([
      { code: 'owner_required', payload: { name: 'Prospect' } },
    ]);
  });

  test('is applied by a retry once it is permitted', async () => {
    const { owner, member, stage } = await createTeamWithForbiddenEdit();
    await member.syncWorkspace();
    await transferOwnership(owner.apiClient, owner.workspaceId, { userId: member.account.id });

    await retryRejections(member.store, await listRejections(member.store));
    await syncInOrder(member, owner);

    expect(await owner.readRecord('stage', stage.id)).toMatchObject({ name: 'Prospect' });
    expect(await listRejections(member.store)).toEqual([]);
  });

  test('is queued once when it is retried twice', async () => {
    const { member } = await createTeamWithForbiddenEdit();
    await member.syncWorkspace();
    const rejections = await listRejections(member.store);

    await retryRejections(member.store, rejections);
    await retryRejections(member.store, rejections);

    expect(await member.readSummary()).toMatchObject({ pendingOpCount: 1 });
  });

  test('leaves the record in place when it is discarded', async () => {
    const { member, stage } = await createTeamWithForbiddenEdit();
    await member.syncWorkspace();

    await discardRejections(member.store, await listRejections(member.store));

    expect(await member.attemptSync()).toBe('synced');
    expect(await member.readRecord('stage', stage.id)).toEqual(stage);
  });
});

describe('a rejected create', () => {
  async function createTeamWithRejectedContact() {
    const team = await createTeam();
    const contact = await addContact(team.member.store, { emails: ['not an address'] });
    await addDeal(team.member.store, { contactId: contact.id });
    await team.member.syncWorkspace();
    return { ...team, contact };
  }

  test('stays on the device', async () => {
    const { member, contact } = await createTeamWithRejectedContact();

    expect(await member.readRecord('contact', contact.id)).toEqual(contact);
    expect(await listRejections(member.store)).toMatchObject([
      { entity: 'contact', code: 'invalid_payload' },
      { entity: 'deal', code: 'invalid_reference' },
    ]);
  });

  test('is sent with its correction and its dependent records by a retry', async () => {
    const { owner, member, contact } = await createTeamWithRejectedContact();
    await editContact(member, contact.id, { emails: ['dana@example.com'] });
    await member.syncWorkspace();

    await retryRejections(member.store, await listRejections(member.store));
    await syncInOrder(member, owner);

    expect(await owner.readAllRecords()).toEqual(await member.readAllRecords());
    expect(await listRejections(member.store)).toEqual([]);
  });

  test('causes no new rejection when it is corrected and retried offline', async () => {
    const { member, contact } = await createTeamWithRejectedContact();
    await editContact(member, contact.id, { emails: ['dana@example.com'] });

    await retryRejections(member.store, await listRejections(member.store));

    expect(await member.attemptSync()).toBe('synced');
  });

  test('leaves the device when it is discarded', async () => {
    const { owner, member } = await createTeamWithRejectedContact();

    await discardRejections(member.store, await listRejections(member.store));

    expect(await member.readAllRecords()).toEqual(await owner.readAllRecords());
  });
});
