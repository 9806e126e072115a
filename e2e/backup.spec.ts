import { readFile } from 'node:fs/promises';
import type { AppDriver } from './support/AppDriver';
import { openImportExport } from './support/deviceData';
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
  await openImportExport(app);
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
