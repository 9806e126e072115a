import { randomUUID } from 'node:crypto';
import Ajv from 'ajv';
import { chunk, range } from 'es-toolkit';
import { InMemoryApiServer } from '@dev/fakes/apiServer/inMemoryApiServer';
import { PAGE_RECORD_COUNT } from '@dev/fakes/apiServer/syncRoute';
import { connectToDevServer } from '@dev/testing/devApiServer';
import { buildUniqueEmail, createTestTeam, createTestUser } from '@dev/testing/testUsers';
import openApi from '../../server/openapi.json';
import { getApiUrl } from './support/devServer';

const ajv = new Ajv({ allErrors: true, unknownFormats: 'ignore' });

function listSchemaErrors(method, pathTemplate, { status, data }) {
  const { responses } = openApi.paths[pathTemplate][method.toLowerCase()];
  const { content } = responses[status] ?? responses[`${String(status)[0]}XX`];
  const schema = content?.['application/json'].schema ?? {};
  return ajv.validate({ ...schema, components: openApi.components }, data) ? [] : ajv.errors;
}

function buildTagOp(index) {
  return {
    id: randomUUID(),
    entity: 'tag',
    entityId: randomUUID(),
    op: 'upsert',
    payload: { name: `Tag ${index}`, color: '#2563EB', createdAt: new Date().toISOString() },
    updatedAt: new Date().toISOString(),
  };
}

