import { syncWorkspace } from '@/services/sync/syncWorkspace';
import {
  delayResponseUntil,
  dropRequest,
  interceptRequestAt,
  recordRequests,
} from './support/interceptors';
import { addContacts, createOwner, installSecondDevice } from './support/team';
import type { TestDevice } from './support/TestDevice';

const PAGE_RECORD_COUNT = 2500;

let owner: TestDevice;

beforeAll(async () => {
  owner = await createOwner();
  await addContacts(owner, PAGE_RECORD_COUNT + 500);
});

beforeEach(() => owner.syncWorkspace());

async function killDuringSecondPage(device: TestDevice) {
  const onResponse = () => device.killAppAt((sql) => sql === 'COMMIT');
  await expect(syncWorkspace(device.store, { ...device, onResponse })).rejects.toThrow('killed');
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

test('requests the second page before it has stored the first', async () => {
  const device = await installSecondDevice(owner);
  const requests = recordRequests(device);
  const requestCounts: number[] = [];

  await syncWorkspace(device.store, {
    ...device,
    onResponse: () => requestCounts.push(requests.length),
  });

  expect(requestCounts).toEqual([2, 2]);
});

test('pushes an edit made during one page with the request for the next', async () => {
  const device = await installSecondDevice(owner);
  const opCounts: number[] = [];
  const editDuringFirstPage = interceptRequestAt(
    0,
    delayResponseUntil(() => addContacts(device, 1)),
  );
  device.interceptSync = (forwardRequest, request) => {
    opCounts.push(request.ops.length);
    return editDuringFirstPage(forwardRequest, request);
  };

  await device.syncWorkspace();

  expect(opCounts).toEqual([0, 1]);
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
