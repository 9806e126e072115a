import { createTeam, getHeading, openSetting, pressRow, signInToMap } from './support/accounts';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

const DARK_TEXT_COLOR = 'rgb(236, 237, 238)';

async function selectSetting(app: AppDriver, title: string, option: string) {
  await openSetting(app, title);
  await app.sheet.getByRole('radio', { name: option }).click();
}

test.describe('in a solo workspace', () => {
  test.beforeEach(({ app }) => app.startOffline());

  test('the language changes without a restart', async ({ app }) => {
    await selectSetting(app, 'Language', 'Deutsch');

    await expect(getHeading(app, 'Einstellungen')).toBeVisible();
  });

  test('distances follow the selected unit', async ({ app }) => {
    await app.pressButton('Locate me');
    await selectSetting(app, 'Distances', 'Miles');

    await app.addContact();

    await expect(app.inspector).toContainText(/\d\s(mi|ft) away/);
  });

  test('a new deal takes the default currency', async ({ app }) => {
    await openSetting(app, 'Default currency');
    await app.sheet.getByRole('searchbox').fill('CHF');
    await app.sheet.getByRole('radio', { name: 'CHF' }).click();
    await expect(app.getButton(/^Default currency/)).toContainText('CHF');

    await app.openDestination('Pipeline');
    await app.pressButton('New deal');

    await expect(app.getButton(/^Currency/, app.inspector)).toContainText('CHF');
  });

  test('the dark appearance overrides a light device', async ({ app }) => {
    await selectSetting(app, 'Appearance', 'Dark');

    await expect(getHeading(app, 'Settings')).toHaveCSS('color', DARK_TEXT_COLOR);
  });

  for (const name of ['Remind me on this device', 'Write back automatically']) {
    test(`"${name}" stays on after a restart`, async ({ app, page }) => {
      await app.openDestination('Settings');
      await page.getByRole('switch', { name, checked: false }).click();
      await expect(page.getByRole('switch', { name })).toBeChecked();

      await page.reload();
      await app.openDestination('Settings');

      await expect(page.getByRole('switch', { name })).toBeChecked();
    });
  }

  test('each row opens its screen', { tag: '@phone' }, async ({ app }) => {
    await app.openDestination('Settings');

    for (const title of [
      'Pipeline stages',
      'Tags',
      'Workspace settings',
      'Import and export',
      'Recently deleted',
    ]) {
      await pressRow(app, title);
      await expect(getHeading(app, title)).toBeVisible();
      await app.pressButton('Back');
    }
  });

  test('the account row leads to sign-in', async ({ app }) => {
    await openSetting(app, 'Sign in');

    await expect(app.getButton('Create account')).toBeVisible();
  });

  test('About says what leaves the device and credits OpenStreetMap', async ({ app }) => {
    await openSetting(app, 'About and privacy');

    await expect(getHeading(app, 'What leaves this device')).toBeVisible();
    expect(await app.captureOpenedUrl(() => pressRow(app, '© OpenStreetMap'))).toBe(
      'https://www.openstreetmap.org/copyright',
    );
  });
});

test('the owner invites a teammate from Settings', async ({ app }) => {
  await signInToMap(app, (await createTeam()).owner);

  await openSetting(app, 'Invite a teammate');
  await app.fillFields({ 'E-mail': 'ada@acme.test' });
  await app.pressButton('Send invite');

  await expect(app.toast).toContainText('Invite sent to ada@acme.test');
});

test('a member cannot invite or change the currency', async ({ app }) => {
  await signInToMap(app, (await createTeam()).member);

  await app.openDestination('Settings');

  await expect(app.main).toContainText('Set by the owner');
  await expect(app.getButton(/Invite a teammate|Default currency/)).toHaveCount(0);
});
