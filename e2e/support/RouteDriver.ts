import { expect, type Locator } from '@playwright/test';
import type { AppDriver } from './AppDriver';

/** The steps of the route tests. */
export class RouteDriver {
  readonly stops: Locator;
  readonly distance: Locator;
  readonly drivingCard: Locator;

  constructor(readonly app: AppDriver) {
    this.stops = app.main.getByRole('listitem', { name: /^Stop \d/ });
    this.distance = app.main.getByRole('group', { name: 'Distance' });
    this.drivingCard = app.main.getByRole('group', { name: 'Today’s route' });
  }

  /** Creates a contact and adds it to the route draft from its inspector. */
  async addDraftStop(company: string, street: string, city: string) {
    await this.app.addContact({ Company: company, 'Street and number': street, City: city });
    await expect(this.app.getButton('Place on map')).toBeHidden();
    await this.app.pressButton('Route', this.app.inspector);
    await expect(this.app.getButton('In route')).toBeVisible();
  }

  /** Opens a route of the demo territory and waits for its totals. */
  async openDemoRoute(day: 'Today' | 'Tomorrow') {
    await this.app.loadDemoTerritory();
    await this.app.openDestination('Routes');
    await this.app.pressButton(new RegExp(`· ${day}`), this.app.main);
    await expect(this.distance).toContainText(/\d/);
  }

  listStopNames() {
    return this.stops.evaluateAll((items) =>
      items.map((item) => item.ariaLabel!.replace(/^Stop \d+: /, '')),
    );
  }

  async expectStopNames(expectedNames: (string | undefined)[]) {
    await expect.poll(() => this.listStopNames()).toEqual(expectedNames);
  }

  async openStop(index: number) {
    await this.stops.nth(index).getByRole('button').first().click();
  }

  async setAppointment(index: number, time: string) {
    await this.openStop(index);
    await this.app.setDateTimeField('Appointment', time);
    await this.app.pressButton('Close', this.app.sheet);
  }

  async optimizeOrder() {
    await this.app.pressButton('Optimize order');
    await expect(this.app.main.getByText(/^New order/)).toBeVisible();
  }

  async selectDrivingAction(name: string) {
    await this.app.pressButton('Route actions');
    await this.app.selectMenuItem(name);
  }
}
