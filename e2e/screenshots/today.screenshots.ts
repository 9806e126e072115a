import {
  logActivity,
  setClockToTuesdayMorning,
  signInWithTeammateActivity,
} from '../support/activitySteps';
import { DANA_REYES } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

test('Today with a territory', async ({ app, page }) => {
  await setClockToTuesdayMorning(app);
  await app.loadDemoTerritory();
  await app.openDestination('Today');
  await expect(app.main).toContainText('Overdue');
  await app.saveScreenshot('today');
  await app
    .getButton(/^Snooze/)
    .first()
    .click();
  await app.saveScreenshot('today-snooze');
  await app.selectMenuItem('Tomorrow');
  await app
    .getButton(/^Snooze/)
    .first()
    .hover();
  await page.mouse.wheel(0, 700);
  await app.saveScreenshot('today-scrolled');
  await app
    .getButton(/past close date|Idle for/)
    .first()
    .click();
  await expect(app.getButton('Log activity')).toBeVisible();
  await app.saveScreenshot('today-deal');
});

test('empty Today, reminders and quick add', async ({ app, page }) => {
  await app.startOffline();
  await app.setPermission('notifications', 'denied');
  await app.openDestination('Today');
  await app.saveScreenshot('today-empty');
  await app.pressButton('Reminders');
  await page.getByRole('switch').click();
  await app.saveScreenshot('reminders-denied');
  await app.pressButton('Close', app.sheet);
  await app.pressButton('Quick add');
  await app.saveScreenshot('quick-add');
  await app.selectMenuItem('Log activity');
  await app.fillFields({ Note: 'Toured the depot. '.repeat(120) });
  await app.pressButton('Save');
  await app.saveScreenshot('activity-form-invalid');
});

test('timeline, activity form and the offer to log', async ({ app }) => {
  await setClockToTuesdayMorning(app);
  await app.startOffline();
  await app.addContact({ ...DANA_REYES, 'Phone 1': '(415) 555-0142' });
  await logActivity(app, { type: 'Visit', note: 'Site survey', time: '15:00' });
  await logActivity(app, { type: 'E-mail', note: 'Sent the first proposal.', date: '2026-12-18' });
  await logActivity(app, { note: 'Send the revised quote', followUpDue: '2027-01-13' });
  await expect(app.toast).toBeHidden();
  await app.saveScreenshot('activity-timeline');
  await app.pressButton(/^Call Today/);
  await app.saveScreenshot('activity-form');
  await app.pressButton('Cancel');
  await app.pressButton('Call');
  await app.saveScreenshot('activity-log-offer');
  await app.closeInspector();
  await app.openDestination('Today');
  await expect(app.getButton('Plan route')).toBeVisible();
  await app.saveScreenshot('today-without-route');
});

test('Today in a shared workspace', async ({ app, browser, page }) => {
  const teammateApp = await signInWithTeammateActivity(app, browser, {
    note: 'Confirm the site survey',
    followUpDue: '2027-01-04',
  });
  await app.openDestination('Today');
  await page.getByRole('tab', { name: 'Team' }).click();
  await expect(app.main).toContainText('Confirm the site survey');
  await app.saveScreenshot('today-team');
  await app.pressButton(/^Confirm the site survey/);
  await expect(app.inspector).toContainText('overdue');
  await app.saveScreenshot('activity-timeline-team');
  await teammateApp.page.close();
});
