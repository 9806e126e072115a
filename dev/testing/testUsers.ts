import { randomUUID } from 'node:crypto';
import type { Account } from '@/domain/accounts/account';
import type { ApiClient } from '@/services/api/apiClient';
import { registerUser } from '@/services/api/auth';
import { acceptInvite, createInvite } from '@/services/api/invites';
import { createWorkspace } from '@/services/api/workspaces';
import type { SecureStorage } from '@/services/device/secureStorage';
import { loadSession, type Session } from '@/services/session/session';
import { createFakeSecureStorage } from '../fakes/fakeSecureStorage';

/** What tests need of the in-memory server and of the dev server alike. */
export interface TestServer {
  createClient: () => ApiClient;
  getMailedCode: (email: string) => Promise<string>;
}

export interface TestUser extends Account {
  password: string;
  apiClient: ApiClient;
  session: Session;
  secureStorage: SecureStorage;
}

/** Registers an account with a unique address, and returns it with a signed-in client. */
export async function createTestUser(server: TestServer, name = 'Nora Fischer'): Promise<TestUser> {
  const apiClient = server.createClient();
  const secureStorage = createFakeSecureStorage();
  const session = await loadSession(apiClient, secureStorage);
  const password = 'correct horse';
  const auth = await registerUser(apiClient, { email: buildUniqueEmail(name), name, password });
  await session.startSession(auth);
  return { ...auth.user, password, apiClient, session, secureStorage };
}

export function buildUniqueEmail(name: string): string {
  return `${name.replace(/ .*/, '').toLowerCase()}.${randomUUID().slice(0, 8)}@acme.test`;
}

/** Creates the workspace "North Sales", without stages, and returns its id. */
export async function createTestTeam(
  server: TestServer,
  owner: TestUser,
  members: TestUser[] = [],
): Promise<string> {
  const id = randomUUID();
  await createWorkspace(owner.apiClient, { id, name: 'North Sales', currency: 'EUR' });
  for (const { apiClient, email } of members) {
    await createInvite(owner.apiClient, id, { email });
    await acceptInvite(apiClient, { code: await server.getMailedCode(email) });
  }
  return id;
}
