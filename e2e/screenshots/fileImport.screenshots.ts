import {
  buildLargeFile,
  chooseImportFile,
  confirmImport,
  openImportExport,
  WINDOWS_1252_FILE,
} from '../support/fileImport';
import { expect, test } from '../support/fixtures';

const CONTACT_FILE = `Contact name,Account,Email,Mobile,Address,Labels,Lead source
Dana Reyes,Acme Logistics,dana@acme.example,+1 415 555 0142,"1 Market Street, San Francisco, CA 94105",Key account,Referral
Kofi Mensah,Harbor Tools,kofi@harbor.example,+1 510 555 0117,"300 Broadway, Oakland, CA 94607",Retail,Trade show
Inés Muñoz,Vogel Optics,ines at vogel,+1 510 555 0163,"2100 Shattuck Avenue, Berkeley, CA 94704",Retail,Website
,,info@northwind.example,,,,Website
Wei Tan,Bayview Dental,wei@bayview.example,,Qwxz,,Referral
Ingrid Larsen,Fjord Foods,ingrid@fjord.example,+1 650 555 0108,,Wholesale,Cold call
Sam Ortiz,Ortiz Roofing,sam@ortiz.example,,,,Cold call`;

const DEAL_FILE = `Opportunity Name,Amount,Stage,Close Date,Account Name
Fleet tracking rollout,48000,Negotiation/Review,01/03/2027,Acme Logistics
Tool rental,9500,Proposal/Price Quote,04/04/2027,Harbor Tools
Lens supply,12400,Closed Won,01/01/2027,Vogel Optics
Service renewal,3200,Prospecting,05/05/2027,`;

test('contact import', async ({ app, page }) => {
  await app.loadDemoTerritory();
  await openImportExport(app);
  await app.saveScreenshot('import-export');
  await app.getButton(/^Restore a backup/).scrollIntoViewIfNeeded();
  await app.saveScreenshot('backup');
  await chooseImportFile(app, CONTACT_FILE);
  await app.saveScreenshot('import-preview');
  await page.context().setOffline(true);
  await confirmImport(app, 'Import 6 contacts');
  await app.saveScreenshot('import-offline');
  await page.context().setOffline(false);
  await expect(app.main).toContainText('Addresses checked');
  await app.saveScreenshot('import-result');
  await app.pressButton('Undo import');
  await app.saveScreenshot('import-undo');
  await app.pressButton('Undo import', app.dialog);
  await expect(page.getByRole('heading', { name: 'Import undone' })).toBeVisible();
  await app.saveScreenshot('import-undone');
});

test('questions and refusals', async ({ app }) => {
  await app.startOffline();
  await openImportExport(app);
  await chooseImportFile(app, 'PK', 'customers.xlsx');
  await app.saveScreenshot('import-refused');
  await chooseImportFile(app, DEAL_FILE, 'opportunities.csv');
  await app.saveScreenshot('import-deals');
  await app.pressButton('Back');
  await chooseImportFile(app, WINDOWS_1252_FILE, 'Kunden.csv');
  await app.saveScreenshot('import-encoding');
  await app.pressButton('Back');
  await chooseImportFile(app, 'Reyes,Dana,Oakland\nMensah,Kofi,Berkeley');
  await app.saveScreenshot('import-unmapped');
});

test('progress and interruption', async ({ app, page }) => {
  await app.startOffline();
  await openImportExport(app);
  await chooseImportFile(app, buildLargeFile(50_000));
  await app.pressButton('Import 50,000 contacts');
  await expect(app.main).toContainText(/Saved: \d+,/);
  await app.saveScreenshot('import-running');
  await page.reload();
  await openImportExport(app);
  await app.saveScreenshot('import-recent');
  await app.pressButton(/Import interrupted/);
  await app.saveScreenshot('import-interrupted');
});
