import { readFile } from 'node:fs/promises';
import { VIEWPORTS } from './support/environment';
import { expect } from './support/fixtures';
import { test } from './support/PipelineDriver';

test.beforeEach(async ({ pipeline }) => {
  await pipeline.startWithContact();
  await pipeline.addDeal({ title: 'Printers', value: '2000' });
});

test(
  'dragging a deal updates the weighted value',
  { tag: '@acceptance-4' },
  async ({ pipeline }) => {
    await pipeline.addDeal({ title: 'Scanners', value: '1000', stage: 'Proposal' });
    await expect(pipeline.getGroup('Weighted value')).toContainText('$700');

    await pipeline.dragDeal('Scanners', 'Closing');

    await expect(pipeline.getGroup('Weighted value')).toContainText('$1,200');
    await expect(pipeline.getGroup('Closing')).toContainText('Scanners');
  },
);

test('Undo returns a dragged deal to its stage', async ({ app, pipeline }) => {
  await pipeline.dragDeal('Printers', 'Proposal');
  await expect(pipeline.getGroup('Proposal')).toContainText('Printers');

  await app.pressButton('Undo');

  await expect(pipeline.getGroup('Lead')).toContainText('Printers');
  await expect(pipeline.getGroup('Weighted value')).toContainText('$200');
});

test(
  'holding a card at the edge scrolls the board',
  { tag: '@phone-only' },
  async ({ page, pipeline }) => {
    await pipeline.startDrag(pipeline.getCard('Printers'));

    await page.mouse.move(page.viewportSize()!.width - 4, 560, { steps: 8 });
    await expect(pipeline.getGroup('Closing')).toBeInViewport({ ratio: 0.9 });
    await page.mouse.up();

    await expect(pipeline.getGroup('Closing')).toContainText('Printers');
  },
);

for (const device of ['tablet', 'portrait'] as const) {
  test(`an open deal stays beside the inspector: ${device}`, async ({ app, page, pipeline }) => {
    await pipeline.addDeal({ title: 'Scanners', stage: 'Closing' });
    await page.setViewportSize(VIEWPORTS[device]);

    await pipeline.getCard('Scanners').click();
    await app.getButton('Mark won').waitFor();

    await expect(pipeline.getCard('Scanners')).toBeInViewport({ ratio: 1 });
    const card = (await pipeline.getCard('Scanners').boundingBox())!;
    expect(card.x + card.width).toBeLessThan((await app.inspector.boundingBox())!.x);
  });
}

test('a stage chip pages to its column', { tag: '@phone-only' }, async ({ page, pipeline }) => {
  const chip = page.getByRole('checkbox', { name: 'Proposal' });

  await chip.click();

  await expect(pipeline.getGroup('Proposal')).toBeInViewport({ ratio: 0.9 });
  await expect(chip).toBeChecked();
});

test('the search narrows the cards and the totals', { tag: '@phone' }, async ({ pipeline }) => {
  await pipeline.addDeal({ title: 'Scanners', value: '1000' });

  await pipeline.searchDeals('scan');

  await expect(pipeline.getCard('Printers')).toBeHidden();
  await expect(pipeline.getGroup('Open value · 1 deal')).toContainText('$1,000');
});

test('Insights exports the deals in one tap', async ({ app, page }) => {
  await page.getByRole('tab', { name: 'Insights' }).click();

  const download = page.waitForEvent('download');
  await app.pressButton('Deals as CSV');

  expect(await readFile(await (await download).path(), 'utf8')).toContain('Printers');
});
