import { expect, test } from './support/fixtures';
import { RouteDriver } from './support/RouteDriver';

async function longPressNewPin(app) {
  await app.startOffline();
  await app.addContact();
  await app.openDestination('Map');
  await app.longPress(app.getButton(/^Dana Reyes/, app.map));
}

test(
  'Optimize reorders five stops from a fixed start',
  { tag: '@acceptance-9' },
  async ({ app }) => {
    const route = new RouteDriver(app);
    await app.startOffline();
    await route.addDraftStop('Echo', '200 East Santa Clara Street', 'San Jose');
    await route.addDraftStop('Alfa', '415 Mission Street', 'San Francisco');
    await route.addDraftStop('Delta', '1 Apple Park Way', 'Cupertino');
    await route.addDraftStop('Bravo', '100 Example Street', 'San Francisco');
    await route.addDraftStop('Charlie', '1600 Amphitheatre Parkway', 'Mountain View');
    await app.pressButton('In route');

    await app.pressButton('Optimize order');
    await app.pressButton('An address');
    await app.fillFields({ 'Street and number': '1 Ferry Building', City: 'San Francisco' });
    await app.pressButton('Start here');

    await route.expectStopNames(['Alfa', 'Bravo', 'Charlie', 'Delta', 'Echo']);
    await expect(app.getButton('1 Ferry Building Start point')).toBeVisible();
    await expect(route.distance).toContainText(/\d (km|mi)/);
    await expect(app.main.getByRole('group', { name: 'Driving' })).toContainText(/1 h \d+ min/);
  },
);

test('a long press adds one stop and leaves the pin where it is', async ({ app }) => {
  await longPressNewPin(app);

  await expect(app.main.getByText('Route draft · 1 stop')).toBeVisible();
  await expect(app.getButton('Keep position')).toBeHidden();
  await app.pressButton(/^Dana Reyes/, app.map);
  await expect(app.getButton('In route')).toBeVisible();
  await expect(app.inspector).not.toContainText('Pin placed by hand');
});

test('the draft bar survives a restart', async ({ app, page }) => {
  await longPressNewPin(app);
  await expect(app.getButton('Plan route')).toBeVisible();

  await page.reload();

  await expect(app.main.getByText('Route draft · 1 stop')).toBeVisible();
});

test('a contact without coordinates is refused with a way to place it', async ({ app }) => {
  await app.startOffline();
  await app.addContact({ Company: 'Harbor Tools' });

  await app.pressButton('Route', app.inspector);

  await expect(app.toast).toContainText('Harbor Tools needs a position on the map');
  await app.pressButton('Place on map', app.toast);
  await expect(app.getButton('Keep position')).toBeVisible();
});

test('Undo restores the order from before Optimize', { tag: '@phone' }, async ({ app }) => {
  const route = new RouteDriver(app);
  await route.openDemoRoute('Tomorrow');
  const originalNames = await route.listStopNames();
  await route.optimizeOrder();

  await app.pressButton('Undo', app.main);

  await route.expectStopNames(originalNames);
});

test('dragging a stop reorders the route and measures it again', async ({ app }) => {
  const route = new RouteDriver(app);
  await route.openDemoRoute('Tomorrow');
  const [first, second, ...otherNames] = await route.listStopNames();
  const originalDistance = (await route.distance.textContent())!;

  await app.longPress(app.main.getByLabel(`Drag to reorder ${first}`), { x: 0, y: 100 });

  await route.expectStopNames([second, first, ...otherNames]);
  await expect(route.distance).toContainText(/\d/);
  await expect(route.distance).not.toHaveText(originalDistance);
});

test('an appointment that cannot be met is named', async ({ app }) => {
  const route = new RouteDriver(app);
  await route.openDemoRoute('Tomorrow');
  const [firstName] = await route.listStopNames();

  await route.setAppointment(0, '09:05');

  await expect(app.main.getByText(`Too late for 1 appointment: ${firstName}`)).toBeVisible();
});

test('offline, the stops take straight-line order and Optimize is refused', async ({
  app,
  context,
}) => {
  const route = new RouteDriver(app);
  await route.openDemoRoute('Tomorrow');
  const oaklandStop = (await route.listStopNames())[1]!;

  await context.setOffline(true);

  await expect(
    app.main.getByText('Route unavailable offline. The stops are in straight-line order.'),
  ).toBeVisible();
  await expect(route.stops.first()).toContainText(oaklandStop);
  await app.pressButton('Optimize order');
  await expect(app.toast).toContainText('Connect to optimize the order');
});

