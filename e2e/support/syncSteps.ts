import type { Page } from '@playwright/test';
import type { SyncRequest } from '@/services/api/sync';
import { addContact } from '@dev/testing/testStore';
import { createMember, createOwner, PASSWORD } from '../sync/support/team';
import type { TestDevice } from '../sync/support/TestDevice';
import type { AppDriver } from './AppDriver';
import { API_URL } from './environment';

export const SYNC_URL = `${API_URL}/sync`;

/** Returns the devices, running in Node, of a team whose workspace has the contact Dana Reyes. */
export async function createSyncedTeam() {
  const owner = await createOwner(API_URL);
  const { id: contactId } = await addContact(owner.store);
  await owner.syncWorkspace();
  return { owner, member: await createMember(owner), contactId };
}

export function getCredentials({ account }: TestDevice) {
  return { email: account.email, password: PASSWORD };
}

export function getSidebarStatus(app: AppDriver, name: string) {
  return app.page.getByRole('tab', { name, exact: true });
}

export async function openSyncScreen(app: AppDriver) {
  if (app.isPhone) {
    await app.pressButton('More');
    await app.page.getByRole('menuitem', { name: /^Sync: / }).click();
  } else {
    const name = /^(On this device|Synced|Syncing|Offline|Needs attention)/;
    await app.page.getByRole('tab', { name }).click();
  }
}

export async function openDanaReyes(app: AppDriver) {
  await app.openDestination('Contacts');
  await app.pressButton(/Dana Reyes/, app.main);
}

export async function editOpenContact(app: AppDriver, valuesByLabel: Record<string, string>) {
  await app.pressButton('Edit', app.inspector);
  await app.fillFields(valuesByLabel);
  await app.pressButton('Save');
  await app.getButton('Edit', app.inspector).waitFor();
}

/** Lets `passedCount` sync requests through and holds the rest. Returns a function to release them. */
export async function holdSyncRequests(page: Page, passedCount: number) {
  let requestCount = 0;
  let releaseRequests = () => {};
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(SYNC_URL, async (route) => {
    requestCount += 1;
    if (requestCount > passedCount) {
      await release;
    }
    await route.continue();
  });
  return releaseRequests;
}

/** Makes the server reject each pushed contact, which the app's own validation never causes. */
export async function invalidatePushedEmails(page: Page) {
  await page.route(SYNC_URL, (route) => {
    const request: SyncRequest = route.request().postDataJSON();
    const ops = request.ops.map((op) => ({ ...op, payload: { ...op.payload, emails: [''] } }));
    return route.continue({ postData: { ...request, ops } });
  });
}
