import { type DevServer, startDevServer } from './support/devServer';
import { waitUntil } from './support/polling';
import { blockNextPush } from './support/serverDatabase';
import { addContacts, createMember, createOwner, syncInOrder } from './support/team';

const DATABASE_SUFFIX = 'sync_faults';

let server: DevServer;

beforeAll(async () => {
  server = await startDevServer(DATABASE_SUFFIX);
});

afterAll(() => server.killProcess());

/** Returns while the server is in the middle of the owner's push of 20 contacts. */
async function startBlockedPush() {
  const owner = await createOwner(server.apiUrl);
  const member = await createMember(owner);
  await addContacts(owner, 20);
  const expectedRecords = await owner.readAllRecords();
  const push = await blockNextPush(DATABASE_SUFFIX);
  const attempt = owner.attemptSync();
  await push.waitUntilBlocked();
  return { owner, member, expectedRecords, push, attempt };
}

test('loses nothing when the database connection drops during a push', async () => {
  const { owner, member, expectedRecords, push, attempt } = await startBlockedPush();

  await push.dropConnection();
  expect(await attempt).toBe('unreachable');
  await syncInOrder(owner, member);

  expect(await member.readAllRecords()).toEqual(expectedRecords);
});

test('loses nothing when the server is killed during a push', async () => {
  const { owner, member, expectedRecords, push, attempt } = await startBlockedPush();

  await server.killProcess();
  await push.dropConnection();
  expect(await attempt).toBe('unreachable');
  await server.restartProcess();
  await syncInOrder(owner, member);

  expect(await member.readAllRecords()).toEqual(expectedRecords);
});

describe('with the scheduler running and its timer stopped', () => {
  let stopScheduler: () => void;

  afterEach(() => {
    stopScheduler();
    jest.restoreAllMocks();
  });

  test('sends the queue when the WebSocket reconnects to a restarted server', async () => {
    const owner = await createOwner(server.apiUrl);
    await addContacts(owner, 1);
    await server.killProcess();
    const intervalSpy = jest.spyOn(globalThis, 'setInterval');
    ({ stopScheduler } = owner.startScheduler());
    clearInterval(intervalSpy.mock.results[0]?.value);
    await waitUntil(() => owner.activity.getState().failure === 'unreachable');

    await server.restartProcess();
    await waitUntil(() => owner.activity.getState().failure === null);

    expect(await owner.readSummary()).toMatchObject({ pendingOpCount: 0 });
  });
});
