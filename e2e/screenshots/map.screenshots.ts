import { expect, test } from '../support/fixtures';

test('first start', async ({ app }) => {
  await expect(app.getButton('Use offline only')).toBeVisible();
  await app.saveScreenshot('sign-in');
  await app.startOffline();
  await app.saveScreenshot('map-empty');
});

test('map', async ({ app, page }) => {
  await app.loadDemoTerritory();
  await app.saveScreenshot('map');
  await page.getByRole('searchbox').fill('san francisco');
  await app.saveScreenshot('map-search');
  await app
    .getButton(/San Francisco/)
    .first()
    .click();
  await app.saveScreenshot('map-selection');
  await app.closeInspector();
  await app.pressButton(/^Unplaced/);
  await app.saveScreenshot('map-unplaced');
  await app.getButton('Place on map').first().click();
  await expect(app.getButton('Keep position')).toBeVisible();
  await app.saveScreenshot('map-placement');
});
