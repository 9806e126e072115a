import { createTeam, signInToMap } from './support/accounts';
import {
  EDITED_PHONE,
  importAndEditPhone,
  importCheckedContacts,
  makeAddressBookReadOnly,
  openDeviceImport,
  PENDING_NOTICE,
  readAddressBook,
  replaceImportedPhone,
  writeAddressBook,
} from './support/deviceData';
import { expect, test } from './support/fixtures';

test('an import into a shared workspace says that the team will see it', async ({ app }) => {
  await signInToMap(app, (await createTeam()).member);
  await openDeviceImport(app);
  await app.pressButton('Continue');

  await app.pressButton('Select all');
  await app.pressButton('Continue');

  await expect(app.sheet).toContainText('Everyone in North Sales will see the contacts');
});

test.describe('in a solo workspace', () => {
  test.beforeEach(({ app }) => app.startOffline());

  test(
    'an edit reaches the address book only on Write back',
    { tag: ['@acceptance-7', '@phone'] },
    async ({ app }) => {
      await openDeviceImport(app);
      const originalContacts = await importAndEditPhone(app);
      await expect(app.inspector).toContainText(PENDING_NOTICE);
      expect(await readAddressBook(app)).toEqual(originalContacts);

      await app.pressButton('Write back');
      await app.pressButton('Update address book');

      await expect(app.toast).toContainText('Address book updated');
      await expect(app.inspector).not.toContainText(PENDING_NOTICE);
      expect(await readAddressBook(app)).toEqual(
        replaceImportedPhone(originalContacts, EDITED_PHONE),
      );
    },
  );

  test(
    'a denied permission is explained, with a link to the settings',
    { tag: ['@acceptance-8', '@phone'] },
    async ({ app }) => {
      await app.setPermission('contacts', 'denied');
      await openDeviceImport(app);

      await app.pressButton('Continue');

      await expect(app.main).toContainText('Access to contacts is off');
      expect(await app.captureOpenedUrl(() => app.pressButton('Open settings'))).toBe('settings:');
    },
  );

  test('limited access offers the system picker', async ({ app }) => {
    await app.setPermission('contacts', 'limited');
    await openDeviceImport(app);
    await app.pressButton('Continue');

    const url = await app.captureOpenedUrl(() => app.pressButton('Choose contacts'));

    expect(url).toBe('contact-access-picker:');
  });

  test('Select all imports the search results, which are then marked', async ({ app, page }) => {
    await openDeviceImport(app);
    await app.pressButton('Continue');
    await page.getByRole('searchbox').fill('acme');
    await app.pressButton('Select all');
    await importCheckedContacts(app);

    await app.pressButton('Show map');
    await openDeviceImport(app);

    await expect(page.getByRole('checkbox', { name: 'Already imported' })).toContainText([
      'Dana Reyes',
      'Marcus Bell',
    ]);
  });

  test('automatic write-back updates the address book on save', async ({ app, page }) => {
    await app.openDestination('Settings');
    await page.getByRole('switch', { name: 'Write back automatically' }).click();
    await openDeviceImport(app);

    const originalContacts = await importAndEditPhone(app);

    await expect(app.toast).toContainText('Address book updated');
    expect(await readAddressBook(app)).toEqual(
      replaceImportedPhone(originalContacts, EDITED_PHONE),
    );
  });
});

test.describe('with a pending edit', () => {
  test.beforeEach(async ({ app }) => {
    await app.startOffline();
    await openDeviceImport(app);
    await importAndEditPhone(app);
  });

  test('a value that changed on the device is replaced only after a choice', async ({
    app,
    page,
  }) => {
    const contacts = await readAddressBook(app);
    await writeAddressBook(app, replaceImportedPhone(contacts, '(415) 555-0177'));
    await app.pressButton('Write back');
    await expect(app.getButton('Update address book')).toBeDisabled();

    await page.getByRole('radio', { name: 'In Pinroute' }).click();
    await app.pressButton('Update address book');

    await expect(app.toast).toContainText('Address book updated');
    expect(await readAddressBook(app)).toEqual(replaceImportedPhone(contacts, EDITED_PHONE));
  });

  test('a rejected update shows an error and stays pending', async ({ app }) => {
    await makeAddressBookReadOnly(app);

    await app.pressButton('Write back');
    await app.pressButton('Update address book');

    await expect(app.inspector).toContainText('The address book could not be updated');
    await app.closeInspector();
    await expect(app.inspector).toContainText(PENDING_NOTICE);
  });

  test('a contact that is missing from the device can be added', async ({ app }) => {
    await writeAddressBook(app, []);

    await app.pressButton('Write back');
    await app.pressButton('Add to address book');

    await expect(app.toast).toContainText('Address book updated');
    expect(await readAddressBook(app)).toMatchObject([{ firstName: 'Dana', lastName: 'Reyes' }]);
  });
});
