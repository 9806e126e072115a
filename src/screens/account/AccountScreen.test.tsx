import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { updateProfile } from '@/services/api/account';
import { logIn } from '@/services/api/auth';
import { createInvite } from '@/services/api/invites';
import { fetchWorkspace } from '@/services/api/workspaces';
import { findWorkspace, listVisibleWorkspaces } from '@/services/database/repositories/workspaces';
import { InMemoryApiServer } from '@dev/fakes/apiServer/inMemoryApiServer';
import { renderApp } from '@dev/testing/renderApp';
import { createTestTeam, createTestUser, type TestUser } from '@dev/testing/testUsers';

let apiServer: InMemoryApiServer;
let user: TestUser;

beforeEach(async () => {
  apiServer = new InMemoryApiServer();
  user = await createTestUser(apiServer);
});

async function pressText(text: string) {
  const topmostElement = (await screen.findAllByText(text)).at(-1);
  await act(async () => fireEvent.press(topmostElement));
}

async function fillField(label: string, value: string) {
  fireEvent.changeText(await screen.findByLabelText(label), value);
}

async function openSettings() {
  const store = await renderApp({ apiServer, adapters: { secureStorage: user.secureStorage } });
  await pressText('Settings');
  return store;
}

async function submitPasswordChange(currentPassword: string) {
  await openSettings();
  await pressText(user.email);
  await pressText('Change password');
  await fillField('Current password', currentPassword);
  await fillField('New password', 'a new password');
  await pressText('Save');
}

test('changes the password', async () => {
  await submitPasswordChange(user.password);
  await screen.findByText('Password changed');

  const auth = await logIn(user.apiClient, { email: user.email, password: 'a new password' });

  expect(auth.user.id).toBe(user.id);
});

test('a wrong current password shows an error and keeps the input', async () => {
  await submitPasswordChange('wrong password');

  expect(await screen.findByText('This password is wrong.')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('a new password');
});

test('shows a changed name', async () => {
  await openSettings();
  await pressText(user.email);
  await pressText('Change name');
  await fillField('Your name', 'Nora Lindqvist');
  await pressText('Save');

  expect(await screen.findByText('Nora Lindqvist')).toBeOnTheScreen();
});

test('sets the language of mail to the language of the app', async () => {
  await user.session.updateAccount(await updateProfile(user.apiClient, { language: 'ja' }));

  await openSettings();

  await waitFor(async () =>
    expect((await user.apiClient.get('/account')).data.language).toBe('en'),
  );
});

test('Use offline only reopens the solo workspace after sign-out', async () => {
  const { database, workspaceId } = await openSettings();
  await pressText(user.email);
  await pressText('Sign out');
  await screen.findByText('Sign out?');
  await pressText('Sign out');

  await pressText('Use offline only');

  await screen.findByText('Add your first contact');
  expect(await listVisibleWorkspaces(database, null)).toMatchObject([{ id: workspaceId }]);
});

test('sets the currency of a solo workspace without the server', async () => {
  const { database, workspaceId } = await openSettings();
  apiServer.isReachable = false;

  await pressText('Default currency');
  await pressText('USD');

  await screen.findByText('Workspace saved');
  expect(await findWorkspace(database, workspaceId)).toMatchObject({ currency: 'USD' });
});

test('switches to a shared workspace and renames it on the server', async () => {
  const workspaceId = await createTestTeam(apiServer, user);
  await openSettings();
  await pressText('Switch workspace');
  await pressText('North Sales');
  await screen.findByText('Add your first contact');

  await pressText('Settings');
  await pressText('Workspace settings');
  await pressText('Name');
  await fillField('Workspace name', 'West Coast');
  await pressText('Save');

  await screen.findByText('Workspace saved');
  expect(await fetchWorkspace(user.apiClient, workspaceId)).toMatchObject({ name: 'West Coast' });
});

test('joins a team with a typed code', async () => {
  const owner = await createTestUser(apiServer, 'Tom Okafor');
  await createInvite(owner.apiClient, await createTestTeam(apiServer, owner), {
    email: user.email,
  });
  await openSettings();
  await pressText('Switch workspace');

  await pressText('Join a team');
  await fillField('Invite code', await apiServer.getMailedCode(user.email));
  await pressText('Join');

  expect(await screen.findByText('You joined North Sales')).toBeOnTheScreen();
  expect(await screen.findByText('Add your first contact')).toBeOnTheScreen();
});
