import { millisecondsInHour } from 'date-fns/constants';
import { changePassword } from '@/services/api/account';
import { evictRecords } from '@/services/sync/localRecords';
import { updateSyncState } from '@/services/sync/syncState';
import { addActivity } from '@dev/testing/testStore';
import { delayResponseUntil, interceptRequestAt } from './support/interceptors';
import {
  createTeam,
  editContact,
  installSecondDevice,
  PASSWORD,
  signIn,
  syncInOrder,
} from './support/team';
import type { SyncInterceptor } from './support/TestDevice';

test.each([
  ['HTML', '<html>Accept the terms</html>'],
  ['JSON', { success: true }],
  ['null', null],
])('keeps the queue when a captive portal answers 200 with %s', async (_format, body) => {
  const { owner, contactId } = await createTeam();
  await editContact(owner, contactId, { company: 'Harbor Tools' });
  owner.interceptSync = async () => body;

  expect(await owner.attemptSync()).toBe('unreachable');
  expect(await owner.readSummary()).toMatchObject({ pendingOpCount: 1 });
});

test('pulls a page again after SQLite failed to store it', async () => {
  const { owner, member, contactId } = await createTeam();
  await editContact(owner, contactId, { company: 'Harbor Tools' });
  await owner.syncWorkspace();
  member.interceptStatement = (sql) => {
    if (sql.startsWith('INSERT OR REPLACE INTO contacts')) {
      throw new Error('SQLITE_FULL: database or disk is full');
    }
  };
  expect(await member.attemptSync()).toBe('storage');

  member.interceptStatement = null;

  expect(await member.attemptSync()).toBe('synced');
  expect(await member.readRecord('contact', contactId)).toMatchObject({ company: 'Harbor Tools' });
});

describe('tokens', () => {
  test('refreshes an access token that expires between two requests of a sync', async () => {
    const { owner, contactId } = await createTeam();
    const postSpy = jest.spyOn(owner.apiClient, 'post');
    const expireToken = delayResponseUntil(async () => {
      await editContact(owner, contactId, { company: 'Harbor Tools' });
      owner.clockSkewMs = millisecondsInHour;
    });
    owner.interceptSync = interceptRequestAt(0, expireToken);

    expect(await owner.attemptSync()).toBe('synced');
    expect(postSpy).toHaveBeenCalledWith('/auth/refresh', expect.anything());
  });

  async function createTeamWithRevokedSession() {
    const team = await createTeam();
    await editContact(team.member, team.contactId, { company: 'Harbor Tools' });
    const { apiClient } = await installSecondDevice(team.member);
    await changePassword(apiClient, { currentPassword: PASSWORD, newPassword: PASSWORD });
    return team;
  }

  test('asks for sign-in and keeps all data after a 401', async () => {
    const { member } = await createTeamWithRevokedSession();
    const expectedRecords = await member.readAllRecords();

    expect(await member.attemptSync()).toBe('signInRequired');
    expect(await member.readAllRecords()).toEqual(expectedRecords);
  });

  test('sends the queue after the user signs in again', async () => {
    const { owner, member, contactId } = await createTeamWithRevokedSession();
    await member.attemptSync();

    await signIn(member, member.account);
    await syncInOrder(member, owner);

    expect(await owner.readRecord('contact', contactId)).toMatchObject({ company: 'Harbor Tools' });
  });
});

describe('an app older than its server', () => {
  const addUnknownData: SyncInterceptor = async (forwardRequest) => {
    const { changes, ...response } = await forwardRequest();
    const contacts = changes.contacts.map((contact) => ({ ...contact, birthday: '1990-05-01' }));
    return { ...response, quota: 5, changes: { ...changes, contacts, quotes: [{ id: 'quote' }] } };
  };

  test('stores the known part of a response with unknown fields and entities', async () => {
    const { owner } = await createTeam();
    const oldApp = await installSecondDevice(owner);
    oldApp.interceptSync = addUnknownData;

    await oldApp.syncWorkspace();

    expect(await oldApp.readAllRecords()).toEqual(await owner.readAllRecords());
  });

  /** Leaves the member's device as a version without companies and activities would. */
  async function createTeamWithOldApp() {
    const team = await createTeam({ company: 'Harbor Tools' });
    const { owner, member, contactId } = team;
    const activity = await addActivity(owner.store, { contactId });
    await syncInOrder(owner, member);
    await member.database.execute('UPDATE contacts SET company = NULL');
    await evictRecords(member.store, [{ entity: 'activity', entityId: activity.id }]);
    return team;
  }

  test('leaves a field that it does not store intact when it edits the record', async () => {
    const { owner, member, contactId } = await createTeamWithOldApp();

    await editContact(member, contactId, { firstName: 'Daniela' });
    await syncInOrder(member, owner);

    expect(await owner.readRecord('contact', contactId)).toMatchObject({
      firstName: 'Daniela',
      company: 'Harbor Tools',
    });
  });

  test('pulls the fields and entities that it skipped after it is updated', async () => {
    const { owner, member } = await createTeamWithOldApp();
    await updateSyncState(member.store, { schemaSignature: 'contact(firstName,lastName)' });

    await member.launchApp();
    await member.syncWorkspace();

    expect(await member.readAllRecords()).toEqual(await owner.readAllRecords());
  });

  test('pulls everything again when the server no longer reads its cursor', async () => {
    const { member } = await createTeam();
    await updateSyncState(member.store, { cursor: 'retired format' });

    expect(await member.attemptSync()).toBe('synced');
  });
});
