import { removeMember } from '@/services/api/workspaces';
import { getMemberNamesByUserId, listMembers } from '@/services/database/repositories/members';
import { listVisibleWorkspaces } from '@/services/database/repositories/workspaces';
import { syncWorkspace } from '@/services/sync/syncWorkspace';
import { wipeWorkspace } from '@/services/sync/wipeWorkspace';
import { addContact } from '@dev/testing/testStore';
import { delayResponseUntil, interceptRequestAt, recordRequests } from './support/interceptors';
import {
  createOwner,
  createTeam,
  editContact,
  installAndRegister,
  joinWorkspace,
  openWorkspace,
  signIn,
  syncInOrder,
} from './support/team';
import type { TestDevice } from './support/TestDevice';

function removeFromWorkspace(owner: TestDevice, { id: userId }: { id: string }) {
  return removeMember(owner.apiClient, owner.workspaceId, { userId, reassignTo: owner.account.id });
}

async function dumpDatabase({ database }: TestDevice) {
  const tables = await database.execute("SELECT name FROM sqlite_master WHERE type = 'table'");
  const rows = await Promise.all(tables.map(([name]) => database.execute(`SELECT * FROM ${name}`)));
  return JSON.stringify(rows);
}

describe('a removed member', () => {
  test('loses every row of the workspace', async () => {
    const { owner, member, contactId } = await createTeam();
    await editContact(member, contactId, { company: 'Unsent' });
    await removeFromWorkspace(owner, member.account);

    await member.attemptSync();

    expect(await dumpDatabase(member)).not.toContain(owner.workspaceId);
    expect(member.wipedWorkspaces).toMatchObject([{ name: 'Test workspace' }]);
  });

  test('loses the preferences of that workspace only', async () => {
    const { owner, member } = await createTeam();
    member.preferences.setState({ [`${owner.workspaceId}/filter`]: {}, language: 'de' });
    await removeFromWorkspace(owner, member.account);

    await member.attemptSync();

    expect(member.preferences.getState()).toEqual({ language: 'de' });
  });

  test('keeps their other workspaces', async () => {
    const [owner, member] = [await createOwner(), await createOwner()];
    const ownWorkspaceId = member.workspaceId;
    const ownRecords = await member.readAllRecords();
    await joinWorkspace(member, owner);
    await removeFromWorkspace(owner, member.account);

    await member.attemptSync();

    member.workspaceId = ownWorkspaceId;
    expect(await member.readAllRecords()).toEqual(ownRecords);
  });

  test('stores nothing from a response that arrives after the wipe', async () => {
    const { owner, member, contactId } = await createTeam();
    await editContact(member, contactId, { company: 'Harbor Tools' });
    const wipeDuringRequest = delayResponseUntil(async () => {
      await removeFromWorkspace(owner, member.account);
      await wipeWorkspace(member.store, member.preferences);
    });
    member.interceptSync = interceptRequestAt(0, wipeDuringRequest);

    await expect(member.syncWorkspace()).rejects.toMatchObject({ code: 'membership_ended' });

    expect(await member.readAllRecords()).toEqual({});
  });

  test('is still named on the other devices', async () => {
    const { owner, member } = await createTeam();
    await removeFromWorkspace(owner, member.account);

    await owner.syncWorkspace();

    expect(await listMembers(owner.store)).toMatchObject([{ userId: owner.account.id }]);
    expect(await getMemberNamesByUserId(owner.store)).toHaveProperty(
      member.account.id,
      'Luis Ortega',
    );
  });
});

describe('another account on the device', () => {
  test('does not see the workspaces of the first account', async () => {
    const device = await createOwner();

    await signIn(device, (await installAndRegister('Priya Nair')).account);

    expect(await listVisibleWorkspaces(device.database, device.account.id)).toEqual([]);
  });

  test('does not lend its token to a sync of the first account', async () => {
    const { owner, member } = await createTeam();
    const firstAccountStore = member.store;
    const requests = recordRequests(member);

    await signIn(member, owner.account);

    await expect(syncWorkspace(firstAccountStore, member)).rejects.toMatchObject({ status: 401 });
    expect(requests).toEqual([]);
  });
});

describe('two members on one device', () => {
  /** The member leaves an edit and a create unsent, and the owner signs in on the same device. */
  async function switchAccountWithUnsentChanges() {
    const { owner, member: device, contactId } = await createTeam();
    const firstAccount = device.account;
    await editContact(device, contactId, { company: 'Unsent' });
    const unsentContact = await addContact(device.store, { company: 'Unsent' });
    await switchAccount(device, owner.account);
    return { owner, device, firstAccount, contactId, unsentContact };
  }

  async function switchAccount(device: TestDevice, account: { email: string }) {
    await signIn(device, account);
    await openWorkspace(device, device.workspaceId);
  }

  test('hides the unsent changes of the first before the second syncs', async () => {
    const { device } = await switchAccountWithUnsentChanges();

    expect(JSON.stringify(await device.readAllRecords())).not.toContain('Unsent');
  });

  test('does not upload the unsent changes of the first when the second syncs', async () => {
    const { owner, device } = await switchAccountWithUnsentChanges();
    const expectedRecords = await owner.readAllRecords();

    await syncInOrder(device, owner);

    expect(await device.readAllRecords()).toEqual(expectedRecords);
    expect(await owner.readAllRecords()).toEqual(expectedRecords);
  });

  test('shows the unsent changes again when the first returns', async () => {
    const { device, firstAccount, contactId, unsentContact } =
      await switchAccountWithUnsentChanges();
    await device.syncWorkspace();

    await switchAccount(device, firstAccount);

    expect(await device.readRecord('contact', contactId)).toMatchObject({ company: 'Unsent' });
    expect(await device.readRecord('contact', unsentContact.id)).toEqual(unsentContact);
  });

  test('refuses a write from a store of the first', async () => {
    const { device, firstAccount } = await switchAccountWithUnsentChanges();

    const write = addContact({ ...device.store, userId: firstAccount.id });

    await expect(write).rejects.toThrow('has not claimed');
  });

  test('keeps the unsent changes of one when the other is removed', async () => {
    const { owner, device, firstAccount } = await switchAccountWithUnsentChanges();
    const ownerContact = await addContact(device.store);
    await switchAccount(device, firstAccount);
    await removeFromWorkspace(owner, firstAccount);
    await device.attemptSync();

    await switchAccount(device, owner.account);
    await syncInOrder(device, owner);

    expect(await owner.readRecord('contact', ownerContact.id)).toEqual(ownerContact);
    expect(await dumpDatabase(device)).not.toContain('Unsent');
  });
});
