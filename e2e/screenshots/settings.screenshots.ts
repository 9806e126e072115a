import { expect, test } from '../support/fixtures';

test('settings', async ({ app }) => {
  await app.startOffline();
  await app.openDestination('Settings');
  await app.saveScreenshot('settings');
  await app.getButton('About and privacy').scrollIntoViewIfNeeded();
  await app.saveScreenshot('settings-end');
  for (const [row, name] of [
    ['Tags', 'tags-empty'],
    ['Recently deleted', 'recently-deleted-empty'],
    ['About and privacy', 'about'],
  ]) {
    await app.pressButton(row);
    await app.saveScreenshot(name);
    await app.pressButton('Back');
  }
});

test('tags and deleted records', async ({ app }) => {
  await app.loadDemoTerritory();
  await app.openDestination('Contacts');
  await app.pressButton('Select contacts');
  await app.main.getByRole('checkbox', { name: /Abraham Bednar/ }).click();
  await app.main.getByRole('checkbox', { name: /Adrienne Lubowitz/ }).click();
  await app.saveScreenshot('contacts-selection');
  await app.pressButton('Tag');
  await app.saveScreenshot('tag-picker');
  await app.pressButton('Done');
  await app.pressButton('More actions');
  await app.selectMenuItem('Delete');
  await app.pressButton('Delete', app.dialog);
  await expect(app.toast).toBeVisible();
  await expect(app.toast).toBeHidden();
  await app.openDestination('Settings');
  await app.pressButton('Recently deleted');
  await app.saveScreenshot('recently-deleted');
  await app.pressButton('Back');
  await app.pressButton('Tags');
  await app.saveScreenshot('tags');
  await app.pressButton(/^Retail/);
  await app.saveScreenshot('tag-form');
});
