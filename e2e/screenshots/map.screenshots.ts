import { expect, test } from '../support/fixtures';
import {
  closeFilterSheet,
  drawCircle,
  openValueFilter,
  selectLayer,
  toggleFilterOption,
} from '../support/mapSteps';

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
  await page.getByRole('searchbox').fill('Camilla Schuppe');
  await app.pressButton(/^Camilla Schuppe .* San Francisco/);
  await app.saveScreenshot('map-selection');
  await app.closeInspector();
  await app.pressButton(/^Unplaced/);
  await app.saveScreenshot('map-unplaced');
  await app.getButton('Place on map').first().click();
  await expect(app.getButton('Keep position')).toBeVisible();
  await app.saveScreenshot('map-placement');
});

test('map filters', async ({ app, page }) => {
  await app.loadDemoTerritory();
  await selectLayer(app, 'Deals');
  await app.saveScreenshot('map-deals');
  await page.getByRole('searchbox').fill('scanners');
  await app.saveScreenshot('map-search-deals');
  await page.getByRole('searchbox').fill('qwxz');
  await app.saveScreenshot('map-search-no-results');
  await page.getByRole('searchbox').clear();
  await toggleFilterOption(app, 'Tags', 'Key account');
  await app.saveScreenshot('map-filter-sheet');
  await closeFilterSheet(app);
  await app.saveScreenshot('map-filtered');
  await openValueFilter(app);
  await app.fillFields({ Minimum: '90000', Maximum: '500' });
  await app.pressButton('Apply');
  await app.saveScreenshot('map-filter-value');
  await app.fillFields({ Maximum: '' });
  await app.pressButton('Apply');
  if (app.isPhone) {
    await closeFilterSheet(app);
  }
  await expect(app.getButton('Clear filters')).toBeVisible();
  await app.saveScreenshot('map-no-results');
});

test('Nearby', async ({ app }) => {
  await app.loadDemoTerritory();
  await app.pressButton('Nearby');
  await app.pressButton(/^Within/);
  await app.selectMenuItem('Within 1 km');
  await app.saveScreenshot('map-nearby-empty');
  await app.pressButton('Map center');
  await app.selectMenuItem('My location');
  await app
    .getButton(/^Add .* to the route$/)
    .first()
    .click();
  await expect(app.getButton('1 stop')).toBeVisible();
  await app.saveScreenshot('map-nearby');
  await app.closeInspector();
  await app.saveScreenshot('map-route-draft');
});

test('lasso', async ({ app, page }) => {
  await app.loadDemoTerritory();
  await app.pressButton('Locate me');
  await app.pressButton('Lasso');
  await app.saveScreenshot('map-lasso');
  const { width, height } = page.viewportSize();
  await drawCircle(app, { x: width / 2, y: height / 2 }, Math.min(width, height) * 0.35);
  await expect(app.getButton('End selection')).toBeVisible();
  await app.saveScreenshot('map-lasso-selection');
});
