import { buildUniqueEmail, createTestUser } from '../dev/testing/testUsers';
import { changePassword } from '../src/services/api/account';
import {
  createTeam,
  fillVisibleFields,
  getHeading,
  openSetting,
  pressRow,
  server,
  signInToMap,
  signUp,
  submitCredentials,
} from './support/accounts';
import { expect, test } from './support/fixtures';

test('a new user signs up and creates a workspace with the default stages @phone', async ({
  app,
}) => {
  await signUp(app, buildUniqueEmail('Ada'));
  await pressRow(app, 'Create a workspace');
  await app.fillFields({ 'Workspace name': 'West Coast' });
  await app.pressButton('Create');
  await expect(app.map).toBeVisible();

  await openSetting(app, 'Pipeline stages');

  await expect(app.main.getByText('Negotiation').filter({ visible: true })).toBeVisible();
});

test('a mailed code resets the password and signs in', async ({ app }) => {
  const { owner } = await createTeam();
  await fillVisibleFields(app, { 'E-mail': owner.email });
  await app.pressButton('Forgot password?');
  await app.pressButton('Send code');
  await expect(getHeading(app, 'Check your e-mail')).toBeVisible();

  await fillVisibleFields(app, {
    'Code from the e-mail': await server.getMailedCode(owner.email),
    'New password': 'a new password',
  });
  await app.pressButton('Set password and sign in');

  await expect(app.map).toBeVisible();
});

test('the workspace opens after a restart while the server is unreachable', async ({
  app,
  page,
}) => {
  const { member } = await createTeam();
  await signInToMap(app, member);
  await app.addContact({ Company: 'Acme Logistics' });

  await page.route(`${member.apiClient.defaults.baseURL}/**`, (route) => route.abort());
  await page.reload();
  await app.openDestination('Contacts');

  await expect(app.getButton(/Acme Logistics/, app.main)).toBeVisible();
});

test('an expired session keeps the records and continues after sign-in', async ({ app, page }) => {
  const { member } = await createTeam();
  const newPassword = 'changed elsewhere';
  await signInToMap(app, member);
  await changePassword(member.apiClient, { currentPassword: member.password, newPassword });
  await page.reload();
  await app.pressButton('Later', app.dialog);
  await app.addContact({ Company: 'Acme Logistics' });

  await app.openDestination('Settings');
  await app.pressButton('Sign in again');
  await submitCredentials(app, { email: member.email, password: newPassword });

  await expect(getHeading(app, 'Settings')).toBeVisible();
  await expect(app.getButton('Sign in again')).toHaveCount(0);
  await app.openDestination('Contacts');
  await expect(app.getButton(/Acme Logistics/, app.main)).toBeVisible();
});

test('sign-out warns about unsent changes, which the next account cannot see', async ({
  app,
  context,
}) => {
  const { member } = await createTeam();
  await signInToMap(app, member);
  await context.setOffline(true);
  await app.addContact({ Company: 'Acme Logistics' });

  await openSetting(app, member.email);
  await pressRow(app, 'Sign out');
  await expect(app.dialog).toContainText('1 change has not reached your team yet.');
  await app.pressButton('Sign out', app.dialog);
  await expect(getHeading(app, 'Welcome')).toBeVisible();
  await context.setOffline(false);
  await submitCredentials(app, await createTestUser(server, 'Sam Weiss'));

  await expect(getHeading(app, 'Get started')).toBeVisible();
  await expect(app.page.getByText('North Sales')).toHaveCount(0);
});

test('a deleted account cannot sign in', async ({ app, page }) => {
  const { member } = await createTeam();
  await signInToMap(app, member);
  await openSetting(app, member.email);
  await pressRow(app, 'Delete account');
  await fillVisibleFields(app, { Password: member.password });
  await app.pressButton('Delete');
  await expect(getHeading(app, 'Welcome')).toBeVisible();

  await submitCredentials(app, member);

  await expect(page.getByText('The e-mail address or the password is wrong.')).toBeVisible();
});

test('a test login opens the demo team with one tap', async ({ app }) => {
  await app.pressButton('Luis');
  await app.openDestination('Settings');

  await expect(app.main).toContainText('Bay Area Sales');
});
