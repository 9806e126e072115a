import { calculateProgress } from '@/domain/sync/syncStatus';
import { deleteRecords, updateRecords } from '@/services/database/recordWrites';
import { findWorkspace } from '@/services/database/repositories/workspaces';
import { listWorkspaceIdsWithPendingOps } from '@/services/sync/syncSummary';
import { createDemoWorkspace } from '@dev/demo/demoTerritory';
import { addActivity, addDeal, createTestStore } from '@dev/testing/testStore';
import { dropResponse, interceptRequestAt, recordRequests } from './support/interceptors';
import {
  addContacts,
  installAndRegister,
  installSecondDevice,
  startUpload,
  syncInOrder,
} from './support/team';

async function createSoloDevice() {
  const device = await installAndRegister('Maya Chen');
  const soloStore = await createTestStore(device.database);
  const { id: dealId, contactId } = await addDeal(soloStore);
  await addActivity(soloStore, { contactId, dealId });
  return { device, soloStore, contactId };
}

test('leaves a solo workspace out of sync until it is uploaded', async () => {
  const { device, soloStore } = await createSoloDevice();
  expect(await listWorkspaceIdsWithPendingOps(device.database, device.account.id)).toEqual([]);

  await startUpload(device, soloStore.workspaceId);

  expect(await listWorkspaceIdsWithPendingOps(device.database, device.account.id)).toEqual([
    soloStore.workspaceId,
  ]);
});

test('uploads the demo territory unchanged', async () => {
  const device = await installAndRegister('Maya Chen');
  const counts = { contactCount: 100, dealCount: 50, activityCount: 200 };
  await startUpload(device, (await createDemoWorkspace(device.database, counts)).workspaceId);
  const expectedRecords = await device.readAllRecords();
  const secondDevice = await installSecondDevice(device);

  await syncInOrder(device, secondDevice);

  expect(await secondDevice.readAllRecords()).toEqual(expectedRecords);
});

test('replaces the local user id with the id of the account', async () => {
  const { device, soloStore, contactId } = await createSoloDevice();

  await startUpload(device, soloStore.workspaceId);

  expect(JSON.stringify(await device.readAllRecords())).not.toContain(soloStore.userId);
  expect(await device.readRecord('contact', contactId)).toMatchObject({
    ownerId: device.account.id,
  });
});

test('sends one create per record, referenced records first', async () => {
  const { device, soloStore, contactId } = await createSoloDevice();
  await updateRecords(soloStore, 'contact', [contactId], { company: 'Harbor Tools' });
  await startUpload(device, soloStore.workspaceId);
  const requests = recordRequests(device);

  await device.syncWorkspace();

  const entities = requests[0]?.ops.map((op) => op.entity);
  expect(entities).toEqual([...Array(5).fill('stage'), 'contact', 'deal', 'activity']);
});

test('uploads a deleted contact as deleted, with its records', async () => {
  const { device, soloStore, contactId } = await createSoloDevice();
  await deleteRecords(soloStore, 'contact', [contactId]);

  await startUpload(device, soloStore.workspaceId);

  expect(await device.attemptSync()).toBe('synced');
  expect(await device.readRecord('contact', contactId)).toMatchObject({ deleted: true });
});

test('leaves the workspace solo when the app is killed while it queues the records', async () => {
  const { device, soloStore } = await createSoloDevice();
  device.killAppAt((sql) => sql === 'COMMIT');
  await expect(startUpload(device, soloStore.workspaceId)).rejects.toThrow('killed');

  await device.launchApp();

  expect(await findWorkspace(device.database, soloStore.workspaceId)).toMatchObject({
    isSolo: true,
  });
});

describe('an interrupted upload', () => {
  async function interruptUpload() {
    const { device, soloStore } = await createSoloDevice();
    await addContacts({ store: soloStore }, 1242);
    await startUpload(device, soloStore.workspaceId);
    device.interceptSync = interceptRequestAt(1, dropResponse);
    await device.attemptSync();
    await device.launchApp();
    return device;
  }

  test('reports its progress after a restart', async () => {
    const device = await interruptUpload();

    expect(calculateProgress(await device.readSummary(), device.activity.getState())).toBe(0.8);
  });

  test('resumes with the unacknowledged records', async () => {
    const device = await interruptUpload();
    const requests = recordRequests(device);

    expect(await device.attemptSync()).toBe('synced');
    expect(requests.map((request) => request.ops.length)).toEqual([250]);
  });
});
