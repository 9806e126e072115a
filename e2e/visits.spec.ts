import { logActivity, setClockToTuesdayMorning } from './support/activitySteps';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { RouteDriver } from './support/RouteDriver';
import { setVisitInterval } from './support/visitSteps';

async function addOverdueContact(app: AppDriver) {
  await setClockToTuesdayMorning(app);
  await app.startOffline();
  await app.addContact();
  await logActivity(app, { type: 'Visit', date: '2026-12-26' });
  await setVisitInterval(app, 'Every 2 weeks');
}

test('a planned visit replaces the due date', { tag: '@phone' }, async ({ app }) => {
  const nextVisit = app.inspector.getByRole('group', { name: 'Next visit' });
  await addOverdueContact(app);
  await expect(nextVisit).toContainText('3 days overdue');

  await logActivity(app, { type: 'Visit', date: '2027-01-15' });

  await expect(nextVisit).toContainText('Planned: Jan 15');
});

test('logging a visit removes the pin from the Visit due filter', async ({ app }) => {
  await addOverdueContact(app);
  await app.closeInspector();
  await app.openDestination('Map');
  await app.main.getByRole('checkbox', { name: 'Visit due' }).click();
  await app.pressButton('Dana Reyes', app.map);

  await logActivity(app, { type: 'Visit' });
  await app.closeInspector();

  await expect(app.getButton(/Dana Reyes/, app.map)).toBeHidden();
});

test('an interval set on a selection puts its contacts on Today', async ({ app }) => {
  await app.startOffline();
  await app.addContact();
  await app.addContact({ Company: 'Harbor Tools' });
  await app.closeInspector();
  await app.pressButton('Select contacts');
  await app.pressButton('Select all');

  await app.pressButton('More actions');
  await app.selectMenuItem('Set visit interval');
  await app.pressButton('Another interval');
  await app.fillFields({ 'Weeks between visits': '5' });
  await app.pressButton('Save');

  await app.openDestination('Today');
  await expect(app.main).toContainText('Visit due · 2');
});

test('Visit due on Today opens the planner', async ({ app }) => {
  await addOverdueContact(app);
  await app.openDestination('Today');

  await app.pressButton('Plan my week');

  await expect(app.getButton('Propose routes')).toBeEnabled();
});

test('a contact along the way is inserted between its neighbors', async ({ app }) => {
  const route = new RouteDriver(app);
  await addOverdueContact(app);
  await route.addDraftStop('Harbor Tools', '100 Example Street', 'San Francisco');
  await route.addDraftStop('Lake Foods', '1 Frank H. Ogawa Plaza', 'Oakland');
  await app.pressButton('In route');
  await expect(app.main.getByRole('group', { name: 'Along the way' })).toContainText(
    /About \d min detour/,
  );

  await app.pressButton('Add Acme Logistics to the route');

  await route.expectStopNames(['Harbor Tools', 'Acme Logistics', 'Lake Foods']);
});
