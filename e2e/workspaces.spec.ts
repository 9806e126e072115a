import { buildUniqueEmail, createTestTeam, createTestUser } from '../dev/testing/testUsers';
import { createInvite } from '../src/services/api/invites';
import { fetchWorkspaces } from '../src/services/api/workspaces';
import {
  createTeam,
  getHeading,
  openInviteLink,
  openSetting,
  pressRow,
  server,
  signInToMap,
  signUp,
  submitCredentials,
} from './support/accounts';
import { expect, test } from './support/fixtures';

test('an invite link leads a new user through sign-up into the team @phone', async ({
  app,
  page,
}) => {
  const { owner, workspaceId } = await createTeam();
  const email = buildUniqueEmail('Ada');
  await createInvite(owner.apiClient, workspaceId, { email });

  await openInviteLink(app, email);
  await expect(page.getByText('You have been invited to a team.')).toBeVisible();
  await signUp(app, email);
  await app.pressButton('Join');

  await expect(app.toast).toContainText('You joined North Sales');
  await expect(app.map).toBeVisible();
  await expect(app.getButton('Join')).toHaveCount(0);
});

test('the owner sends, resends and revokes an invite', async ({ app }) => {
  const email = buildUniqueEmail('Ada');
  await signInToMap(app, (await createTeam()).owner);
  await openSetting(app, 'Workspace settings');

  await pressRow(app, 'Invite a teammate');
  await app.fillFields({ 'E-mail': email });
  await app.pressButton('Send invite');
  await app.pressButton(`Actions for ${email}`);
  const firstCode = await server.getMailedCode(email);
  await app.selectMenuItem('Resend invite');
  await expect.poll(() => server.getMailedCode(email)).not.toBe(firstCode);
  await app.pressButton(`Actions for ${email}`);
  await app.selectMenuItem('Revoke invite');

  await expect(app.main).not.toContainText(email);
});

test('the owner removes a member', async ({ app }) => {
  const { owner, member } = await createTeam();
  await signInToMap(app, owner);
  await openSetting(app, 'Workspace settings');

  await app.pressButton('Actions for Tom Okafor');
  await app.selectMenuItem('Remove from workspace');
  await app.pressButton('Remove');

  await expect(app.main).not.toContainText(member.email);
  expect(await fetchWorkspaces(member.apiClient)).toEqual([]);
});

test('a removal names the member who was chosen to receive the records', async ({ app, page }) => {
  const names = ['Nora Fischer', 'Tom Okafor', 'Sam Weiss'];
  const [owner, member, assignee] = await Promise.all(
    names.map((name) => createTestUser(server, name)),
  );
  await createTestTeam(server, owner, [member, assignee]);
  await signInToMap(app, owner);
  await openSetting(app, 'Workspace settings');
  await app.pressButton('Actions for Tom Okafor');
  await app.selectMenuItem('Remove from workspace');
  await pressRow(app, 'Give their records to');
  await page.getByRole('radio', { name: 'Sam Weiss' }).click();
  const response = page.waitForResponse(
    (candidate) => candidate.request().method() === 'DELETE' && candidate.ok(),
  );

  await app.pressButton('Remove');

  expect((await response).url()).toContain(`/members/${member.id}?reassignTo=${assignee.id}`);
});

test('after a transfer the former owner loses the settings and can leave', async ({ app }) => {
  const { owner } = await createTeam();
  await signInToMap(app, owner);
  await openSetting(app, 'Workspace settings');

  await app.pressButton('Actions for Tom Okafor');
  await app.selectMenuItem('Make owner');
  await app.pressButton('Make owner', app.dialog);
  await expect(app.main).not.toContainText('Workspace settings');
  await pressRow(app, 'Leave workspace');
  await app.pressButton('Leave', app.dialog);

  await expect(getHeading(app, 'Get started')).toBeVisible();
  await expect(app.toast).toContainText('You left North Sales');
});

test('a solo workspace reaches the server only when the user uploads it', async ({ app }) => {
  const user = await createTestUser(server);
  await app.startOffline();
  await openSetting(app, 'Sign in or create an account');
  await submitCredentials(app, user);
  await pressRow(app, 'Upload “My workspace”');
  expect(await fetchWorkspaces(user.apiClient)).toEqual([]);

  await app.pressButton('Upload', app.dialog);

  await expect(app.map).toBeVisible();
  expect(await fetchWorkspaces(user.apiClient)).toMatchObject([{ name: 'My workspace' }]);
});

test('the owner deletes a workspace after typing its name', async ({ app }) => {
  const { owner, member } = await createTeam();
  await signInToMap(app, owner);
  await openSetting(app, 'Workspace settings');

  await pressRow(app, 'Delete workspace');
  await app.fillFields({ 'Workspace name': 'north sales' });
  await app.pressButton('Delete');

  await expect(getHeading(app, 'Get started')).toBeVisible();
  expect(await fetchWorkspaces(member.apiClient)).toEqual([]);
});
