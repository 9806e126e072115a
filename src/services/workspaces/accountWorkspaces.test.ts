import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import { buildDefaultStages } from '@/domain/stages/defaultStages';
import { InMemoryApiServer } from '@dev/fakes/apiServer/inMemoryApiServer';
import { openMemoryConnection } from '@dev/fakes/nodeSqlite';
import { createTestStore } from '@dev/testing/testStore';
import { createTestTeam, createTestUser, type TestUser } from '@dev/testing/testUsers';
import { createWorkspace, fetchWorkspace, leaveWorkspace } from '../api/workspaces';
import type { Database } from '../database/database';
import { openDatabase } from '../database/openDatabase';
import {
  findWorkspace,
  listVisibleWorkspaces,
  type NewWorkspace,
} from '../database/repositories/workspaces';
import {
  countUnsentChanges,
  listWorkspaceSummaries,
} from '../database/repositories/workspaceSummaries';
import {
  type AccountScope,
  createSharedWorkspace,
  refreshAccountWorkspaces,
  saveAccountWorkspace,
  wipeAccountWorkspaces,
} from './accountWorkspaces';

let server: InMemoryApiServer;
let database: Database;
let owner: TestUser;
let member: TestUser;
let workspaceId: string;

beforeEach(async () => {
  server = new InMemoryApiServer();
  database = await openDatabase(openMemoryConnection());
  owner = await createTestUser(server);
  member = await createTestUser(server);
  workspaceId = await createTestTeam(server, owner, [member]);
});

function buildScope({ id, apiClient }: TestUser): AccountScope {
  return { accountId: id, apiClient, database, preferences: createStore(() => ({})) };
}

async function listVisibleIds(accountId: string | null) {
  return (await listVisibleWorkspaces(database, accountId)).map(({ id }) => id);
}

test('a member works in a shared workspace under their own id', async () => {
  await refreshAccountWorkspaces(buildScope(member));

  expect(await listWorkspaceSummaries(database, member.id)).toMatchObject([
    { workspace: { id: workspaceId, ownerId: owner.id }, userId: member.id, memberCount: 2 },
  ]);
});

test('a signed-in user keeps the local user id in a solo workspace', async () => {
  const { userId } = await createTestStore(database);

  expect(await listWorkspaceSummaries(database, member.id)).toMatchObject([{ userId }]);
});

test('a shared workspace is hidden from other accounts', async () => {
  const outsider = await createTestUser(server);

  await refreshAccountWorkspaces(buildScope(owner));
  await refreshAccountWorkspaces(buildScope(outsider));

  expect(await listVisibleIds(outsider.id)).toEqual([]);
});

test('a shared workspace is hidden after sign-out', async () => {
  await refreshAccountWorkspaces(buildScope(owner));

  expect(await listVisibleIds(null)).toEqual([]);
});

test('a refresh that finds nothing new notifies no query', async () => {
  await refreshAccountWorkspaces(buildScope(member));
  const listener = jest.fn();
  database.subscribe(listener);

  await refreshAccountWorkspaces(buildScope(member));

  expect(listener).not.toHaveBeenCalled();
});

test('a refresh wipes a workspace whose membership has ended', async () => {
  await refreshAccountWorkspaces(buildScope(member));
  await leaveWorkspace(member.apiClient, workspaceId);

  await refreshAccountWorkspaces(buildScope(member));

  expect(await findWorkspace(database, workspaceId)).toBeNull();
});

test('a refresh keeps a workspace that the server does not know', async () => {
  const details = await fetchWorkspace(member.apiClient, workspaceId);
  const unknownId = randomUUID();
  await saveAccountWorkspace(buildScope(member), { ...details, id: unknownId, members: [] });

  await refreshAccountWorkspaces(buildScope(member));

  expect(await listVisibleIds(member.id)).toContain(unknownId);
});

test('a refresh leaves a workspace solo when its upload was interrupted', async () => {
  const { workspaceId: id } = await createTestStore(database);
  await createWorkspace(owner.apiClient, { id, name: 'Test workspace', currency: 'EUR' });

  await refreshAccountWorkspaces(buildScope(owner));

  expect(await findWorkspace(database, id)).toMatchObject({ isSolo: true });
});

test('a new shared workspace queues its stages', async () => {
  const stages = buildDefaultStages((key) => key);
  const workspace = { id: randomUUID(), name: 'West', currency: 'USD', stages };

  await createSharedWorkspace(buildScope(owner), workspace);

  expect(await countUnsentChanges(database, owner.id, workspace.id)).toBe(stages.length);
});

describe('after the response to creating a workspace is lost', () => {
  const stages = buildDefaultStages((key) => key);
  let scope: AccountScope;
  let workspace: NewWorkspace & { id: string };

  beforeEach(async () => {
    scope = buildScope(owner);
    workspace = { id: randomUUID(), name: 'West', currency: 'USD', stages };
    const { response } = owner.apiClient.interceptors;
    const interceptorId = response.use(() => Promise.reject(new Error('response is lost')));
    await createSharedWorkspace(scope, workspace).catch(() => response.eject(interceptorId));
  });

  test('a refresh queues its stages', async () => {
    await refreshAccountWorkspaces(scope);

    expect(await countUnsentChanges(database, owner.id, workspace.id)).toBe(stages.length);
  });

  test('a refresh and a retry queue each stage once', async () => {
    await refreshAccountWorkspaces(scope);
    await createSharedWorkspace(scope, workspace);

    expect(await countUnsentChanges(database, owner.id, workspace.id)).toBe(stages.length);
  });
});

test('wiping the workspaces of an account keeps the solo workspace', async () => {
  const soloStore = await createTestStore(database);
  await refreshAccountWorkspaces(buildScope(member));

  await wipeAccountWorkspaces(buildScope(member));

  expect(await listVisibleIds(member.id)).toEqual([soloStore.workspaceId]);
});
