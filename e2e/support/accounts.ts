import { connectToDevServer } from '../../dev/testing/devApiServer';
import { createTestTeam, createTestUser } from '../../dev/testing/testUsers';
import type { AppDriver } from './AppDriver';
import { API_URL } from './environment';
import { expect } from './fixtures';

export const server = connectToDevServer(API_URL);

/** Creates the workspace "North Sales" with an owner and one member. */
export async function createTeam() {
  const owner = await createTestUser(server, 'Nora Fischer');
  const member = await createTestUser(server, 'Tom Okafor');
  return { owner, member, workspaceId: await createTestTeam(server, owner, [member]) };
}

/** Password inputs have no textbox role, and covered screens keep their inputs. */
export async function fillVisibleFields(app: AppDriver, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await app.page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
  }
}

export async function submitCredentials(app: AppDriver, user: { email: string; password: string }) {
  await fillVisibleFields(app, { 'E-mail': user.email, Password: user.password });
  await app.pressButton('Sign in');
}

export async function signInToMap(app: AppDriver, user: { email: string; password: string }) {
  await submitCredentials(app, user);
  await expect(app.map).toBeVisible();
}

export async function signUp(app: AppDriver, email: string) {
  await app.pressButton('Create account');
  await fillVisibleFields(app, {
    'Your name': 'Ada Moreau',
    'E-mail': email,
    Password: 'long enough',
  });
  await app.pressButton('Create account');
}

export async function openSetting(app: AppDriver, name: string | RegExp) {
  await app.openDestination('Settings');
  await app.main.getByRole('button', { name }).click();
}

export async function pressRow(app: AppDriver, text: string) {
  await app.page.getByRole('button', { name: text }).click();
}

/** Starts the app as the invite link would. The preview receives the link in its URL. */
export async function openInviteLink(app: AppDriver, email: string) {
  await app.page.goto(`/?link=pinroute://invite/${await server.getMailedCode(email)}`);
}

export function getHeading(app: AppDriver, name: string) {
  return app.page.getByRole('heading', { name, exact: true });
}
