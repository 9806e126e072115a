import type { GeocodeMatch } from '@/domain/contacts/position';
import { ApiError } from '@/services/api/apiError';
import { findRecord } from '@/services/database/recordReads';
import { setManualPosition } from '@/services/database/repositories/contactPositions';
import { updateContact } from '@/services/database/repositories/contacts';
import type { WorkspaceStore } from '@/services/database/workspaceStore';
import { RETRY_INTERVAL_MS } from '@/services/retryingQueue';
import { createFakeConnectivity, type FakeConnectivity } from '@dev/fakes/fakeConnectivity';
import { addContact, buildAddress, createTestStore } from '@dev/testing/testStore';
import type { GeocodeFunction } from './geocodePendingAddresses';
import { startGeocodeQueue } from './geocodeQueue';

const MATCH: GeocodeMatch = { lat: 52.5, lng: 13.4, precision: 'address' };
const RESPONSE_DELAY_MS = 100;

let store: WorkspaceStore;
let id: string;
let geocode: jest.MockedFunction<GeocodeFunction>;
let connectivity: FakeConnectivity;
let stopQueue: () => void;

beforeEach(async () => {
  jest.useFakeTimers();
  store = await createTestStore();
  ({ id } = await addContact(store, { address: buildAddress({ line1: '100 Example St #210' }) }));
  geocode = jest.fn().mockResolvedValue(MATCH);
  connectivity = createFakeConnectivity();
});

afterEach(() => {
  stopQueue();
  jest.useRealTimers();
});

async function startQueue() {
  stopQueue = startGeocodeQueue(store, geocode, connectivity);
  await jest.advanceTimersByTimeAsync(0);
}

async function getContactAfter(elapsedMs: number, contactId = id) {
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return (await findRecord(store, 'contact', contactId))!;
}

function respondWithDelay(match: GeocodeMatch): GeocodeFunction {
  return () => new Promise((resolve) => setTimeout(() => resolve(match), RESPONSE_DELAY_MS));
}

test('geocodes a contact that was pending before the start', async () => {
  await startQueue();

  expect(await getContactAfter(0)).toMatchObject({ geocodeStatus: 'ok', lat: 52.5, lng: 13.4 });
});

test('leaves the stored address unchanged', async () => {
  await startQueue();

  expect((await getContactAfter(0)).address?.line1).toBe('100 Example St #210');
});

test('geocodes a contact as soon as it is saved', async () => {
  await startQueue();

  const contact = await addContact(store, { address: buildAddress() });

  expect((await getContactAfter(0, contact.id)).geocodeStatus).toBe('ok');
});

test('sets failed when there is no match', async () => {
  geocode.mockResolvedValue(null);

  await startQueue();

  expect((await getContactAfter(0)).geocodeStatus).toBe('failed');
});

test('retries 60 s after a network error', async () => {
  geocode.mockRejectedValueOnce(new ApiError('network_error', 'unreachable'));

  await startQueue();

  expect((await getContactAfter(RETRY_INTERVAL_MS - 1)).geocodeStatus).toBe('pending');
  expect((await getContactAfter(1)).geocodeStatus).toBe('ok');
});

test('sends no request while offline', async () => {
  connectivity.setOnline(false);

  await startQueue();

  expect(geocode).not.toHaveBeenCalled();
});

test('resumes on reconnect', async () => {
  connectivity.setOnline(false);
  await startQueue();

  connectivity.setOnline(true);

  expect((await getContactAfter(0)).geocodeStatus).toBe('ok');
});

test('sends no request until Retry-After has elapsed', async () => {
  geocode.mockRejectedValueOnce(new ApiError('rate_limited', 'limit exceeded', 429, 90_000));
  await startQueue();

  await addContact(store, { address: buildAddress() });

  expect((await getContactAfter(89_999)).geocodeStatus).toBe('pending');
  expect((await getContactAfter(1)).geocodeStatus).toBe('ok');
});

test('discards a result whose address has changed', async () => {
  geocode.mockImplementationOnce(respondWithDelay({ ...MATCH, lat: 1 }));
  await startQueue();

  await updateContact(store, { id, changes: { address: buildAddress({ city: 'Bonn' }) } });

  expect((await getContactAfter(RESPONSE_DELAY_MS)).lat).toBe(MATCH.lat);
});

test('never replaces a manual position', async () => {
  geocode.mockImplementationOnce(respondWithDelay(MATCH));
  await startQueue();

  await setManualPosition(store, { id, coordinates: { lat: 1, lng: 2 } });

  expect(await getContactAfter(RESPONSE_DELAY_MS)).toMatchObject({
    geocodeStatus: 'manual',
    lat: 1,
  });
});

test('refused addresses do not block an older one', async () => {
  await jest.advanceTimersByTimeAsync(1);
  for (let index = 0; index < 20; index += 1) {
    await addContact(store, { address: buildAddress({ city: 'Refused' }) });
  }
  geocode.mockImplementation(async ({ city }) =>
    city === 'Refused' ? Promise.reject(new ApiError('invalid_request', 'refused', 422)) : MATCH,
  );

  await startQueue();

  expect((await getContactAfter(0)).geocodeStatus).toBe('ok');
});
