import { deleteWorkspace } from '@/services/api/workspaces';
import type { SyncScheduler } from '@/services/sync/syncScheduler';
import { waitUntil } from './support/polling';
import { createTeam, editContact } from './support/team';
import type { TestDevice } from './support/TestDevice';

const schedulers: SyncScheduler[] = [];

async function startSchedulers(...devices: TestDevice[]) {
  schedulers.push(...devices.map((device) => device.startScheduler()));
  await Promise.all(schedulers.map((scheduler) => scheduler.requestSync()));
}

afterEach(() => schedulers.splice(0).forEach((scheduler) => scheduler.stopScheduler()));

test('delivers an edit to another device without a manual sync', async () => {
  const { owner, member, contactId } = await createTeam();
  await startSchedulers(owner, member);
  const { revision } = member.activity.getState();

  await editContact(owner, contactId, { company: 'Harbor Tools' });
  await waitUntil(() => member.activity.getState().revision !== revision);

  expect(await member.readRecord('contact', contactId)).toMatchObject({ company: 'Harbor Tools' });
});

test('wipes a deleted workspace without a manual sync', async () => {
  const { owner, member } = await createTeam();
  await startSchedulers(member);

  await deleteWorkspace(owner.apiClient, owner.workspaceId);
  await waitUntil(() => member.wipedWorkspaces.length > 0);

  expect(await member.readAllRecords()).toEqual({});
});