describe.each([
  ['in-memory server', () => new InMemoryApiServer()],
  ['real server', () => connectToDevServer(getApiUrl())],
])('%s', (_name, createServer) => {
  let server, owner, member, outsider, workspaceId;

  beforeEach(async () => {
    server = createServer();
    [owner, member, outsider] = await Promise.all(range(3).map(() => createTestUser(server)));
    workspaceId = await createTestTeam(server, owner, [member]);
  });

  /** Sends a request as `user`, and checks the response against the OpenAPI file. */
  async function sendRequest(user, route, data?, pathParameters?) {
    const [method, pathTemplate] = route.split(' ');
    const parameters = { workspaceId, ...pathParameters };
    const response = await server.createClient().request({
      method,
      url: pathTemplate.replace(/\{(\w+)\}/g, (_match, name) => parameters[name]),
      data,
      headers: user ? { Authorization: `Bearer ${await user.session.getAccessToken()}` } : {},
      validateStatus: () => true,
    });
    expect(listSchemaErrors(method, pathTemplate, response)).toEqual([]);
    return response;
  }

  /** Returns the status, followed by the error code if there is one. */
  async function getOutcome(...request: Parameters<typeof sendRequest>) {
    const { status, data } = await sendRequest(...request);
    return status < 400 ? String(status) : `${status} ${data.code}`;
  }

  async function postSync(user, fields) {
    const body = { workspaceId, deviceId: randomUUID(), cursor: null, ops: [], ...fields };
    return (await sendRequest(user, 'POST /sync', body)).data;
  }

  async function inviteOutsider() {
    const route = 'POST /workspaces/{workspaceId}/invites';
    const { data } = await sendRequest(owner, route, { email: outsider.email });
    return { inviteId: data.id, code: await server.getMailedCode(outsider.email) };
  }

  test('reports its health', async () => {
    expect(await getOutcome(null, 'GET /health')).toBe('200');
  });

  test('registers an address only once', async () => {
    const body = { email: buildUniqueEmail('Ada'), password: 'long enough' };

    expect(await getOutcome(null, 'POST /auth/register', body)).toBe('200');
    expect(await getOutcome(null, 'POST /auth/register', body)).toBe('409 email_taken');
  });

  test('refuses a wrong password', async () => {
    const body = { email: owner.email, password: 'wrong password' };

    expect(await getOutcome(null, 'POST /auth/login', body)).toBe('401 invalid_credentials');
  });

  test('refreshes a session until it is logged out', async () => {
    const { email, password } = owner;
    const { data } = await sendRequest(null, 'POST /auth/login', { email, password });
    const body = { refreshToken: data.refreshToken };

    expect(await getOutcome(null, 'POST /auth/refresh', body)).toBe('200');
    expect(await getOutcome(null, 'POST /auth/logout', body)).toBe('204');
    expect(await getOutcome(null, 'POST /auth/refresh', body)).toBe('401 invalid_refresh_token');
  });

  test('accepts a reset code once', async () => {
    const { email } = owner;
    await sendRequest(null, 'POST /auth/password-reset', { email });
    const route = 'POST /auth/password-reset/confirm';
    const body = { email, code: await server.getMailedCode(email), newPassword: 'new password' };

    expect(await getOutcome(null, route, body)).toBe('200');
    expect(await getOutcome(null, route, body)).toBe('400 invalid_reset_code');
  });

  test('requires a token for the account', async () => {
    expect(await getOutcome(null, 'GET /account')).toBe('401 unauthorized');
  });

  test('stores a profile change', async () => {
    await sendRequest(owner, 'PATCH /account', { language: 'ja' });

    expect((await sendRequest(owner, 'GET /account')).data.language).toBe('ja');
  });

  test('changes a password only with the current one', async () => {
    const changePassword = (currentPassword) =>
      getOutcome(owner, 'POST /account/password', { currentPassword, newPassword: 'new password' });

    expect(await changePassword('wrong password')).toBe('403 wrong_password');
    expect(await changePassword(owner.password)).toBe('204');
  });

  test('deletes an account unless it owns a team', async () => {
    const deleteAccount = (user) =>
      getOutcome(user, 'POST /account/delete', { password: user.password });

    expect(await deleteAccount(owner)).toBe('409 ownership_transfer_required');
    expect(await deleteAccount(member)).toBe('204');
  });

  test('lists only the workspaces of the caller', async () => {
    expect((await sendRequest(member, 'GET /workspaces')).data).toHaveLength(1);
    expect((await sendRequest(outsider, 'GET /workspaces')).data).toEqual([]);
  });

  test('accepts an existing workspace id only from its owner', async () => {
    const body = { id: workspaceId, name: 'North Sales', currency: 'EUR' };

    expect(await getOutcome(owner, 'POST /workspaces', body)).toBe('200');
    expect(await getOutcome(member, 'POST /workspaces', body)).toBe('409 workspace_id_taken');
  });

  test('lets only the owner change a workspace', async () => {
    const renameAs = (user) =>
      getOutcome(user, 'PATCH /workspaces/{workspaceId}', { name: 'West' });

    expect(await renameAs(outsider)).toBe('403 not_a_member');
    expect(await renameAs(member)).toBe('403 owner_required');
    expect(await renameAs(owner)).toBe('200');
  });

  test('lets the owner leave only after a transfer', async () => {
    const route = 'POST /workspaces/{workspaceId}/leave';
    expect(await getOutcome(owner, route)).toBe('409 ownership_transfer_required');

    await sendRequest(owner, 'POST /workspaces/{workspaceId}/transfer', { userId: member.id });

    expect(await getOutcome(owner, route)).toBe('204');
  });

  test.each([
    'DELETE /workspaces/{workspaceId}/members/{userId}',
    'DELETE /workspaces/{workspaceId}',
  ])('reports membership_ended after %s', async (route) => {
    await sendRequest(owner, route, undefined, { userId: member.id });

    expect(await getOutcome(member, 'GET /workspaces/{workspaceId}')).toBe('403 membership_ended');
  });

  test('lists the invites that are still open', async () => {
    const { inviteId } = await inviteOutsider();

    const { data } = await sendRequest(owner, 'GET /workspaces/{workspaceId}/invites');

    expect(data.map((invite) => invite.id)).toEqual([inviteId]);
  });

  test('adds the holder of an invite code to the members', async () => {
    const { code } = await inviteOutsider();

    const { data } = await sendRequest(outsider, 'POST /invites/accept', { code });

    expect(data.members.map(({ userId }) => userId)).toEqual([owner.id, member.id, outsider.id]);
  });

  test.each([
    'POST /workspaces/{workspaceId}/invites/{inviteId}/resend',
    'DELETE /workspaces/{workspaceId}/invites/{inviteId}',
  ])('refuses the earlier code after %s', async (route) => {
    const { inviteId, code } = await inviteOutsider();

    await sendRequest(owner, route, undefined, { inviteId });

    const outcome = await getOutcome(outsider, 'POST /invites/accept', { code });
    expect(outcome).toBe('400 invalid_invite_code');
  });

  test('reports an unknown address', async () => {
    const address = { line1: 'Qwxz 1', city: 'Nowhere', postalCode: '', countryCode: 'US' };

    expect(await getOutcome(null, 'POST /geocode', address)).toBe('404 address_not_found');
  });

  test('acknowledges each op by its id', async () => {
    const op = buildTagOp(0);

    const { results } = await postSync(owner, { ops: [op] });

    expect(results).toEqual([{ id: op.id, status: 'applied' }]);
  });

  test('returns a deletion after the cursor as a tombstone', async () => {
    const ops = range(2).map(buildTagOp);
    const { cursor } = await postSync(member, { ops });

    await postSync(owner, { ops: [{ ...ops[0], id: randomUUID(), op: 'delete', payload: {} }] });

    const { changes } = await postSync(member, { cursor });
    expect(changes.tags).toMatchObject([{ id: ops[0].entityId, deleted: true }]);
  });

  test('pages a pull that exceeds the page size', async () => {
    const ops = range(PAGE_RECORD_COUNT + 1).map(buildTagOp);
    for (const batch of chunk(ops, 1000)) {
      await postSync(owner, { ops: batch });
    }

    const firstPage = await postSync(member, {});
    const lastPage = await postSync(member, { cursor: firstPage.cursor });

    expect([firstPage.changes.tags.length, firstPage.hasMore]).toEqual([PAGE_RECORD_COUNT, true]);
    expect([lastPage.changes.tags.length, lastPage.hasMore]).toEqual([1, false]);
  });
});
