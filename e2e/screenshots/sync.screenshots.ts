import { changePassword } from '@/services/api/account';
import { deleteWorkspace, updateWorkspace } from '@/services/api/workspaces';
import { deleteContacts } from '@/services/database/repositories/contacts';
import { getHeading, pressRow, signInToMap, submitCredentials } from '../support/accounts';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import {
  createSyncedTeam,
  editOpenContact,
  getCredentials,
  holdSyncRequests,
  invalidatePushedEmails,
  openDanaReyes,
  openSyncScreen,
  SYNC_URL,
} from '../support/syncSteps';
import { addContacts, installAndRegister, PASSWORD } from '../sync/support/team';

async function createNamedTeam() {
  const team = await createSyncedTeam();
  await updateWorkspace(team.owner.apiClient, team.owner.workspaceId, { name: 'North Sales' });
  return team;
}

test('first pull', async ({ app, page }) => {
  const { owner, member } = await createNamedTeam();
  await addContacts(owner, 4000);
  await owner.syncWorkspace();
  await holdSyncRequests(page, 1);
  await submitCredentials(app, getCredentials(member));
  await expect(app.main).toContainText('62%');
  await app.saveScreenshot('sync-first-pull');

  await page.route(SYNC_URL, (route) => route.abort());
  await page.reload();
  await expect(app.getButton('Retry')).toBeVisible();
  await app.saveScreenshot('sync-first-pull-paused');
});

test('statuses', async ({ app, page, context }) => {
  const { owner, member } = await createNamedTeam();
  await signInToMap(app, getCredentials(member));
  await openSyncScreen(app);
  await app.saveScreenshot('sync-synced');
  await app.pressButton('Back', app.main);

  await context.setOffline(true);
  await openDanaReyes(app);
  await editOpenContact(app, { Company: 'Acme Logistics' });
  await app.closeInspector();
  await app.addContact({ 'First name': 'Jonas', 'Last name': 'Keller', Company: 'Keller Bau' });
  await app.closeInspector();
  await app.saveScreenshot('sync-offline-status');
  await openSyncScreen(app);
  await app.saveScreenshot('sync-offline');

  await invalidatePushedEmails(page);
  await context.setOffline(false);
  await expect(getHeading(app, 'Some changes were not accepted')).toBeVisible();
  await app.saveScreenshot('sync-rejected');

  await deleteWorkspace(owner.apiClient, owner.workspaceId);
  await expect(page.getByText('You no longer have access')).toBeVisible();
  await app.saveScreenshot('sync-wiped');
});

test('ended session', async ({ app, page }) => {
  const { member } = await createNamedTeam();
  await signInToMap(app, getCredentials(member));
  await changePassword(member.apiClient, { currentPassword: PASSWORD, newPassword: PASSWORD });
  await page.reload();
  await expect(app.dialog).toBeVisible();
  await app.saveScreenshot('sync-sign-in-prompt');

  await app.pressButton('Later');
  await openSyncScreen(app);
  await app.saveScreenshot('sync-sign-in-required');
});

test('upload', async ({ app, page }) => {
  const device = await installAndRegister('Maya Chen', API_URL);
  await app.loadDemoTerritory();
  await openSyncScreen(app);
  await app.saveScreenshot('sync-solo');

  await app.pressButton('Sign in');
  await submitCredentials(app, getCredentials(device));
  await holdSyncRequests(page, 0);
  await pressRow(app, 'Upload “');
  await app.pressButton('Upload', app.dialog);
  await app.pressButton('View');
  await expect(getHeading(app, 'Uploading your workspace')).toBeVisible();
  await app.saveScreenshot('sync-uploading');
});

test('contact deleted by a teammate', async ({ app }) => {
  const { owner, member, contactId } = await createSyncedTeam();
  await signInToMap(app, getCredentials(member));
  await openDanaReyes(app);
  await app.pressButton('Log activity');
  await app.fillFields({ Note: 'Toured the depot.' });
  await deleteContacts(owner.store, [contactId]);
  await owner.syncWorkspace();
  await app.getButton('Restore').waitFor();
  await app.saveScreenshot('activity-form-contact-deleted');
});
