import { setClockToTuesdayMorning } from './support/activitySteps';
import { expect, test } from './support/fixtures';
import {
  getDaySection,
  getMovableStops,
  openDemoPlanner,
  openPlanner,
  proposeRoutes,
  setVisitInterval,
} from './support/visitSteps';

test('confirming saves one route per day, as edited', { tag: '@phone' }, async ({ app }) => {
  await openDemoPlanner(app);
  await proposeRoutes(app);
  const wednesday = getDaySection(app, 'Wednesday');
  const routeCount = await app.main.getByRole('listitem', { name: /^Stop 1:/ }).count();
  const stopCount = await wednesday.getByRole('listitem').count();
  await getMovableStops(app, 'Wednesday').first().click();
  await app.pressButton('Remove stop');

  await app.pressButton('Confirm week');

  await expect(app.toast).toContainText(`${routeCount} routes saved`);
  await expect(app.getButton(/^Route with/, wednesday)).toContainText(`${stopCount - 1} stops`);
  await expect(app.getButton(/^Route with/, getDaySection(app, 'Thursday'))).toHaveCount(1);
});

test('the Week view opens the planner', async ({ app }) => {
  await setClockToTuesdayMorning(app);
  await app.startOffline();
  await app.openDestination('Routes');
  await app.pressButton('Week view');

  await app.pressButton('Plan my week');

  await expect(app.main).toContainText('Working days');
});

test('Back returns from the planner to Routes', async ({ app }) => {
  await app.startOffline();
  await openPlanner(app);

  await app.pressButton('Back');

  await expect(app.getButton('New route')).toBeVisible();
});

test('Back returns to the Week view that opened the planner', async ({ app }) => {
  await app.startOffline();
  await app.openDestination('Routes');
  await app.pressButton('Week view');
  await app.pressButton('Plan my week');

  await app.pressButton('Back');

  await expect(app.main.getByRole('heading', { name: 'Week view' })).toBeVisible();
});

test('Back returns from an unedited proposal to the settings', async ({ app }) => {
  await openDemoPlanner(app);
  await proposeRoutes(app);

  await app.pressButton('Back');

  await expect(app.getButton('Propose routes')).toBeVisible();
});

test('Back asks before it discards an edited proposal', async ({ app }) => {
  await openDemoPlanner(app);
  await proposeRoutes(app);
  await getMovableStops(app, 'Wednesday').first().click();
  await app.pressButton('Remove stop');

  await app.pressButton('Back');

  await expect(app.getButton('Discard', app.dialog)).toBeVisible();
});

test('the planner moves to the next week', async ({ app }) => {
  await setClockToTuesdayMorning(app);
  await app.startOffline();
  await openPlanner(app);

  await app.pressButton('Next week');

  await expect(app.main.getByRole('checkbox', { name: 'Monday, January 18' })).toBeChecked();
});

test('a discarded proposal saves nothing', async ({ app }) => {
  await openDemoPlanner(app);
  await proposeRoutes(app);

  await app.openDestination('Routes');
  await app.pressButton('Discard');
  await app.pressButton('Week view');

  await expect(getDaySection(app, 'Wednesday')).toContainText('Route with 5 stops');
  await expect(app.getButton(/^Route with/, getDaySection(app, 'Thursday'))).toHaveCount(0);
});

test('a move beyond the working hours is flagged', async ({ app }) => {
  await setClockToTuesdayMorning(app);
  await app.startOffline();
  for (const street of ['1 Market Street', '415 Mission Street']) {
    await app.addContact({ Company: street, 'Street and number': street, City: 'San Francisco' });
    await setVisitInterval(app, 'Every week');
  }
  await app.closeInspector();
  await openPlanner(app);
  await app.setDateTimeField('Day ends', '09:45');
  await app.pressButton('Propose routes');
  await app.pressButton('A point on the map');
  await app.pressButton('Start here');

  await getMovableStops(app, 'Thursday').click();
  await app.pressButton(/^Wednesday/, app.sheet);

  await expect(getDaySection(app, 'Wednesday')).toContainText(
    /2 stops.*ends 1\d min after your working hours/,
  );
});

test('the working days are remembered', async ({ app, page }) => {
  await openDemoPlanner(app);
  await app.main.getByRole('checkbox', { name: /^Saturday/ }).click();

  await page.reload();
  await openPlanner(app);

  await expect(
    app.main
      .getByRole('group', { name: 'Working days' })
      .getByRole('checkbox', { name: /^Saturday/ }),
  ).toBeChecked();
});

test('a failed request can be retried', async ({ app, page }) => {
  await openDemoPlanner(app);
  await page.route('**/route/week', (request) => request.abort(), { times: 1 });
  await app.pressButton('Propose routes');
  await expect(app.getButton('Retry')).toBeVisible();

  await proposeRoutes(app);

  await expect(getMovableStops(app, 'Wednesday').first()).toBeVisible();
});

test('planning is unavailable offline', async ({ app, context }) => {
  await openDemoPlanner(app);

  await context.setOffline(true);

  await expect(app.main).toContainText('Planning a week needs a connection.');
  await expect(app.getButton('Propose routes')).toBeDisabled();
});

test('without due contacts, the planner leads to Contacts', async ({ app }) => {
  await setClockToTuesdayMorning(app);
  await app.startOffline();
  await openPlanner(app);
  await expect(app.getButton('Propose routes')).toBeDisabled();

  await app.pressButton('Open contacts');

  await expect(app.main.getByRole('heading', { name: 'Contacts', exact: true })).toBeVisible();
});
