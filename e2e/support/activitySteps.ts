import type { Browser } from '@playwright/test';
import { createTeam, signInToMap } from './accounts';
import { AppDriver } from './AppDriver';
import { expect } from './fixtures';

export interface ActivityInput {
  type?: string;
  note?: string;
  date?: string;
  time?: string;
  followUpDue?: string;
}

/** Sets the page's clock to 10:00 on Tuesday, 12 January 2027, in the test runner's time zone. */
export async function setClockToTuesdayMorning(app: AppDriver) {
  await app.page.clock.setSystemTime(new Date(2027, 0, 12, 10));
}

/** Logs an activity on the contact or deal in the inspector. */
export async function logActivity(app: AppDriver, input: ActivityInput) {
  const { type = 'Call', note = '' } = input;
  await app.pressButton('Log activity', app.inspector);
  await app.page.getByRole('radio', { name: type }).click();
  await app.fillFields({ Note: note });
  const valuesByLabel = { Date: input.date, Time: input.time, 'Follow-up': input.followUpDue };
  for (const [label, value] of Object.entries(valuesByLabel)) {
    if (value) {
      await app.setDateTimeField(label, value);
    }
  }
  await app.pressButton('Save');
  await expect(app.getButton('Log activity', app.inspector)).toBeVisible();
}

/** Signs `app` in to a team whose other member, Tom Okafor, logs an activity on his own device. */
export async function signInWithTeammateActivity(
  app: AppDriver,
  browser: Browser,
  input: ActivityInput,
) {
  const { owner, member } = await createTeam();
  await signInToMap(app, owner);
  const teammateApp = await AppDriver.launchApp(await browser.newPage());
  await signInToMap(teammateApp, member);
  await teammateApp.addContact({ Company: 'Acme Logistics' });
  await logActivity(teammateApp, input);
  return teammateApp;
}
