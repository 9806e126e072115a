import { DANA_REYES } from './support/AppDriver';
import { VIEWPORTS } from './support/environment';
import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.startOffline());

test('a contact needs a name or a company', async ({ app }) => {
  await app.pressButton('Add contact');

  await app.pressButton('Save');

  await expect(app.inspector).toContainText('Enter a name or a company.');
});

test('an invalid e-mail is marked and kept', async ({ app }) => {
  await app.pressButton('Add contact');
  await app.fillFields({ Company: 'Acme', 'E-mail 1': 'dana@acme' });

  await app.pressButton('Save');

  await expect(app.inspector).toContainText('Enter an e-mail address like');
  await expect(app.getField('E-mail 1')).toHaveValue('dana@acme');
});

test('cancelling a form asks before discarding input', { tag: '@phone' }, async ({ app }) => {
  await app.pressButton('Add contact');
  await app.fillFields({ Company: 'Acme' });

  await app.pressButton('Cancel');
  await app.pressButton('Keep editing');

  await expect(app.getField('Company')).toHaveValue('Acme');
});

test('resizing from tablet to phone keeps unsaved input', async ({ app, page }) => {
  await app.pressButton('Add contact');
  await app.fillFields({ Company: 'Acme' });

  await page.setViewportSize(VIEWPORTS.phone);

  await expect(app.getButton('Back')).toBeVisible();
  await expect(app.getField('Company')).toHaveValue('Acme');
});

test('the selected country is used for geocoding', async ({ app }) => {
  await app.pressButton('Add contact');
  await app.fillFields({
    Company: 'Adler',
    'Street and number': 'Pariser Platz 1',
    City: 'Berlin',
  });
  await app.pressButton(/^Country/);
  await app.sheet.getByRole('searchbox').fill('germ');
  await app.sheet.getByRole('radio', { name: 'Germany' }).click();

  await app.pressButton('Save');

  await expect(app.getButton('Selected: Adler', app.map)).toBeVisible();
});

test('the list shows an edit', { tag: '@phone' }, async ({ app }) => {
  await app.addContact();
  await app.pressButton('Edit');
  await app.fillFields({ Company: 'Apex Freight' });

  await app.pressButton('Save');
  await expect(app.getButton('Edit')).toBeVisible();
  await app.closeInspector();

  await expect(app.getButton(/Dana Reyes Apex Freight/, app.main)).toBeVisible();
});

test('search narrows the list', async ({ app, page }) => {
  await app.addContact();
  await app.addContact({ 'First name': 'Inés', 'Last name': 'Muñoz' });

  await page.getByRole('searchbox', { name: 'Search contacts' }).fill('ines munoz');

  await expect(app.getButton(/Dana Reyes/, app.main)).toBeHidden();
  await expect(app.getButton(/Inés Muñoz/, app.main)).toBeVisible();
});

test('Call offers each of several phones', async ({ app }) => {
  await app.addContact({ ...DANA_REYES, 'Phone 1': '415 555 0100' });
  await app.pressButton('Edit');
  await app.pressButton('Add phone');
  await app.fillFields({ 'Phone 2': '415 555 0199' });
  await app.pressButton('Save');

  await app.pressButton('Call');

  expect(await app.captureOpenedUrl(() => app.selectMenuItem('415 555 0199'))).toBe(
    'tel:4155550199',
  );
});

test('Add phone becomes Call once a number is saved', { tag: '@phone' }, async ({ app }) => {
  await app.addContact();

  await app.pressButton('Add phone');
  await expect(app.getField('Phone 1')).toBeFocused();
  await app.fillFields({ 'Phone 1': '415 555 0100' });
  await app.pressButton('Save');

  expect(await app.captureOpenedUrl(() => app.pressButton('Call'))).toBe('tel:4155550100');
});

test('a deleted contact returns with Undo', async ({ app }) => {
  await app.addContact();
  await app.pressButton('More actions', app.inspector);
  await app.selectMenuItem('Delete');
  await app.pressButton('Delete', app.dialog);
  await expect(app.getButton(/Dana Reyes/, app.main)).toBeHidden();

  await app.pressButton('Undo');

  await expect(app.getButton(/Dana Reyes/, app.main)).toBeVisible();
});
