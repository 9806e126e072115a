import { setClockToTuesdayMorning } from './activitySteps';
import type { AppDriver } from './AppDriver';
import { expect } from './fixtures';

/** The first request also starts the solver process. */
const PROPOSAL_TIMEOUT_MS = 15_000;

export async function setVisitInterval(app: AppDriver, option: string) {
  await app.pressButton('Set visit interval', app.inspector);
  await app.sheet.getByRole('radio', { name: option }).click();
  await expect(app.inspector).toContainText(option);
}

export async function openPlanner(app: AppDriver) {
  await app.openDestination('Routes');
  await app.pressButton('Plan my week');
  await expect(app.getButton('Propose routes')).toBeVisible();
}

/** The demo territory has routes on this Tuesday, Wednesday and Friday. */
export async function openDemoPlanner(app: AppDriver) {
  await setClockToTuesdayMorning(app);
  await app.loadDemoTerritory();
  await openPlanner(app);
}

export async function proposeRoutes(app: AppDriver) {
  await app.pressButton(/^(Propose routes|Retry)$/);
  await expect(app.getButton('Confirm week')).toBeVisible({ timeout: PROPOSAL_TIMEOUT_MS });
}

export function getDaySection(app: AppDriver, weekday: string) {
  return app.main.getByRole('group', { name: new RegExp(`^${weekday}, `) });
}

/** The stops of a proposed day that have no appointment. */
export function getMovableStops(app: AppDriver, weekday: string) {
  const appointmentIcon = app.page.getByRole('img', { name: 'Appointment' });
  return getDaySection(app, weekday).getByRole('listitem').filter({ hasNot: appointmentIcon });
}
