import { expect } from '@playwright/test';
import type { DeviceContact } from '@/domain/deviceContacts/deviceContact';
import { openSetting } from './accounts';
import { type AppDriver, DANA_REYES } from './AppDriver';

const CONTACTS_KEY = 'addressBook.contacts';

/** Dana Reyes's first number in the stand-in address book. */
export const IMPORTED_PHONE = '(415) 555-0110';
export const EDITED_PHONE = '(415) 555-0199';
export const PENDING_NOTICE = 'changes that are not in your address book yet';

export function readAddressBook({ page }: AppDriver): Promise<DeviceContact[]> {
  return page.evaluate((key) => JSON.parse(localStorage[key]), CONTACTS_KEY);
}

export async function writeAddressBook({ page }: AppDriver, contacts: DeviceContact[]) {
  await page.evaluate(([key, json]) => localStorage.setItem(key, json), [
    CONTACTS_KEY,
    JSON.stringify(contacts),
  ] as const);
}

export async function makeAddressBookReadOnly({ page }: AppDriver) {
  await page.evaluate(() => localStorage.setItem('addressBook.isReadOnly', 'true'));
}

export function replaceImportedPhone(contacts: DeviceContact[], phone: string): DeviceContact[] {
  return JSON.parse(JSON.stringify(contacts).replace(IMPORTED_PHONE, phone));
}

export async function openDeviceImport(app: AppDriver) {
  await openSetting(app, 'Import from this device');
}

export async function checkContacts(app: AppDriver, names: string[]) {
  for (const name of names) {
    await app.page.getByRole('checkbox', { name }).click();
  }
}

export async function importCheckedContacts(app: AppDriver) {
  await app.pressButton('Continue');
  await app.pressButton('Import', app.sheet);
  await expect(app.main).toContainText('Import complete');
}

/** Imports three contacts, edits Dana Reyes's first phone, and leaves her inspector open. */
export async function importAndEditPhone(app: AppDriver) {
  await app.pressButton('Continue');
  await checkContacts(app, ['Amara Okoro', 'Ben Whitaker', 'Dana Reyes']);
  const originalContacts = await readAddressBook(app);
  await importCheckedContacts(app);
  await expect(app.main).toContainText(/New contacts\s*3/);
  await app.pressButton('Show contacts');
  await app.pressButton(/^Dana Reyes/, app.main);
  await app.pressButton('Edit', app.inspector);
  await app.fillFields({ 'Phone 1': EDITED_PHONE });
  await app.pressButton('Save');
  return originalContacts;
}

/** Adds Dana Reyes twice, with different addresses, and opens the list of duplicates. */
export async function openDuplicatePair(app: AppDriver) {
  await app.addContact({ ...DANA_REYES, 'E-mail 1': 'dana@acme.example' });
  await app.closeInspector();
  await app.addContact({
    ...DANA_REYES,
    'Street and number': '415 Mission Street',
    'Phone 1': EDITED_PHONE,
  });
  await app.closeInspector();
  await openSetting(app, 'Import and export');
  await app.pressButton(/^Find duplicates/);
}
