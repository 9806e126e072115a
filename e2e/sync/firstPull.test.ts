import { dropRequest, interceptRequestAt, recordRequests } from './support/interceptors';
import { addContacts, createOwner, installSecondDevice } from './support/team';
import type { TestDevice } from './support/TestDevice';

const PAGE_RECORD_COUNT = 2500;

let owner: TestDevice;

beforeAll(async () => {
  owner = await createOwner();
  await addContacts(owner, PAGE_RECORD_COUNT + 500);
  await owner.syncWorkspace();
});

async function killDuringSecondPage(device: TestDevice) {
  const requests = recordRequests(device);
  device.killAppAt((sql) => requests.length === 2 && sql === 'COMMIT');
  await expect(device.syncWorkspace()).rejects.toThrow('killed');
  await device.launchApp();
}

test('pulls every page', async () => {
  const device = await installSecondDevice(owner);

  expect(await device.attemptSync()).toBe('synced');
  expect(await device.readAllRecords()).toEqual(await owner.readAllRecords());
});

test('reports the progress of an unfinished first pull', async () => {
  const device = await installSecondDevice(owner);
  device.interceptSync = interceptRequestAt(1, dropRequest);

  await device.attemptSync();

  expect(device.activity.getState().pullProgress).toBeCloseTo(0.83);
  expect(await device.readSummary()).toMatchObject({ isFirstPull: true, lastSyncAt: null });
});

test('keeps only whole pages when the app is killed', async () => {
  const device = await installSecondDevice(owner);

  await killDuringSecondPage(device);

  expect(Object.keys(await device.readAllRecords())).toHaveLength(PAGE_RECORD_COUNT);
});

test('continues with the interrupted page after the app was killed', async () => {
  const device = await installSecondDevice(owner);
  await killDuringSecondPage(device);
  const requests = recordRequests(device);

  await device.syncWorkspace();

  expect(requests).toHaveLength(1);
  expect(await device.readAllRecords()).toEqual(await owner.readAllRecords());
});
