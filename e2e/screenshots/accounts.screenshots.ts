import { buildUniqueEmail, createTestTeam, createTestUser } from '../../dev/testing/testUsers';
import { changePassword } from '../../src/services/api/account';
import { createInvite } from '../../src/services/api/invites';
import {
  createTeam,
  fillVisibleFields,
  getHeading,
  openInviteLink,
  openSetting,
  pressRow,
  server,
  signInToMap,
  signUp,
  submitCredentials,
} from '../support/accounts';
import { expect, test } from '../support/fixtures';

test('sign-in, reset and sign-up', async ({ app, page, context }) => {
  await expect(getHeading(app, 'Welcome')).toBeVisible();
  await app.saveScreenshot('sign-in');
  await submitCredentials(app, { email: 'ada@acme.test', password: 'wrong password' });
  await expect(page.getByText('the password is wrong')).toBeVisible();
  await app.saveScreenshot('sign-in-refused');
  await app.pressButton('Forgot password?');
  await context.setOffline(true);
  await app.saveScreenshot('reset-request-offline');
  await context.setOffline(false);
  await app.pressButton('Send code');
  await fillVisibleFields(app, {
    'Code from the e-mail': '12345678',
    'New password': 'long enough',
  });
  await app.pressButton('Set password and sign in');
  await expect(page.getByText('This code is wrong')).toBeVisible();
  await app.saveScreenshot('reset-code-wrong');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.pressButton('Create account');
  await app.saveScreenshot('sign-up');
  await app.pressButton('Back');
  await signUp(app, buildUniqueEmail('Ada'));
  await expect(getHeading(app, 'Get started')).toBeVisible();
  await app.saveScreenshot('workspace-first');
  await pressRow(app, 'Create a workspace');
  await app.saveScreenshot('workspace-create');
  await app.pressButton('Cancel');
  await pressRow(app, 'Ada Moreau');
  await app.saveScreenshot('account-without-workspace');
});

test('solo workspace and invite link', async ({ app }) => {
  const { owner, workspaceId } = await createTeam();
  const user = await createTestUser(server, 'Ada Moreau');
  await createInvite(owner.apiClient, workspaceId, { email: user.email });
  await app.startOffline();
  await app.openDestination('Settings');
  await app.saveScreenshot('settings-solo');
  await pressRow(app, 'Workspace settings');
  await app.saveScreenshot('workspace-settings-solo');
  await openInviteLink(app, user.email);
  await app.pressButton('Continue');
  await app.saveScreenshot('sign-in-invited');
  await submitCredentials(app, user);
  await expect(app.getButton('Join')).toBeVisible();
  await app.saveScreenshot('workspace-join');
  await app.pressButton('Join');
  await openSetting(app, 'Switch workspace');
  await app.saveScreenshot('workspaces');
  await pressRow(app, 'Upload “My workspace”');
  await app.saveScreenshot('workspace-upload');
});

test('team and account', async ({ app, page, context }) => {
  const names = [
    'Nora Fischer',
    'Tom Okafor',
    'Maria de la Santísima Trinidad y Montenegro-Castellanos',
  ];
  const [owner, ...members] = await Promise.all(names.map((name) => createTestUser(server, name)));
  const workspaceId = await createTestTeam(server, owner, members);
  await createInvite(owner.apiClient, workspaceId, { email: 'ada@acme.test' });
  await signInToMap(app, owner);
  await app.openDestination('Settings');
  await app.saveScreenshot('settings-team');
  await pressRow(app, 'Workspace settings');
  await expect(app.main).toContainText('ada@acme.test');
  await app.saveScreenshot('workspace-settings');
  await pressRow(app, 'Invite a teammate');
  await app.saveScreenshot('workspace-invite');
  await app.pressButton('Cancel');
  await app.pressButton('Actions for Tom Okafor');
  await app.selectMenuItem('Remove from workspace');
  await app.saveScreenshot('workspace-remove-member');
  await app.pressButton('Cancel');
  await context.setOffline(true);
  await pressRow(app, 'Delete workspace');
  await app.saveScreenshot('workspace-delete-offline');
  await context.setOffline(false);
  await changePassword(owner.apiClient, {
    currentPassword: owner.password,
    newPassword: 'changed elsewhere',
  });
  await page.reload();
  await app.pressButton('Later', app.dialog);
  await openSetting(app, owner.email);
  await app.saveScreenshot('account-expired');
  await pressRow(app, 'Change password');
  await app.saveScreenshot('account-password');
  await app.pressButton('Cancel');
  await pressRow(app, 'Delete account');
  await app.saveScreenshot('account-delete');
});
