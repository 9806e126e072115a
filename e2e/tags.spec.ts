import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.startOffline();
  await app.addContact({ Company: 'Harbor Tools' });
  await app.addContact();
});

async function createTagInPicker(app, name) {
  await app.sheet.getByRole('searchbox').fill(name);
  await app.pressButton(`Create “${name}”`);
  await expect(app.sheet.getByRole('checkbox', { name })).toBeChecked();
  await app.pressButton('Done');
}

async function openTagOfContact(app) {
  await app.pressButton('Tags', app.inspector);
  await createTagInPicker(app, 'Retail');
  await app.openDestination('Settings');
  await app.pressButton('Tags');
  await app.pressButton('Retail 1 contact');
}

async function reopenContact(app) {
  await expect(app.sheet).toBeHidden();
  await app.openDestination('Contacts');
  await app.pressButton(/Dana Reyes/, app.main);
}

test('a tag chip filters the contacts', async ({ app }) => {
  await app.pressButton('Tags', app.inspector);
  await createTagInPicker(app, 'Retail');

  await app.main.getByRole('checkbox', { name: 'Retail' }).click();

  await expect(app.getButton(/Harbor Tools/, app.main)).toBeHidden();
  await expect(app.getButton(/Dana Reyes/, app.main)).toBeVisible();
});

test('a renamed tag shows on its contact', async ({ app }) => {
  await openTagOfContact(app);

  await app.fillFields({ Name: 'Wholesale' });
  await app.pressButton('Save');

  await reopenContact(app);
  await expect(app.getButton('Tags, Wholesale')).toBeVisible();
});

test('a deleted tag leaves its contact', async ({ app }) => {
  await openTagOfContact(app);

  await app.pressButton('Delete');
  await app.pressButton('Delete', app.dialog);

  await reopenContact(app);
  await expect(app.getButton('Tags', app.inspector)).toBeVisible();
});

test('a selection is tagged at once', async ({ app }) => {
  await app.pressButton('Select contacts');
  await app.pressButton('Select all');

  await app.pressButton('Tag');
  await createTagInPicker(app, 'Retail');

  await app.openDestination('Settings');
  await app.pressButton('Tags');
  await expect(app.getButton('Retail 2 contacts')).toBeVisible();
});

test('a deleted selection can be restored from Recently deleted', async ({ app }) => {
  await app.longPress(app.getButton(/Harbor Tools/, app.main));
  await app.pressButton('More actions', app.main);
  await app.selectMenuItem('Delete');
  await app.pressButton('Delete', app.dialog);
  await app.openDestination('Settings');
  await app.pressButton('Recently deleted');

  await app.pressButton('Restore');

  await app.openDestination('Contacts');
  await expect(app.getButton(/Harbor Tools/, app.main)).toBeVisible();
});
