import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

async function selectLanguage(app: AppDriver, rowTitle: string, option: string) {
  await app.pressButton(new RegExp(`^${rowTitle}`));
  await app.sheet.getByText(option, { exact: true }).click();
}

test('Japanese changes the labels and leaves records untouched @acceptance-12', async ({
  app,
  page,
}) => {
  await app.startOffline();
  await app.addContact();
  await app.closeInspector();

  await app.openDestination('Settings');
  await selectLanguage(app, 'Language', '日本語');

  for (const name of ['地図', '今日', '連絡先', 'パイプライン', 'ルート', 'アシスタント', '設定']) {
    await expect(page.getByRole('tab', { name, exact: true })).toBeVisible();
  }
  await expect(app.main.getByText('距離の単位')).toBeVisible();
  await app.openDestination('連絡先');
  await app.pressButton(/Dana Reyes/, app.main);
  await expect(app.getButton('活動を記録', app.inspector)).toBeVisible();
  await expect(app.inspector).toContainText('Dana Reyes');
  await expect(app.inspector).toContainText('Acme Logistics');
  await expect(app.inspector).toContainText('1 Market Street');
});

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE' });

  test.beforeEach(async ({ app }) => {
    await app.pressButton('Nur offline nutzen');
    await app.openDestination('Einstellungen');
  });

  test('the language follows the device by default', async ({ app }) => {
    await expect(app.getButton(/^Sprache/)).toContainText('Gerätesprache');
  });

  test('a selected language overrides the device after a restart', async ({ app, page }) => {
    await selectLanguage(app, 'Sprache', 'Français');
    await expect(page.getByRole('tab', { name: 'Réglages' })).toBeVisible();

    await page.reload();

    await expect(page.getByRole('tab', { name: 'Réglages' })).toBeVisible();
  });

  test('the device option restores the device language', async ({ app, page }) => {
    await selectLanguage(app, 'Sprache', 'English');

    await selectLanguage(app, 'Language', 'Same as device');

    await expect(page.getByRole('tab', { name: 'Einstellungen' })).toBeVisible();
  });
});

test.describe('on a device with an unsupported language', () => {
  test.use({ locale: 'sv-SE' });

  test('the language falls back to English', async ({ app }) => {
    await expect(app.getButton('Use offline only')).toBeVisible();
  });
});

test.describe('on a Japanese device', () => {
  test.use({ locale: 'ja-JP' });

  test('the contact form puts the family name first', async ({ app }) => {
    await app.pressButton('オフラインのみで使う');
    await app.openDestination('連絡先');

    await app.pressButton('連絡先を追加');

    const nameFields = app.getField('名').or(app.getField('姓'));
    await expect(nameFields.first()).toHaveAccessibleName('姓');
  });
});
