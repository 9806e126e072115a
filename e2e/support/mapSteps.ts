import type { AppDriver } from './AppDriver';

export async function selectLayer(app: AppDriver, name: string) {
  await app.pressButton('Layers');
  await app.selectMenuItem(name);
}

/** Leaves the sheet open. */
export async function toggleFilterOption(app: AppDriver, criterion: string, option: string) {
  await app.pressButton(app.isPhone ? /^Filters/ : criterion);
  await app.sheet.getByRole('checkbox', { name: option }).click();
}

export async function openValueFilter(app: AppDriver) {
  if (app.isPhone) {
    await app.pressButton(/^Filters/);
  }
  await app.pressButton(app.isPhone ? 'Deal value' : 'Value');
}

export async function closeFilterSheet(app: AppDriver) {
  await app.pressButton(/^(Done|Show \d+ results?)$/, app.sheet);
}

export async function drawCircle(
  { page }: AppDriver,
  center: { x: number; y: number },
  radius: number,
) {
  const stepCount = 24;
  await page.mouse.move(center.x + radius, center.y);
  await page.mouse.down();
  for (let step = 1; step < stepCount; step += 1) {
    const angle = (2 * Math.PI * step) / stepCount;
    await page.mouse.move(center.x + radius * Math.cos(angle), center.y + radius * Math.sin(angle));
  }
  await page.mouse.up();
}
