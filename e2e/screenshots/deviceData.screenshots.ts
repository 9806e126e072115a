import {
  checkContacts,
  importAndEditPhone,
  makeAddressBookReadOnly,
  openDeviceImport,
  openDuplicatePair,
  replaceImportedPhone,
  writeAddressBook,
} from '../support/deviceData';
import { expect, test } from '../support/fixtures';

test.beforeEach(({ app }) => app.startOffline());

test('device import', async ({ app }) => {
  async function reopenScreen() {
    await app.pressButton('Back', app.main);
    await app.pressButton(/^Import from this device/);
  }

  await openDeviceImport(app);
  await app.saveScreenshot('device-import-explanation');
  await app.pressButton('Continue');
  await checkContacts(app, ['Amara Okoro', 'Chloé Durand', 'Dana Reyes']);
  await app.saveScreenshot('device-import-list');
  await app.pressButton('Continue');
  await app.saveScreenshot('device-import-options');
  await app.pressButton('Import', app.sheet);
  await expect(app.main).toContainText('Import complete');
  await app.saveScreenshot('device-import-summary');
  await app.setPermission('contacts', 'limited');
  await reopenScreen();
  await app.saveScreenshot('device-import-limited');
  await writeAddressBook(app, []);
  await reopenScreen();
  await app.saveScreenshot('device-import-empty');
  await app.setPermission('contacts', 'denied');
  await reopenScreen();
  await app.saveScreenshot('device-import-denied');
});

test('write-back', async ({ app, page }) => {
  async function reopenPanel() {
    await app.closeInspector();
    await app.pressButton('Write back');
  }

  await openDeviceImport(app);
  const contacts = await importAndEditPhone(app);
  await app.pressButton('Edit', app.inspector);
  await app.fillFields({ 'Suite, floor or unit': 'Suite 1200', 'E-mail 1': '' });
  await app.pressButton('Save');
  await app.getButton('Write back').waitFor();
  await app.saveScreenshot('write-back-pending');
  await app.pressButton('Write back');
  await app.saveScreenshot('write-back-preview');
  await makeAddressBookReadOnly(app);
  await app.pressButton('Update address book');
  await app.saveScreenshot('write-back-error');
  await writeAddressBook(app, replaceImportedPhone(contacts, '(415) 555-0177'));
  await reopenPanel();
  await page.getByRole('radio', { name: 'In Pinroute' }).click();
  await app.saveScreenshot('write-back-conflict');
  await writeAddressBook(app, []);
  await reopenPanel();
  await app.saveScreenshot('write-back-missing');
  await app.setPermission('contacts', 'limited');
  await reopenPanel();
  await app.saveScreenshot('write-back-limited');
});

test('duplicates', async ({ app }) => {
  await openDuplicatePair(app);
  await app.saveScreenshot('duplicates');
  await app.pressButton('Review');
  await app.saveScreenshot('duplicates-merge');
  await app.pressButton('Merge');
  await expect(app.main).toContainText('No duplicates found');
  await app.saveScreenshot('duplicates-empty');
});
