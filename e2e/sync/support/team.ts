import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import type { ContactFields } from '@/domain/contacts/contact';
import { logIn, registerUser } from '@/services/api/auth';
import { acceptInvite, createInvite } from '@/services/api/invites';
import { fetchWorkspace } from '@/services/api/workspaces';
import { createRecords } from '@/services/database/recordWrites';
import { buildContactFields, updateContact } from '@/services/database/repositories/contacts';
import { findWorkspace, saveSharedWorkspace } from '@/services/database/repositories/workspaces';
import type { SqlConnection } from '@/services/device/sqlite';
import { uploadSoloWorkspace } from '@/services/sync/soloUpload';
import { claimWorkspace } from '@/services/sync/workspaceClaim';
import { connectToDevServer } from '@dev/testing/devApiServer';
import { addContact, createTestStore } from '@dev/testing/testStore';
import { getApiUrl } from './devServer';
import { waitUntil } from './polling';
import { TestDevice } from './TestDevice';

export const PASSWORD = 'correct horse battery';

export async function installAndRegister(
  name: string,
  apiUrl = getApiUrl(),
  connection?: SqlConnection,
) {
  const device = await TestDevice.installApp(apiUrl, connection);
  const credentials = { email: `${randomUUID()}@example.com`, password: PASSWORD };
  const auth = await registerUser(device.apiClient, { ...credentials, name, language: 'en' });
  await device.session.startSession(auth);
  return device;
}

/** Opens a workspace of the device's account, without syncing it. */
export async function openWorkspace(device: TestDevice, workspaceId: string) {
  device.workspaceId = workspaceId;
  await saveSharedWorkspace(device.store, await fetchWorkspace(device.apiClient, workspaceId));
  await claimWorkspace(device.store);
}

export async function signIn(device: TestDevice, { email }: { email: string }) {
  await device.session.startSession(await logIn(device.apiClient, { email, password: PASSWORD }));
}

/** Returns a new installation with the account and workspace of `device`, before its first pull. */
export async function installSecondDevice(device: TestDevice, connection?: SqlConnection) {
  const secondDevice = await TestDevice.installApp(device.apiUrl, connection);
  await signIn(secondDevice, device.account);
  await openWorkspace(secondDevice, device.workspaceId);
  return secondDevice;
}

export async function startUpload(device: TestDevice, workspaceId: string) {
  device.workspaceId = workspaceId;
  const workspace = await findWorkspace(device.database, workspaceId);
  await uploadSoloWorkspace(device.store, device.apiClient, workspace!);
}

/** Returns the synced device of an account that owns a workspace with the default stages. */
export async function createOwner(apiUrl = getApiUrl()) {
  const owner = await installAndRegister('Maya Chen', apiUrl);
  await startUpload(owner, (await createTestStore(owner.database)).workspaceId);
  await owner.syncWorkspace();
  return owner;
}

/** Adds the account of `device` to the owner's workspace, and opens it without syncing. */
export async function joinWorkspace(device: TestDevice, owner: TestDevice) {
  const { email } = device.account;
  await createInvite(owner.apiClient, owner.workspaceId, { email });
  const { getMailedCode } = connectToDevServer(device.apiUrl);
  await waitUntil(async () => (await getMailedCode(email)) !== '');
  await acceptInvite(device.apiClient, { code: await getMailedCode(email) });
  await openWorkspace(device, owner.workspaceId);
}

export async function createMember(owner: TestDevice) {
  const member = await installAndRegister('Luis Ortega', owner.apiUrl);
  await joinWorkspace(member, owner);
  await member.syncWorkspace();
  return member;
}

/** Returns two synced devices that share a workspace with one contact. */
export async function createTeam(contactFields: Partial<ContactFields> = {}) {
  const owner = await createOwner();
  const { id: contactId } = await addContact(owner.store, contactFields);
  await owner.syncWorkspace();
  const member = await createMember(owner);
  await owner.syncWorkspace();
  return { owner, member, contactId };
}

export async function syncInOrder(...devices: TestDevice[]) {
  for (const device of devices) {
    await device.syncWorkspace();
  }
}

export function editContact(device: TestDevice, id: string, changes: Partial<ContactFields>) {
  return updateContact(device.store, { id, changes });
}

export function addContacts({ store }: Pick<TestDevice, 'store'>, contactCount: number) {
  const emptyFields = { lastName: '', company: null, address: null, phones: [], emails: [] };
  const fieldsList = range(contactCount).map((index) =>
    buildContactFields(store, { ...emptyFields, firstName: `Contact ${index}` }),
  );
  return createRecords(store, 'contact', fieldsList);
}
