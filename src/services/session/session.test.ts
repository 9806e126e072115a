import { ACCESS_TOKEN_TTL_SECONDS } from '@dev/fakes/apiServer/authRoutes';
import { InMemoryApiServer } from '@dev/fakes/apiServer/inMemoryApiServer';
import { createFakeSecureStorage } from '@dev/fakes/fakeSecureStorage';
import { buildAddress } from '@dev/testing/testStore';
import { createTestTeam, createTestUser, type TestUser } from '@dev/testing/testUsers';
import { logIn } from '../api/auth';
import { geocodeAddress } from '../api/geocoding';
import { fetchWorkspaces } from '../api/workspaces';
import { loadSession } from './session';

const DAY_MS = 86_400_000;

let server: InMemoryApiServer;
let user: TestUser;

beforeEach(async () => {
  server = new InMemoryApiServer();
  user = await createTestUser(server);
});

function countRefreshes() {
  return server.requests.filter(({ route }) => route === 'POST /auth/refresh').length;
}

async function signInWithClock(clock: { offsetMs: number }) {
  const client = server.createClient();
  const getDeviceTime = () => Date.now() + clock.offsetMs;
  const session = await loadSession(client, createFakeSecureStorage(), getDeviceTime);
  await session.startSession(await logIn(client, { email: user.email, password: user.password }));
  return client;
}

test('restores the account after a restart without the server', async () => {
  server.isReachable = false;

  const session = await loadSession(server.createClient(), user.secureStorage);

  expect(session.state.getState()).toMatchObject({ account: { id: user.id }, isExpired: false });
});

test('starts signed out when the stored credentials cannot be read', async () => {
  const storage = { ...user.secureStorage, getItem: () => Promise.reject(new Error('decrypt')) };

  const session = await loadSession(server.createClient(), storage);

  expect(session.state.getState().account).toBeNull();
});

test('sends no token with an address', async () => {
  await geocodeAddress(user.apiClient, buildAddress());

  expect(server.requests.at(-1)).toEqual({ route: 'POST /geocode', accessToken: '' });
});

test.each(['/route', '/route/week'])('sends no token to %s', async (path) => {
  await user.apiClient.post(path, {}, { validateStatus: () => true });

  expect(server.requests.at(-1)).toEqual({ route: `POST ${path}`, accessToken: '' });
});

test('refreshes once for concurrent requests whose token is refused', async () => {
  server.expireAccessTokens();

  await Promise.all([1, 2, 3].map(() => fetchWorkspaces(user.apiClient)));

  expect(countRefreshes()).toBe(1);
});

test('repeats a refused request with its body', async () => {
  server.expireAccessTokens();

  await createTestTeam(server, user);

  expect(await fetchWorkspaces(user.apiClient)).toMatchObject([{ name: 'North Sales' }]);
});

test.each([-DAY_MS, DAY_MS])(
  'keeps a new token when the clock is off by %i ms',
  async (offsetMs) => {
    await fetchWorkspaces(await signInWithClock({ offsetMs }));

    expect(countRefreshes()).toBe(0);
  },
);

test.each([-DAY_MS, DAY_MS])(
  'refreshes on time when the clock is off by %i ms',
  async (offsetMs) => {
    const clock = { offsetMs };
    const client = await signInWithClock(clock);
    clock.offsetMs += ACCESS_TOKEN_TTL_SECONDS * 1000;

    await fetchWorkspaces(client);

    expect(countRefreshes()).toBe(1);
  },
);

test('expires, and keeps the account, when the refresh token is refused', async () => {
  server.revokeSessions();

  await expect(fetchWorkspaces(user.apiClient)).rejects.toMatchObject({ code: 'session_expired' });

  const restarted = await loadSession(server.createClient(), user.secureStorage);
  expect(restarted.state.getState()).toMatchObject({ account: { id: user.id }, isExpired: true });
});

test('stays signed in when a refresh does not reach the server', async () => {
  const accessToken = await user.session.getAccessToken();
  server.isReachable = false;

  const refresh = user.session.getAccessToken(accessToken);

  await expect(refresh).rejects.toMatchObject({ code: 'network_error' });
  expect(user.session.state.getState().isExpired).toBe(false);
});

test('discards a refresh that ends after sign-out', async () => {
  const refresh = user.session.getAccessToken(await user.session.getAccessToken());

  await Promise.allSettled([user.session.endSession(), refresh]);

  expect(user.session.state.getState().account).toBeNull();
});

test('does not repeat the request of one account with the token of another', async () => {
  const firstToken = await user.session.getAccessToken();
  const { email, password } = await createTestUser(server);
  await user.session.startSession(await logIn(user.apiClient, { email, password }));

  const replacement = user.session.getAccessToken(firstToken);

  await expect(replacement).rejects.toMatchObject({ code: 'session_expired' });
});

test('signs out without the server', async () => {
  server.isReachable = false;

  await user.session.endSession();

  const restarted = await loadSession(server.createClient(), user.secureStorage);
  expect(restarted.state.getState().account).toBeNull();
});
