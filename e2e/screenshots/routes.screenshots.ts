import { setClockToTuesdayMorning } from '../support/activitySteps';
import { expect, test } from '../support/fixtures';
import { RouteDriver } from '../support/RouteDriver';

test('route list and draft', async ({ app }) => {
  const route = new RouteDriver(app);
  await app.loadDemoTerritory();
  await app.openDestination('Routes');
  await expect(app.getButton(/Tomorrow.* min/)).toBeVisible();
  await app.saveScreenshot('routes');
  await app.pressButton('New route');
  for (const city of ['Oakland', 'San Jose', 'San Francisco']) {
    await app.sheet.getByRole('searchbox').fill(city);
    await app.sheet.getByText(`· ${city}`).first().click();
  }
  await app.saveScreenshot('route-stop-picker');
  await app.pressButton('Add 3 stops');
  await expect(route.distance).toContainText(/\d/);
  await app.saveScreenshot('route-draft');
  await app.pressButton('Office Start point');
  await app.sheet.getByRole('switch').click();
  await app.saveScreenshot('route-start');
  await app.pressButton('An address');
  await app.fillFields({ City: 'Nowhere' });
  await app.pressButton('Start here');
  await app.saveScreenshot('route-start-address');
  await app.pressButton('Cancel');
  await app.pressButton('Discard');
  await app.pressButton('A point on the map');
  await app.saveScreenshot('route-start-on-map');
  await app.pressButton('Start here');
  await app.pressButton('Back');
  await (app.isPhone ? app.pressButton('Back') : app.openDestination('Map'));
  await app.saveScreenshot('route-draft-bar');
});

test('route editor and Week view', async ({ app, page, context }) => {
  const route = new RouteDriver(app);
  await route.openDemoRoute('Tomorrow');
  await route.setAppointment(2, '12:30');
  await route.optimizeOrder();
  await app.saveScreenshot('route-editor');
  await route.stops.last().scrollIntoViewIfNeeded();
  await app.saveScreenshot('route-stops');
  await app.main.getByRole('tab', { name: 'Week view' }).click();
  await expect(route.distance).toContainText(/\d/);
  await app.saveScreenshot('week');
  await app.pressButton('Back');
  await route.openStop(2);
  await app.saveScreenshot('route-stop');
  await app.setDateTimeField('Appointment', '10:00');
  await app.pressButton('Close', app.sheet);
  await app.main.getByText(/^Too late/).scrollIntoViewIfNeeded();
  await app.saveScreenshot('route-late');
  await page.route('**/route', (request) => request.abort());
  await route.openStop(0);
  await app.pressButton('Remove stop');
  await app.getButton('Retry').scrollIntoViewIfNeeded();
  await app.saveScreenshot('route-error');
  await context.setOffline(true);
  await app.saveScreenshot('route-offline');
});

test('unreachable stop and late appointment', async ({ app }) => {
  const route = new RouteDriver(app);
  await app.startOffline();
  await route.addDraftStop('Acme Logistics', '1 Market Street', 'San Francisco');
  await app.closeInspector();
  await route.addDraftStop('Valley Foods', '1 Infinite Loop', 'Cupertino');
  await app.closeInspector();
  await app.pressButton('Add contact');
  await app.fillFields({
    Company: 'Adler Optik',
    'Street and number': 'Pariser Platz 1',
    City: 'Berlin',
  });
  await app.pressButton(/^Country/);
  await app.sheet.getByRole('searchbox').fill('Germany');
  await app.sheet.getByRole('radio', { name: 'Germany' }).click();
  await app.pressButton('Save');
  await expect(app.getButton('Edit', app.inspector)).toBeVisible();
  await expect(app.getButton('Place on map')).toBeHidden();
  await app.pressButton('Route', app.inspector);
  await app.pressButton('In route');
  await route.setAppointment(1, '10:00');
  await app.main.getByText(/^No road leads to Adler Optik/).scrollIntoViewIfNeeded();
  await app.saveScreenshot('route-warnings');
});

test('driving', async ({ app }) => {
  const route = new RouteDriver(app);
  await setClockToTuesdayMorning(app);
  await app.loadDemoTerritory();
  await app.openDestination('Today');
  await app.pressButton('Start route');
  await app.pressButton('Check in', route.drivingCard);
  await app.saveScreenshot('route-check-in');
  await app.pressButton('Save');
  await expect(route.drivingCard).toContainText('2 of 5');
  await route.selectDrivingAction('Skip this stop');
  await app.saveScreenshot('route-next-stop');
  await app.pressButton(/^Next stop/);
  await app.saveScreenshot('route-driving');
  await route.selectDrivingAction('Finish route');
  await expect(route.drivingCard).toContainText('Route done');
  await app.saveScreenshot('route-done');
  await app.pressButton('Back');
  await app.saveScreenshot('today-route-done');
});

test('no routes', async ({ app }) => {
  await app.startOffline();
  await app.openDestination('Routes');
  await expect(app.main.getByText('Plan a route from the map')).toBeVisible();
  await app.saveScreenshot('routes-empty');
  await app.pressButton('Week view');
  await app.saveScreenshot('week-empty');
});
