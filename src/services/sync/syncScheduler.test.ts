import { createStore } from 'zustand/vanilla';
import { createFakeConnectivity } from '@dev/fakes/fakeConnectivity';
import { FakeWebSocket } from '@dev/fakes/FakeWebSocket';
import { addContact, createTestStore } from '@dev/testing/testStore';
import { createApiClient } from '../api/apiClient';
import type { SyncResponse } from '../api/sync';
import type { Session, SessionState } from '../session/session';
import { dequeueOps, listPendingOps } from './opQueue';
import { MIN_RECONNECT_DELAY_MS } from './revisionSocket';
import { createActivityStore } from './syncRunner';
import { startSyncScheduler, SYNC_INTERVAL_MS } from './syncScheduler';
import { syncWorkspace } from './syncWorkspace';

jest.mock('./syncWorkspace');

const REVISION = 7;
const ABNORMAL_CLOSE_CODE = 1006;

beforeEach(() => {
  jest.useFakeTimers();
  FakeWebSocket.installGlobally();
  jest.mocked(syncWorkspace).mockReset();
  jest.mocked(syncWorkspace).mockImplementation(async (store, { onResponse }) => {
    await dequeueOps(store, await listPendingOps(store));
    onResponse?.({ revision: REVISION, hasMore: false } as SyncResponse);
  });
});

afterEach(() => jest.useRealTimers());

async function startScheduler() {
  const store = await createTestStore();
  const connectivity = createFakeConnectivity();
  const state = createStore<SessionState>(() => ({ account: null, isExpired: false }));
  const session = { state, getAccessToken: async () => 'token' } as Session;
  const apiClient = createApiClient('https://api.example.com');
  const preferences = createStore(() => ({}));
  const dependencies = { apiClient, session, connectivity, preferences, onWipe: jest.fn() };
  const scheduler = startSyncScheduler(store, dependencies, createActivityStore());
  await jest.advanceTimersByTimeAsync(0);
  return { scheduler, store, connectivity, session, socket: FakeWebSocket.instances[0]! };
}

async function countSyncsDuring(action: () => unknown) {
  jest.mocked(syncWorkspace).mockClear();
  await action();
  await jest.advanceTimersByTimeAsync(0);
  return jest.mocked(syncWorkspace).mock.calls.length;
}

function countSyncsWithin(durationMs: number) {
  return countSyncsDuring(() => jest.advanceTimersByTimeAsync(durationMs));
}

describe('triggers', () => {
  test('syncs on launch', async () => {
    expect(await countSyncsDuring(startScheduler)).toBe(1);
  });

  test('syncs every 60 s', async () => {
    await startScheduler();

    expect(await countSyncsWithin(179_999)).toBe(2);
  });

  test('syncs once after a write', async () => {
    const { store } = await startScheduler();

    expect(await countSyncsDuring(() => addContact(store))).toBe(1);
  });

  test('sends no request while offline', async () => {
    const { connectivity } = await startScheduler();
    connectivity.setOnline(false);

    expect(await countSyncsWithin(SYNC_INTERVAL_MS)).toBe(0);
  });

  test('syncs on reconnect', async () => {
    const { connectivity } = await startScheduler();
    await countSyncsDuring(() => connectivity.setOnline(false));

    expect(await countSyncsDuring(() => connectivity.setOnline(true))).toBe(1);
  });

  test('syncs after a new sign-in', async () => {
    const { session } = await startScheduler();
    await countSyncsDuring(() => session.state.setState({ isExpired: true }));

    expect(await countSyncsDuring(() => session.state.setState({ isExpired: false }))).toBe(1);
  });

  test('stops the timer and the socket in the background', async () => {
    const { scheduler, socket } = await startScheduler();

    scheduler.setForeground(false);

    expect(await countSyncsWithin(SYNC_INTERVAL_MS)).toBe(0);
    expect(socket.isClosed).toBe(true);
  });

  test('syncs on returning to the foreground', async () => {
    const { scheduler } = await startScheduler();
    scheduler.setForeground(false);

    expect(await countSyncsDuring(() => scheduler.setForeground(true))).toBe(1);
  });

  test('combines simultaneous requests into one run', async () => {
    const { requestSync } = (await startScheduler()).scheduler;

    expect(await countSyncsDuring(() => Promise.all([requestSync(), requestSync()]))).toBe(1);
  });

  test('leaves no timer or subscription when stopped', async () => {
    const { scheduler, store } = await startScheduler();

    scheduler.stopScheduler();

    expect(await countSyncsDuring(() => addContact(store))).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('WebSocket', () => {
  test('sends the token in its first message, not in the URL', async () => {
    const { socket, store } = await startScheduler();

    socket.onopen?.();

    expect(socket.url).toBe('wss://api.example.com/sync/notifications');
    expect(JSON.parse(socket.sentMessages[0]!)).toEqual({
      accessToken: 'token',
      workspaceId: store.workspaceId,
    });
  });

  test.each([
    [REVISION + 1, 1],
    [REVISION, 0],
  ])('answers revision %d with %d syncs', async (revision, expectedSyncCount) => {
    const { socket } = await startScheduler();
    const message = { data: JSON.stringify({ revision }) };

    expect(await countSyncsDuring(() => socket.onmessage?.(message))).toBe(expectedSyncCount);
  });

  test('reconnects after the connection is lost', async () => {
    const { socket } = await startScheduler();

    socket.close(ABNORMAL_CLOSE_CODE);
    await jest.advanceTimersByTimeAsync(MIN_RECONNECT_DELAY_MS);

    expect(FakeWebSocket.instances).toHaveLength(2);
  });

  test('waits longer after each failed connection', async () => {
    const { socket } = await startScheduler();
    socket.close(ABNORMAL_CLOSE_CODE);
    await jest.advanceTimersByTimeAsync(MIN_RECONNECT_DELAY_MS);

    FakeWebSocket.instances[1]?.close(ABNORMAL_CLOSE_CODE);
    await jest.advanceTimersByTimeAsync(MIN_RECONNECT_DELAY_MS - 1);

    expect(FakeWebSocket.instances).toHaveLength(2);
  });

  test.each([4401, 4403])('syncs when the server closes it with code %d', async (code) => {
    const { socket } = await startScheduler();

    expect(await countSyncsDuring(() => socket.close(code))).toBe(1);
  });
});
