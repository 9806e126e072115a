import { expect } from './support/fixtures';
import { test } from './support/PipelineDriver';

test.describe('a stage that holds a deal', () => {
  test.beforeEach(async ({ pipeline }) => {
    await pipeline.startWithContact();
    await pipeline.addDeal({ title: 'Scanners' });
    await pipeline.openStageSettings();
    await pipeline.selectStageAction('Lead', 'Delete');
  });

  test('cannot be deleted', { tag: ['@acceptance-6', '@phone'] }, async ({ app }) => {
    await expect(app.sheet).toContainText('Lead can’t be deleted yet');
    await expect(app.sheet).toContainText('This stage still holds 1 deal');

    await app.pressButton('Cancel');

    await expect(app.getButton(/^Lead/, app.main)).toContainText('1 deal');
  });

  test('is deleted once its deals are moved', async ({ app, pipeline }) => {
    await pipeline.selectOption('Move deals to', 'Proposal');

    await app.pressButton('Move and delete');

    await expect(app.getButton(/^Proposal/, app.main)).toContainText('1 deal');
    await expect(app.getButton(/^Lead/, app.main)).toBeHidden();
  });
});

test.describe('the stage list', () => {
  test.beforeEach(async ({ app, pipeline }) => {
    await app.startOffline();
    await pipeline.openStageSettings();
  });

  test('shows a new stage last', async ({ app }) => {
    await app.pressButton('Add stage');
    await app.fillFields({ Name: 'Contract', 'Default probability (%)': '90' });

    await app.pressButton('Save');

    await expect(app.getButton(/probability/).last()).toContainText('Contract90% probability');
  });

  test('renames a stage', async ({ app }) => {
    await app.pressButton(/^Lead/, app.main);
    await app.fillFields({ Name: 'Prospect' });

    await app.pressButton('Save');

    await expect(app.getButton(/probability/).first()).toContainText('Prospect');
  });

  test('moves a stage from its menu', async ({ app, pipeline }) => {
    await pipeline.selectStageAction('Lead', 'Move down');

    await expect(app.getButton(/probability/).nth(1)).toContainText('Lead');
  });

  test('moves a stage by its drag handle', async ({ app, page }) => {
    await app.longPress(page.getByLabel('Drag to reorder Lead'), { x: 0, y: 150 });

    await expect(app.getButton(/probability/).nth(2)).toContainText('Lead');
  });
});
