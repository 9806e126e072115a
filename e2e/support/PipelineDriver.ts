import { expect, type Locator } from '@playwright/test';
import type { AppDriver } from './AppDriver';
import { test as baseTest } from './fixtures';

interface DealInput {
  title: string;
  value?: string;
  stage?: string;
}

/** The steps that the tests of deals, the board and stages share. */
export class PipelineDriver {
  constructor(private readonly app: AppDriver) {}

  /** Returns a column by its stage's name, or a metric by its label. */
  getGroup(name: string | RegExp) {
    return this.app.main.getByRole('group', { name, exact: true });
  }

  getCard(title: string) {
    return this.app.getButton(new RegExp(`^${title}`), this.app.main);
  }

  /** Starts a solo workspace with the contact Acme Logistics, and opens the empty pipeline. */
  async startWithContact() {
    await this.app.startOffline();
    await this.app.addContact({ Company: 'Acme Logistics' });
    await this.app.closeInspector();
    await this.app.openDestination('Pipeline');
  }

  async selectOption(label: string, name: string | RegExp) {
    await this.app.pressButton(new RegExp(`^${label},`));
    await this.app.sheet.getByRole('radio', { name }).click();
  }

  async fillNewDeal({ title, value = '1000', stage }: DealInput) {
    await this.app.pressButton('New deal');
    await this.app.fillFields({ Title: title, Value: value });
    await this.app.pressButton('Contact');
    await this.app.pressButton(/Acme Logistics/, this.app.sheet);
    if (stage) {
      await this.selectOption('Stage', stage);
    }
  }

  async saveDeal() {
    await this.app.pressButton('Save');
    await expect(this.app.getButton('Mark won')).toBeVisible();
  }

  async addDeal(deal: DealInput) {
    await this.fillNewDeal(deal);
    await this.saveDeal();
    await this.app.closeInspector();
  }

  /** Presses `card` until it lifts, and leaves the pointer down. */
  async startDrag(card: Locator) {
    await card.hover();
    await this.app.page.mouse.down();
    await expect(card).toHaveCSS('opacity', '0');
  }

  async movePointerToColumn(stageName: string) {
    const { x, y, width, height } = (await this.getGroup(stageName).boundingBox())!;
    await this.app.page.mouse.move(x + width / 2, y + height / 2, { steps: 8 });
  }

  async dragDeal(title: string, stageName: string) {
    await this.startDrag(this.getCard(title));
    await this.movePointerToColumn(stageName);
    await this.app.page.mouse.up();
  }

  async searchDeals(text: string) {
    if (this.app.isPhone) {
      await this.app.pressButton('Search deals');
    }
    await this.app.main.getByRole('searchbox', { name: 'Search deals' }).fill(text);
  }

  async openStageSettings() {
    await this.app.openDestination('Settings');
    await this.app.pressButton(/^Pipeline stages/);
  }

  async selectStageAction(stageName: string, action: string) {
    await this.app.pressButton(`Actions for ${stageName}`);
    await this.app.selectMenuItem(action);
  }
}

export const test = baseTest.extend<{ pipeline: PipelineDriver }>({
  pipeline: ({ app }, runTest) => runTest(new PipelineDriver(app)),
});
