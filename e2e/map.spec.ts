import { DANA_REYES } from './support/AppDriver';
import { expect, test } from './support/fixtures';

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
  const pin = await showContactOnMap(app);
  await expect(pin).toBeInViewport();
  await app.map.dragTo(app.map, {
    sourcePosition: { x: 800, y: 300 },
    targetPosition: { x: 20, y: 300 },
  });
  await expect(pin).not.toBeInViewport();
  await expect(app.getButton('Dana Reyes', app.map)).toBeHidden();

  await page.reload();
  await app.map.dragTo(app.map, {
    sourcePosition: { x: 20, y: 300 },
    targetPosition: { x: 25, y: 300 },
  });

  await expect(app.getButton('Dana Reyes', app.map)).toBeHidden();
});

test('denied location access links to the system settings', async ({ app }) => {
  await app.startOffline();
  await app.setPermission('location', 'denied');

  await app.pressButton('Locate me');

  expect(await app.captureOpenedUrl(() => app.pressButton('Open settings'))).toBe('settings:');
});
