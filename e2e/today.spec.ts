import {
  type ActivityInput,
  logActivity,
  setClockToTuesdayMorning,
  signInWithTeammateActivity,
} from './support/activitySteps';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

async function openTodayWithActivity(app: AppDriver, input: ActivityInput) {
  await setClockToTuesdayMorning(app);
  await app.startOffline();
  await app.addContact();
  await logActivity(app, input);
  await app.closeInspector();
  await app.openDestination('Today');
}

test('Undo reopens a completed follow-up', { tag: '@phone' }, async ({ app }) => {
  await openTodayWithActivity(app, { note: 'Send the quote', followUpDue: '2027-01-12' });
  await app.pressButton('Complete: Send the quote');
  await expect(app.main).toContainText('All caught up');

  await app.pressButton('Undo');

  await expect(app.main).toContainText('Due today · 1');
});

test('snoozing moves an overdue follow-up to next week', async ({ app }) => {
  await openTodayWithActivity(app, { note: 'Send the quote', followUpDue: '2027-01-10' });
  await expect(app.main).toContainText('Overdue · 1');

  await app.pressButton('Snooze: Send the quote');
  await app.selectMenuItem('Next week');

  await expect(app.getButton('Send the quote Acme Logistics · Jan 19')).toBeVisible();
});

test("today's visit opens its contact", async ({ app }) => {
  await openTodayWithActivity(app, { type: 'Visit', time: '15:00' });

  await app.pressButton('Acme Logistics Visit');

  await expect(app.inspector.getByRole('heading', { name: 'Dana Reyes' })).toBeVisible();
});

test("a teammate's follow-up appears only under Team", async ({ app, browser, page }) => {
  const teammateApp = await signInWithTeammateActivity(app, browser, { followUpDue: '2027-03-01' });
  await app.openDestination('Today');

  await page.getByRole('tab', { name: 'Team' }).click();
  await expect(app.getButton(/^Follow up on the call .* Tom Okafor$/)).toBeVisible();

  await page.getByRole('tab', { name: 'Mine' }).click();
  await expect(app.main).toContainText('No open follow-ups');
  await teammateApp.page.close();
});

test('denied reminders link to the system settings', async ({ app, page }) => {
  await app.startOffline();
  await app.setPermission('notifications', 'denied');
  await app.openDestination('Today');
  await app.pressButton('Reminders');

  await page.getByRole('switch', { checked: false }).click();

  await expect(app.sheet).toContainText('Notifications are off for Pinroute.');
  expect(await app.captureOpenedUrl(() => app.pressButton('Open settings'))).toBe('settings:');
});

test('Plan route turns a planned visit into an appointment stop', async ({ app }) => {
  await openTodayWithActivity(app, { type: 'Visit', time: '15:00' });

  await app.pressButton('Plan route');

  const stop = app.main.getByRole('listitem', { name: 'Stop 1: Acme Logistics' });
  await expect(stop).toContainText(/3:00\sPM/);
  await expect(stop.getByRole('img', { name: 'Appointment' })).toBeVisible();
});
