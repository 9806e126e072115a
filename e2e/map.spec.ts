import { DANA_REYES } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import {
  closeFilterSheet,
  drawCircle,
  openValueFilter,
  selectLayer,
  toggleFilterOption,
} from './support/mapSteps';

async function showContactOnMap(app) {
  await app.startOffline();
  await app.addContact();
  await app.pressButton('More actions', app.inspector);
  await app.selectMenuItem('Show on map');
  return app.getButton('Selected: Dana Reyes', app.map);
}

test('Show on map brings the pin into view', { tag: '@phone' }, async ({ app }) => {
  await expect(await showContactOnMap(app)).toBeInViewport();
});

test('a dragged pin stays when the address changes', async ({ app }) => {
  await app.longPress(await showContactOnMap(app), { x: 120, y: 60 });
  await app.pressButton('Keep position');
  await expect(app.toast).toContainText('Pin saved');
  await app.pressButton('Dana Reyes', app.map);
  await app.pressButton('Edit');

  await app.fillFields({ 'Street and number': '415 Mission Street' });
  await app.pressButton('Save');

  await expect(app.getButton('Move pin to address')).toBeVisible();
  await expect(app.inspector).toContainText('Pin placed by hand');
});

test('Place on map gives a contact without an address a pin', async ({ app }) => {
  await app.startOffline();
  await app.addContact({ Company: 'Harbor Tools' });

  await app.pressButton('Place on map');
  await app.map.click({ position: { x: 300, y: 400 } });
  await app.pressButton('Keep position');

  await expect(app.getButton('Harbor Tools', app.map)).toBeVisible();
});

test('contacts at one position open as a list', async ({ app }) => {
  await app.startOffline();
  await app.addContact();
  await app.addContact({ ...DANA_REYES, 'First name': 'Luis' });
  await app.openDestination('Map');

  await app.pressButton('2 contacts here', app.map);

  await expect(app.getButton(/Reyes/, app.inspector)).toHaveCount(2);
});

test('a restart restores the viewport', async ({ app, page }) => {
  await showContactOnMap(app);
  await app.closeInspector();
  await app.pressButton('Locate me');
  await expect(app.map.getByRole('img', { name: 'Your location' })).toBeVisible();
  // Nearby centers the user, so the pin is not where a first fit would put it.
  await app.pressButton('Nearby');
  await app.closeInspector();
  const pin = app.getButton('Dana Reyes', app.map);
  await pin.hover();
  const expectedBox = await pin.boundingBox();

  await page.reload();

  await expect
    .poll(() => pin.boundingBox())
    .toMatchObject({
      x: expect.closeTo(expectedBox.x, -1),
      y: expect.closeTo(expectedBox.y, -1),
    });
});

test('a stage filter leaves the deals of that stage', { tag: '@phone' }, async ({ app }) => {
  await app.loadDemoTerritory();
  await selectLayer(app, 'Deals');

  await toggleFilterOption(app, 'Stages', 'Negotiation');
  await closeFilterSheet(app);
  await app
    .getButton(/^(?!Group|\d)/, app.map)
    .first()
    .click();

  await expect(app.inspector).toContainText('75%');
});

test('Clear restores the result count', async ({ app, page }) => {
  await app.loadDemoTerritory();
  await selectLayer(app, 'Deals');
  const resultCount = page.getByText(/^\d\d? open deals$/);
  const unfilteredText = await resultCount.textContent();
  await openValueFilter(app);
  await app.fillFields({ Minimum: '1,000,000' });
  await app.pressButton('Apply');
  await expect(resultCount).toHaveText('0 open deals');

  await app.pressButton('Clear');

  await expect(resultCount).toHaveText(unfilteredText);
});

test('a deal found by search is selected with its value', async ({ app, page }) => {
  await app.loadDemoTerritory();

  await page.getByRole('searchbox').fill('dock cameras');
  await app
    .getButton(/^Dock cameras .*\$/)
    .first()
    .click();

  await expect(app.getButton('Selected: Dock cameras', app.map)).toBeInViewport();
  await expect(app.map.getByRole('img', { name: / · \$[\d,]+$/ })).toBeVisible();
});

