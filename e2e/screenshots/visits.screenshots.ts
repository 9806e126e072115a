import { setClockToTuesdayMorning } from '../support/activitySteps';
import { expect, test } from '../support/fixtures';
import { RouteDriver } from '../support/RouteDriver';
import {
  getMovableStops,
  openDemoPlanner,
  openPlanner,
  proposeRoutes,
} from '../support/visitSteps';

test('Plan my week', async ({ app, page, context }) => {
  await openDemoPlanner(app);
  await app.saveScreenshot('planner');
  await context.setOffline(true);
  await app.saveScreenshot('planner-offline');
  await context.setOffline(false);
  await page.route('**/route/week', (request) => request.abort(), { times: 1 });
  await app.pressButton('Propose routes');
  await app.saveScreenshot('planner-error');
  await proposeRoutes(app);
  await app.saveScreenshot('planner-proposal');
  await getMovableStops(app, 'Wednesday').first().click();
  await app.saveScreenshot('planner-stop');
  await app.pressButton(/^Thursday/, app.sheet);
  await expect(app.getButton('Confirm week')).toBeEnabled();
  await app.saveScreenshot('planner-moved');
  await app.main.getByRole('checkbox', { name: /^Not in the plan/ }).click();
  await app.saveScreenshot('planner-unplanned');
  await app.pressButton('Confirm week');
  await expect(app.getButton(/^Route with/).first()).toBeVisible();
  await app.saveScreenshot('planner-saved');
});

test('nothing to plan', async ({ app, page }) => {
  await page.clock.setSystemTime(new Date(2027, 0, 15, 18));
  await app.startOffline();
  await openPlanner(app);
  await app.saveScreenshot('planner-week-over');
  await app.pressButton('Plan next week');
  await app.saveScreenshot('planner-nothing-due');
});

test('visit intervals', async ({ app }) => {
  await setClockToTuesdayMorning(app);
  await app.loadDemoTerritory();
  await app.openDestination('Contacts');
  await app.pressButton('Select contacts');
  await app.pressButton('Select all');
  await app.pressButton('More actions');
  await app.saveScreenshot('visit-selection-menu');
  await app.selectMenuItem('Set visit interval');
  await app.saveScreenshot('visit-interval');
  await app.pressButton('Another interval');
  await app.fillFields({ 'Weeks between visits': '60' });
  await app.pressButton('Save');
  await app.saveScreenshot('visit-interval-invalid');
});

test('along the way', async ({ app }) => {
  await new RouteDriver(app).openDemoRoute('Tomorrow');
  const suggestion = app.getButton(/detour/).last();
  await suggestion.scrollIntoViewIfNeeded();
  await app.saveScreenshot('visit-along-the-way');
  await suggestion.click();
  await app.inspector.getByRole('group', { name: 'Next visit' }).scrollIntoViewIfNeeded();
  await app.saveScreenshot('visit-inspector');
});
