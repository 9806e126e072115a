import { readFile } from 'node:fs/promises';
import { openSetting } from './support/accounts';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

const BACKUP_PATH = 'src/services/backup/version1Backup.jsonl';

async function restoreFile(app: AppDriver, buffer: Buffer) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.pressButton(/^Restore a backup/);
  await (await chooser).setFiles({ name: 'backup.jsonl', mimeType: 'text/plain', buffer });
}

test('a backup is restored beside its original workspace', async ({ app, page }) => {
  await app.startOffline();
  await app.addContact();
  await openSetting(app, 'Import and export');
  const download = page.waitForEvent('download');
  await app.pressButton(/^Back up this workspace/);

  await restoreFile(app, await readFile(await (await download).path()));

  await expect(app.toast).toContainText('Backup restored');
  await expect(app.getButton(/Dana Reyes/, app.map)).toBeVisible();
  await app.openDestination('Settings');
  await expect(app.main).toContainText('(restored)');
});

test('a backup is restored on a fresh install', { tag: '@phone' }, async ({ app }) => {
  await restoreFile(app, await readFile(BACKUP_PATH));

  await app.openDestination('Pipeline');

  await expect(app.main).toContainText('Fleet tracking rollout');
});

test('a truncated backup is refused', async ({ app }) => {
  await restoreFile(app, (await readFile(BACKUP_PATH)).subarray(0, -100));

  await expect(app.toast).toContainText('This backup is incomplete or damaged');
});

test('without an account, the previous workspace stays reachable after a restore', async ({
  app,
}) => {
  await app.startOffline();
  await openSetting(app, 'Import and export');
  await restoreFile(app, await readFile(BACKUP_PATH));
  await expect(app.toast).toContainText('Backup restored');

  await openSetting(app, 'Switch');
  await app.pressButton(/^My workspace/);

  await expect(app.main).toContainText('Add your first contact');
});
