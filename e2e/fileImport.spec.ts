import { readFile } from 'node:fs/promises';
import {
  buildLargeFile,
  chooseImportFile,
  confirmImport,
  openImportExport,
  selectSheetOption,
  WINDOWS_1252_FILE,
} from './support/fileImport';
import { expect, test } from './support/fixtures';

const CONTACT_FILE =
  'Name,Company,Street,City\nDana Reyes,Acme Logistics,1 Market Street,San Francisco\n,,,Oakland\nKofi Mensah,Harbor Tools,,';

test.beforeEach(async ({ app }) => {
  await app.startOffline();
  await openImportExport(app);
});

test('imports contacts and geocodes their addresses', { tag: '@phone' }, async ({ app }) => {
  await chooseImportFile(app, CONTACT_FILE);
  await expect(app.main).toContainText('Row 3 is skipped');
  await confirmImport(app, 'Import 2 contacts');
  await expect(app.main).toContainText('On the map: 1 of 1');
  await app.pressButton('Show contacts');
  await expect(app.getButton(/Dana Reyes/)).toBeVisible();
});

test('undoes an import', async ({ app, page }) => {
  await chooseImportFile(app, CONTACT_FILE);
  await confirmImport(app, 'Import 2 contacts');
  await app.pressButton('Undo import');
  await app.pressButton('Undo import', app.dialog);
  await expect(page.getByRole('heading', { name: 'Import undone' })).toBeVisible();
  await app.pressButton('Back');
  await expect(page.getByText('Nothing to export yet')).toHaveCount(4);
});

test('reads a Windows-1252 file after one tap on its encoding', async ({ app, page }) => {
  await chooseImportFile(app, WINDOWS_1252_FILE);
  await expect(app.main).toContainText('saved with another text encoding');
  await expect(app.getButton('Import')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Western (Windows)' }).click();
  await expect(app.main).toContainText('Özlem Übel');
});

test('imports unknown columns through the mapping that the user chooses', async ({ app, page }) => {
  await chooseImportFile(app, 'Outlet,Rep\nHarbor Tools,KM');
  await page.getByRole('switch', { name: 'First row has column names' }).click();
  await selectSheetOption(app, /^Outlet/, 'Company');
  await confirmImport(app, 'Import 1 contact');
});

test(
  'imports a deal once its date order, contact and stage are chosen',
  { tag: '@phone' },
  async ({ app, page }) => {
    await chooseImportFile(
      app,
      'Deal name,Amount,Stage,Close date\nFleet rollout,5000,Quote sent,01/03/2027',
    );
    await page.getByRole('checkbox', { name: /^Mar 1/ }).click();
    await app.pressButton('Contact');
    await app.pressButton('New contact');
    await app.fillFields({ Company: 'Acme Logistics' });
    await app.pressButton('Save');
    await selectSheetOption(app, /^Quote sent/, 'Proposal');
    await expect(app.main).toContainText(/Acme Logistics · Mar 1.*Proposal/);
    await confirmImport(app, 'Import 1 deal');
  },
);

test('the empty pipeline imports deals from a file', async ({ app, page }) => {
  const buffer = Buffer.from('Deal,Value,Company\nFleet rollout,500,Acme');
  await app.openDestination('Pipeline');

  const fileChooser = page.waitForEvent('filechooser');
  await app.pressButton('Import deals');
  await (await fileChooser).setFiles({ name: 'deals.csv', mimeType: 'text/csv', buffer });

  await expect(app.getButton('Import 1 deal')).toBeEnabled();
});

test('asks before going back discards an edited mapping', async ({ app }) => {
  await chooseImportFile(app, CONTACT_FILE);
  await selectSheetOption(app, /^Company/, 'Tags');
  await app.pressButton('Back');
  await app.pressButton('Discard', app.dialog);
  await expect(app.getButton('Choose a file')).toBeVisible();
});

test('explains how to save a workbook as CSV, and then accepts that file', async ({ app }) => {
  await chooseImportFile(app, 'PK', 'customers.xlsx');
  await expect(app.main).toContainText('Save the spreadsheet as CSV first');
  await chooseImportFile(app, CONTACT_FILE);
  await expect(app.getButton('Import 2 contacts')).toBeEnabled();
});

test('shows an import as interrupted after the app is killed', async ({ app, page }) => {
  await chooseImportFile(app, buildLargeFile(50_000));
  await app.pressButton('Import 50,000 contacts');
  await expect(page.getByRole('progressbar', { name: 'Importing…' })).toBeVisible();
  await page.reload();
  await openImportExport(app);
  await expect(app.getButton(/customers\.csv.*Import interrupted/)).toBeVisible();
});

test('exports contacts through the share sheet', async ({ app, page }) => {
  await chooseImportFile(app, CONTACT_FILE);
  await confirmImport(app, 'Import 2 contacts');
  await app.pressButton('Back');
  const download = page.waitForEvent('download');
  await app.pressButton(/Contacts as vCard/);
  expect(await readFile(await (await download).path(), 'utf8')).toContain('FN:Dana Reyes');
});
