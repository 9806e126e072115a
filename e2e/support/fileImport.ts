import type { AppDriver } from './AppDriver';
import { expect } from './fixtures';

export const WINDOWS_1252_FILE = Buffer.from('Vorname,Nachname\nÖzlem,Übel', 'latin1');

export async function openImportExport(app: AppDriver) {
  await app.openDestination('Settings');
  await app.pressButton(/Import and export/);
}

export async function chooseImportFile(
  app: AppDriver,
  content: string | Buffer,
  name = 'customers.csv',
) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(/^Choose (a|another) file$/);
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
  await expect(app.page.getByRole('heading', { name: 'Check your import' })).toBeVisible();
}

export async function confirmImport(app: AppDriver, buttonLabel: string) {
  await app.pressButton(buttonLabel);
  await expect(app.page.getByRole('heading', { name: 'Import complete' })).toBeVisible();
}

export async function selectSheetOption(app: AppDriver, rowName: RegExp, optionName: string) {
  await app.pressButton(rowName);
  await app.sheet.getByRole('radio', { name: optionName, exact: true }).click();
}

export function buildLargeFile(rowCount: number) {
  return ['Company', ...Array.from({ length: rowCount }, (_, index) => `Branch ${index}`)].join(
    '\n',
  );
}
