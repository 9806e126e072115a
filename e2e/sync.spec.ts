import { randomUUID } from 'node:crypto';
import { changePassword } from '@/services/api/account';
import { createWorkspace, deleteWorkspace } from '@/services/api/workspaces';
import { SYNC_INTERVAL_MS } from '@/services/sync/syncScheduler';
import {
  getHeading,
  openSetting,
  pressRow,
  signInToMap,
  submitCredentials,
} from './support/accounts';
import { AppDriver } from './support/AppDriver';
import { API_URL } from './support/environment';
import { test as baseTest, expect } from './support/fixtures';
import {
  createSyncedTeam,
  editOpenContact,
  getCredentials,
  getSidebarStatus,
  holdSyncRequests,
  invalidatePushedEmails,
  openDanaReyes,
  openSyncScreen,
  SYNC_URL,
} from './support/syncSteps';
import { installAndRegister, PASSWORD } from './sync/support/team';

const test = baseTest.extend<{ teammateApp: AppDriver }>({
  teammateApp: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    await runTest(await AppDriver.launchApp(await context.newPage()));
    await context.close();
  },
});

async function addTagOnOtherDevice(app: AppDriver, teammateApp: AppDriver) {
  const { owner, member } = await createSyncedTeam();
  await signInToMap(app, getCredentials(member));
  await openDanaReyes(app);
  await signInToMap(teammateApp, getCredentials(owner));
  await openDanaReyes(teammateApp);

  await teammateApp.pressButton('Tags', teammateApp.inspector);
  await teammateApp.sheet.getByRole('searchbox').fill('Retail');
  await teammateApp.pressButton('Create “Retail”');
  await teammateApp.pressButton('Done');
  await expect(teammateApp.inspector).toContainText('Retail');
  await expect(getSidebarStatus(teammateApp, 'Synced')).toBeVisible();
}

test('a tag reaches another member through the WebSocket @acceptance-10', async ({
  app,
  teammateApp,
}) => {
  await addTagOnOtherDevice(app, teammateApp);

  await expect(app.inspector).toContainText('Retail');
});

test('a tag reaches another member by the timer when the WebSocket is blocked @acceptance-10', async ({
  app,
  page,
  teammateApp,
}) => {
  await page.routeWebSocket(/sync\/notifications/, (socket) => socket.close());
  await page.clock.install();
  await page.reload();
  await addTagOnOtherDevice(app, teammateApp);

  await page.clock.fastForward(SYNC_INTERVAL_MS);

  await expect(app.inspector).toContainText('Retail');
});

test('an offline edit is counted, and sent on reconnect', async ({ app, context }) => {
  const { owner, member, contactId } = await createSyncedTeam();
  await signInToMap(app, getCredentials(member));
  await openDanaReyes(app);
  await context.setOffline(true);

  await editOpenContact(app, { Company: 'Harbor Tools' });
  await expect(getSidebarStatus(app, 'Offline 1 unsent')).toBeVisible();
  await context.setOffline(false);
  await expect(getSidebarStatus(app, 'Synced')).toBeVisible();

  await owner.syncWorkspace();
  expect(await owner.readRecord('contact', contactId)).toMatchObject({ company: 'Harbor Tools' });
});

test('an unsent edit is sent after a switch to another workspace', async ({ app, page }) => {
  const { owner, member, contactId } = await createSyncedTeam();
  await signInToMap(app, getCredentials(member));
  await createWorkspace(member.apiClient, { id: randomUUID(), name: 'South', currency: 'EUR' });
  await page.route(SYNC_URL, (route) => route.abort());
  await openDanaReyes(app);
  await editOpenContact(app, { Company: 'Harbor Tools' });
  await openSetting(app, 'Switch');
  await page.unroute(SYNC_URL);

  await pressRow(app, 'South');

  await expect
    .poll(() => owner.syncWorkspace().then(() => owner.readRecord('contact', contactId)))
    .toMatchObject({ company: 'Harbor Tools' });
});

test('the first pull shows progress in place of the empty state @phone', async ({ app, page }) => {
  const { member } = await createSyncedTeam();
  const releaseRequests = await holdSyncRequests(page, 0);

  await submitCredentials(app, getCredentials(member));
  await expect(page.getByRole('progressbar', { name: 'Download progress' })).toBeVisible();
  await expect(page.getByText('Add your first contact')).toHaveCount(0);
  releaseRequests();

  await expect(app.map).toBeVisible();
});

test('a rejected change keeps its text until it is discarded @phone', async ({ app }) => {
  const { member } = await createSyncedTeam();
  await signInToMap(app, getCredentials(member));
  await openDanaReyes(app);
  await invalidatePushedEmails(app.page);
  await editOpenContact(app, { Company: 'Harbor Tools' });
  await app.closeInspector();

  await openSyncScreen(app);
  await expect(app.main).toContainText('One of the values is not allowed.');
  await expect(app.main).toContainText('Harbor Tools');
  await app.pressButton('Discard', app.main);
  await app.pressButton('Discard', app.dialog);

  await expect(getHeading(app, 'Everything is up to date')).toBeVisible();
});

test('an ended session asks for sign-in and then syncs again', async ({ app }) => {
  const { member } = await createSyncedTeam();
  await signInToMap(app, getCredentials(member));
  await changePassword(member.apiClient, { currentPassword: PASSWORD, newPassword: PASSWORD });
  await app.page.reload();

  await app.pressButton('Sign in', app.dialog);
  await submitCredentials(app, getCredentials(member));

  await expect(getSidebarStatus(app, 'Synced')).toBeVisible();
});

test('a deleted workspace closes with a notice', async ({ app }) => {
  const { owner, member } = await createSyncedTeam();
  await signInToMap(app, getCredentials(member));

  await deleteWorkspace(owner.apiClient, owner.workspaceId);

  await expect(app.page.getByText('You no longer have access to Test workspace')).toBeVisible();
  await expect(app.map).toHaveCount(0);
});

test('a solo workspace is uploaded from the Sync screen', async ({ app }) => {
  const device = await installAndRegister('Maya Chen', API_URL);
  await app.startOffline();
  await app.addContact();
  await openSyncScreen(app);
  await app.pressButton('Sign in');
  await submitCredentials(app, getCredentials(device));

  await pressRow(app, 'Upload “');
  await app.pressButton('Upload', app.dialog);

  await expect(getSidebarStatus(app, 'Synced')).toBeVisible();
});
