import { expect, type Locator, type Page } from '@playwright/test';
import { API_URL } from './environment';
import { captureVariants } from './screenCapture';

const MORE_MENU_DESTINATIONS = ['Routes', 'Assistant', 'Settings'];
const LONG_PRESS_MS = 700;

/** Contact form values by field label. The dev geocoder knows this address. */
export const DANA_REYES = {
  'First name': 'Dana',
  'Last name': 'Reyes',
  Company: 'Acme Logistics',
  'Street and number': '1 Market Street',
  City: 'San Francisco',
};

/** The steps that tests of every feature share. */
export class AppDriver {
  readonly main: Locator;
  readonly inspector: Locator;
  readonly map: Locator;
  readonly sheet: Locator;
  readonly dialog: Locator;
  readonly toast: Locator;

  constructor(readonly page: Page) {
    this.main = page.getByRole('main');
    this.inspector = page.getByRole('complementary');
    this.map = page.getByRole('region', { name: 'Map view' });
    this.sheet = page.getByRole('dialog').last();
    this.dialog = page.getByRole('alertdialog');
    this.toast = page.getByRole('status');
  }

  static async launchApp(page: Page) {
    await page.addInitScript((apiUrl) => localStorage.setItem('apiUrl', apiUrl), API_URL);
    await page.goto('/');
    return new AppDriver(page);
  }

  get isPhone() {
    return this.page.viewportSize()!.width < 700;
  }

  getButton(name: string | RegExp, scope: Locator | Page = this.page) {
    return scope.getByRole('button', { name, exact: true });
  }

  getField(label: string) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  async pressButton(name: string | RegExp, scope?: Locator) {
    await this.getButton(name, scope).click();
  }

  async selectMenuItem(name: string) {
    await this.page.getByRole('menuitem', { name, exact: true }).click();
  }

  async fillFields(valuesByLabel: Record<string, string>) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.getField(label).fill(value);
    }
  }

  /** Sets a date field to `YYYY-MM-DD` or a time field to `HH:mm`. */
  async setDateTimeField(label: string, value: string) {
    await this.pressButton(new RegExp(`^${label}(,|$)`));
    await this.sheet.locator('input').fill(value);
    await this.pressButton('Done', this.sheet);
  }

  async startOffline() {
    await this.pressButton('Use offline only');
    await expect(this.map).toBeVisible();
  }

  async loadDemoTerritory() {
    await this.pressButton('Load demo territory');
    await expect(this.map.getByRole('button').first()).toBeVisible();
  }

  async openDestination(name: string) {
    if (this.isPhone && MORE_MENU_DESTINATIONS.includes(name)) {
      await this.pressButton('More');
      await this.selectMenuItem(name);
    } else {
      await this.page.getByRole('tab', { name, exact: true }).click();
    }
  }

  /** Adds a contact from the Contacts screen and leaves its inspector open. */
  async addContact(valuesByLabel: Record<string, string> = DANA_REYES) {
    await this.openDestination('Contacts');
    await this.pressButton('Add contact');
    await this.fillFields(valuesByLabel);
    await this.pressButton('Save');
    await expect(this.getButton('Edit', this.inspector)).toBeVisible();
  }

  async closeInspector() {
    await this.pressButton(/^(Close|Back)$/, this.inspector);
  }

  /** Presses and holds `target`, moves by the offset, and releases. */
  async longPress(target: Locator, offset = { x: 0, y: 0 }) {
    await target.hover();
    const { x, y, width, height } = (await target.boundingBox())!;
    await this.page.mouse.down();
    await this.page.evaluate(
      (ms) => new Promise((resolve) => setTimeout(resolve, ms)),
      LONG_PRESS_MS,
    );
    await this.page.mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: 8 });
    // A sortable list applies a move on the next frame, and reorders on the one after it.
    await this.page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
    await this.page.mouse.up();
  }

  async setPermission(name: string, answer: string) {
    await this.page.evaluate(([key, value]) => localStorage.setItem(key, value), [
      `permission.${name}`,
      answer,
    ] as const);
  }

  /** Runs `action` and returns the URL that it hands to another app. */
  async captureOpenedUrl(action: () => Promise<void>) {
    const message = this.page.waitForEvent('console', (entry) => entry.text().startsWith('open '));
    await action();
    return (await message).text().replace('open ', '');
  }

  async saveScreenshot(name: string, { keepsPointer = false } = {}) {
    if (!keepsPointer) {
      await this.page.mouse.move(0, 0);
    }
    await captureVariants(this.page, name);
  }
}
