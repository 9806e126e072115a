import { logActivity, setClockToTuesdayMorning } from './support/activitySteps';
import { DANA_REYES } from './support/AppDriver';
import { expect, test } from './support/fixtures';

const CALL_ROW = /^Call Today/;

test.beforeEach(async ({ app }) => {
  await setClockToTuesdayMorning(app);
  await app.startOffline();
  await app.addContact({
    ...DANA_REYES,
    'Phone 1': '415 555 0142',
    'E-mail 1': 'dana@acme.example',
  });
});

test('logs a call in two taps', { tag: '@phone' }, async ({ app }) => {
  await app.pressButton('Log activity');
  await app.pressButton('Save');

  await expect(app.getButton(CALL_ROW)).toBeVisible();
});

test('shows a future visit as planned', async ({ app }) => {
  await logActivity(app, { type: 'Visit', date: '2027-01-13' });

  await expect(app.getButton(/^Visit Planned Tomorrow/)).toBeVisible();
});

test('marks and keeps a note that is too long', async ({ app }) => {
  const note = 'a'.repeat(2001);
  await app.pressButton('Log activity');
  await app.fillFields({ Note: note });

  await app.pressButton('Save');

  await expect(app.inspector).toContainText('Use 2,000 characters or fewer.');
  await expect(app.getField('Note')).toHaveValue(note);
});

test('Undo restores a deleted activity', async ({ app }) => {
  await logActivity(app, {});
  await app.pressButton(CALL_ROW);
  await app.pressButton('Delete activity');
  await expect(app.inspector).toContainText('notes that you log appear here');

  await app.pressButton('Undo');

  await expect(app.getButton(CALL_ROW)).toBeVisible();
});

test('offers to log a ten-minute call, even after a restart', async ({ app, page }) => {
  await app.pressButton('Call');
  await expect(app.getButton('Log call')).toBeVisible();
  await page.clock.fastForward('10:00');
  await page.reload();

  await app.pressButton('Log call');
  await app.pressButton('Add note');

  await expect(app.getButton(/^Time, 10:00/)).toBeVisible();
});

test('withdraws the offer when the call is logged with the form', async ({ app }) => {
  await app.pressButton('Call');
  await expect(app.getButton('Log call')).toBeVisible();

  await logActivity(app, { note: 'Budget approved' });

  await expect(app.getButton('Log call')).toBeHidden();
});

test('logs nothing when the offer after an e-mail is declined', async ({ app }) => {
  await app.pressButton('E-mail');

  await app.pressButton('Don’t log');

  await expect(app.getButton('Log e-mail')).toBeHidden();
  await expect(app.inspector).toContainText('notes that you log appear here');
});

test("shows a linked activity in the deal's timeline", async ({ app, page }) => {
  await app.pressButton('Add deal');
  await app.fillFields({ Title: 'Fleet tracking', Value: '48000' });
  await app.pressButton('Save');
  await expect(app.getButton('Mark won')).toBeVisible();
  await app.closeInspector();
  await app.pressButton('Log activity');

  await app.pressButton('Deal');
  await page.getByRole('radio', { name: 'Fleet tracking' }).click();
  await app.pressButton('Save');
  await app.pressButton(/^Fleet tracking/);

  await expect(page.getByRole('heading', { name: 'Fleet tracking' })).toBeVisible();
  await expect(app.getButton(CALL_ROW)).toBeVisible();
});

test('quick add asks for the contact of an activity', async ({ app }) => {
  await app.openDestination('Today');
  await app.pressButton('Quick add');
  await app.selectMenuItem('Log activity');
  await app.pressButton('Save');
  await expect(app.inspector).toContainText('Choose a contact.');

  await app.pressButton('Contact');
  await app.pressButton(/Dana Reyes/, app.sheet);
  await app.pressButton('Save');

  await expect(app.toast).toContainText('Activity saved');
});

for (const timezoneId of ['America/New_York', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a follow-up stays on 1 March through repeated saves', async ({ app }) => {
      await logActivity(app, { followUpDue: '2027-03-01' });

      for (const note of ['First edit', 'Second edit']) {
        await app.pressButton(CALL_ROW);
        await app.fillFields({ Note: note });
        await app.pressButton('Follow-up, Mar 1');
        await app.pressButton('Done', app.sheet);
        await app.pressButton('Save');
      }

      await expect(app.getButton('Second edit Follow-up due Mar 1')).toBeVisible();
    });
  });
}