test(
  "a contact's neighbor is added to the route from Nearby",
  { tag: '@phone' },
  async ({ app }) => {
    await app.startOffline();
    await app.addContact({
      Company: 'Harbor Tools',
      'Street and number': '415 Mission Street',
      City: 'San Francisco',
    });
    await app.closeInspector();
    await app.addContact();
    await app.pressButton('More actions', app.inspector);
    await app.selectMenuItem('Nearby');
    await expect(app.inspector).toContainText('1 contact');

    await app.pressButton('Add Harbor Tools to the route');

    await expect(app.getButton('1 stop', app.inspector)).toBeVisible();
  },
);

async function addNearestContact(app) {
  await app.loadDemoTerritory();
  await app.pressButton('Locate me');
  await expect(app.map.getByRole('img', { name: 'Your location' })).toBeVisible();
  await app.pressButton('Nearby');
  await app
    .getButton(/^Add .* to the route$/)
    .first()
    .click();
}

test('a second tap in Nearby removes the stop', async ({ app }) => {
  await addNearestContact(app);

  await app.pressButton(/^Remove .* from the route$/);

  await expect(app.getButton('Plan route')).toBeHidden();
});

test('Undo restores a draft whose only stop was removed', async ({ app }) => {
  await addNearestContact(app);
  await app.pressButton(/^Remove .* from the route$/);
  await expect(app.getButton('Plan route')).toBeHidden();

  await app.pressButton('Undo', app.toast);

  await expect(app.main.getByText('Route draft · 1 stop')).toBeVisible();
});

test('Show all pins brings every pin into view', async ({ app, page }) => {
  await app.loadDemoTerritory();
  await app.pressButton('Nearby');
  await app.closeInspector();

  await app.pressButton('Layers');
  await app.selectMenuItem('Show all pins');

  await app.pressButton('Lasso');
  await app.pressButton('Select visible');
  await expect(page.getByText('245 selected')).toBeVisible();
});

test(
  'the first fit keeps the clusters left of the buttons',
  { tag: '@phone-only' },
  async ({ app }) => {
    await app.loadDemoTerritory();
    const clusters = app.getButton(/^Group of/, app.map);
    await expect(clusters.nth(2)).toBeVisible();

    const rightEdges = await clusters.evaluateAll((elements) =>
      elements.map((element) => element.getBoundingClientRect().right),
    );

    const buttonBox = await app.getButton('Layers').boundingBox();
    expect(Math.max(...rightEdges)).toBeLessThan(buttonBox.x);
  },
);

test('the lasso adds the pin inside it to the route', { tag: '@phone' }, async ({ app, page }) => {
  await app.loadDemoTerritory();
  await page.getByRole('searchbox').fill('concord');
  await app
    .getButton(/Concord/)
    .first()
    .click();
  const selectedLabel = await app.getButton(/^Selected: /, app.map).getAttribute('aria-label');
  await app.closeInspector();
  await app.pressButton('Lasso');
  const box = await app.getButton(selectedLabel.replace('Selected: ', ''), app.map).boundingBox();

  await drawCircle(app, { x: box.x + box.width / 2, y: box.y + box.height }, 30);
  await app.pressButton('Add to route');
  await app.pressButton('End selection');

  await expect(page.getByText('Route draft · 1 stop')).toBeVisible();
});

test('Select visible selects without drawing', async ({ app, page }) => {
  await app.loadDemoTerritory();
  await app.pressButton('Lasso');

  await app.pressButton('Select visible');

  await expect(page.getByText('245 selected')).toBeVisible();
});

test('denied location access links to the system settings', async ({ app }) => {
  await app.startOffline();
  await app.setPermission('location', 'denied');

  await app.pressButton('Locate me');

  expect(await app.captureOpenedUrl(() => app.pressButton('Open settings'))).toBe('settings:');
});
