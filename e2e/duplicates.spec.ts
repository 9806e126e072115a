import { EDITED_PHONE, openDuplicatePair } from './support/deviceData';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.startOffline();
  await openDuplicatePair(app);
});

test('a merge leaves one contact with the chosen address', async ({ app, page }) => {
  await app.pressButton('Review');
  await page.getByRole('radio', { name: '415 Mission Street' }).click();
  await app.pressButton('Merge');
  await expect(app.main).toContainText('No duplicates found');

  await app.openDestination('Contacts');
  await app.pressButton(/^Dana Reyes/, app.main);

  await expect(app.inspector).toContainText('415 Mission Street');
  await expect(app.inspector).toContainText(EDITED_PHONE);
  await expect(app.inspector).toContainText('dana@acme.example');
});

test('Undo separates merged contacts again', async ({ app }) => {
  await app.pressButton('Review');
  await app.pressButton('Merge');
  await expect(app.main).toContainText('No duplicates found');

  await app.pressButton('Undo');

  await expect(app.main).toContainText('1 possible duplicate');
});

test('a pair that was kept is not suggested again', async ({ app }) => {
  await app.pressButton('Keep both');

  await app.pressButton('Back', app.main);
  await app.pressButton(/^Find duplicates/);

  await expect(app.main).toContainText('No duplicates found');
});