test('Check in logs a visit and advances to the next stop', { tag: '@phone' }, async ({ app }) => {
  const route = new RouteDriver(app);
  await app.loadDemoTerritory();
  await app.openDestination('Today');
  await app.pressButton('Start route');

  await app.pressButton('Check in', route.drivingCard);
  await app.fillFields({ Note: 'Left the new catalog' });
  await app.pressButton('Save');

  await app.pressButton(/^Next stop · 2 of 5/);
  await route.openStop(0);
  await app.pressButton('Show contact');
  await expect(app.inspector).toContainText('Left the new catalog');
});

test('a nearby contact joins the route that is under way', { tag: '@phone' }, async ({ app }) => {
  await app.loadDemoTerritory();
  await app.openDestination('Today');
  await app.pressButton('Start route');
  await new RouteDriver(app).selectDrivingAction('Find someone nearby');

  await app
    .getButton(/^Add .* to the route$/, app.inspector)
    .first()
    .click();

  await expect(app.getButton('6 stops', app.inspector)).toBeVisible();
});

test('Directions hands the next stop to the maps app', async ({ app }) => {
  const route = new RouteDriver(app);
  await route.openDemoRoute('Today');
  await app.pressButton('Start route');

  const url = await app.captureOpenedUrl(() => app.pressButton('Directions', route.drivingCard));

  expect(url).toMatch(/37\.7\d+.*-122\.4\d+/);
});

test('the remaining stops are optimized from the current position', async ({ app }) => {
  const route = new RouteDriver(app);
  await route.openDemoRoute('Tomorrow');
  const oaklandStop = (await route.listStopNames())[1]!;
  await app.pressButton('Start route');
  await app.pressButton('Start route', app.dialog);

  await app.pressButton('Optimize from here');

  await expect(route.drivingCard).toContainText(oaklandStop);
});

test('skipping the last pending stop completes the route', async ({ app }) => {
  const route = new RouteDriver(app);
  await app.startOffline();
  await route.addDraftStop('Alfa', '415 Mission Street', 'San Francisco');
  await app.pressButton('In route');
  await app.pressButton('Save route');
  await app.openDestination('Today');
  await app.pressButton('Start route', route.drivingCard);

  await route.selectDrivingAction('Skip this stop');

  await expect(route.drivingCard).toContainText('Route done');
});

test('Duplicate opens a copy on the chosen date', async ({ app }) => {
  const route = new RouteDriver(app);
  await route.openDemoRoute('Today');
  const originalNames = await route.listStopNames();

  await app.pressButton('More actions');
  await app.selectMenuItem('Duplicate');
  await app.sheet.locator('input').fill('2040-03-12');
  await app.pressButton('Done', app.sheet);

  await expect(app.main.getByRole('heading', { name: 'Monday, March 12' })).toBeVisible();
  await route.expectStopNames(originalNames);
});

test('Delete returns to the list, without the route', async ({ app }) => {
  await new RouteDriver(app).openDemoRoute('Tomorrow');

  await app.pressButton('More actions');
  await app.selectMenuItem('Delete');

  await expect(app.getButton(/· Today/)).toBeVisible();
  await expect(app.getButton(/· Tomorrow/)).toBeHidden();
});

test('a day toggle hides that day in Week view', { tag: '@phone' }, async ({ app }) => {
  const route = new RouteDriver(app);
  await route.openDemoRoute('Today');
  const [firstName] = await route.listStopNames();
  const dateText = await app.main.getByRole('heading').first().innerText();
  await app.main.getByRole('tab', { name: 'Week view' }).click();
  const stopMarker = app.getButton(`Stop 1: ${firstName}`, app.map);
  await expect(app.main.getByRole('group', { name: dateText })).toContainText('Route with 5 stops');
  await expect(stopMarker).toBeVisible();

  await app.main.getByRole('checkbox', { name: dateText }).click();

  await expect(stopMarker).toBeHidden();
});

test('dragging a stop to the edge of the list scrolls it', async ({ app, page }) => {
  const route = new RouteDriver(app);
  await page.setViewportSize({ width: 1366, height: 560 });
  await route.openDemoRoute('Tomorrow');
  const startRow = app.getButton('Office Start point');
  const footer = (await app.getButton('Start route').boundingBox())!;

  await route.stops
    .first()
    .getByLabel(/^Drag to reorder/)
    .hover();
  await page.mouse.down();
  await page.mouse.move(footer.x, footer.y, { steps: 20 });

  await expect(startRow).not.toBeInViewport();
});
