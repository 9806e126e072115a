import { randomUUID } from 'node:crypto';
import { buildDefaultStages } from '@/domain/stages/defaultStages';
import { common } from '@/i18n/locales/en/common';
import { postSync } from '@/services/api/sync';
import type { TestUser } from '../../dev/testing/testUsers';
import { createTeam, signInToMap } from '../support/accounts';
import { expect } from '../support/fixtures';
import { test } from '../support/PipelineDriver';

function uploadDefaultStages({ apiClient }: TestUser, workspaceId: string) {
  const updatedAt = new Date().toISOString();
  return postSync(apiClient, {
    workspaceId,
    deviceId: randomUUID(),
    ops: buildDefaultStages((key) => common.defaultStages[key]).map((stage) => ({
      id: randomUUID(),
      entity: 'stage',
      entityId: randomUUID(),
      op: 'upsert',
      payload: { ...stage, createdAt: updatedAt },
      updatedAt,
    })),
  });
}

test('pipeline and deal inspector', async ({ app, page, pipeline }) => {
  await app.loadDemoTerritory();
  await app.openDestination('Pipeline');
  const card = pipeline.getGroup('Lead').getByRole('button').first();
  await expect(card).toBeVisible();
  await app.saveScreenshot('pipeline');

  await pipeline.startDrag(card);
  const { x, y, width } = (await card.boundingBox())!;
  await page.mouse.move(app.isPhone ? 250 : x + width + 110, y + 190, { steps: 8 });
  await app.saveScreenshot('pipeline-drag', { keepsPointer: true });
  await page.mouse.move(x, 0);
  await page.mouse.up();

  await card.click();
  await app.saveScreenshot('deal');
  await app.pressButton('Edit', app.inspector);
  await app.saveScreenshot('deal-form');
  await app.pressButton('Cancel');
  await app.pressButton('Mark won');
  await expect(app.getButton('Reopen')).toBeVisible();
  await app.saveScreenshot('deal-won');
  await app.pressButton('Reopen');
  await app.pressButton('Mark lost');
  await app.sheet.getByRole('checkbox', { name: 'Price' }).click();
  await app.saveScreenshot('deal-lost-reason');
  await app.pressButton('Mark lost', app.sheet);
  await expect(app.getButton('Reopen')).toBeVisible();
  await app.saveScreenshot('deal-lost');
});

test('closed deals, filters and stages', async ({ app, page, pipeline }) => {
  await app.loadDemoTerritory();
  await app.openDestination('Pipeline');
  for (const name of ['Won', 'Lost']) {
    await page.getByRole('tab', { name }).click();
    await app.saveScreenshot(`pipeline-${name.toLowerCase()}`);
  }
  await app.pressButton('Filters');
  await app.saveScreenshot('pipeline-filters');
  await app.pressButton('Close', app.sheet);
  await pipeline.searchDeals('qwxz');
  await expect(app.main).toContainText('Nothing matches');
  await app.saveScreenshot('pipeline-no-results');

  await pipeline.openStageSettings();
  await app.saveScreenshot('stages');
  await pipeline.selectStageAction('Qualified', 'Edit');
  await app.saveScreenshot('stage-form');
  await app.pressButton('Cancel');
  await pipeline.selectStageAction('Qualified', 'Delete');
  await app.saveScreenshot('stage-deletion-refused');
});

test('empty pipeline and invalid input', async ({ app, pipeline }) => {
  await pipeline.startWithContact();
  await app.saveScreenshot('pipeline-empty');
  await pipeline.fillNewDeal({
    title: 'Cold-chain sensors for every depot in Northern California',
    value: '-5',
  });
  await app.fillFields({ 'Probability (%)': '120' });
  await app.pressButton('Save');
  await app.saveScreenshot('deal-form-invalid');
  await app.fillFields({ Value: '987,654,321.99', 'Probability (%)': '35' });
  await pipeline.saveDeal();
  await app.saveScreenshot('deal-long-title');
  await app.closeInspector();
  await app.saveScreenshot('pipeline-empty-stages');

  await pipeline.openStageSettings();
  for (const name of ['Closing', 'Negotiation', 'Proposal']) {
    await pipeline.selectStageAction(name, 'Delete');
    await app.pressButton('Delete', app.sheet);
  }
  await pipeline.selectStageAction('Qualified', 'Delete');
  await app.saveScreenshot('stage-minimum');
});

test('pipeline of a team member', async ({ app, pipeline }) => {
  const { owner, member, workspaceId } = await createTeam();
  await signInToMap(app, member);
  await app.addContact({ Company: 'Acme Logistics' });
  await app.closeInspector();
  await app.openDestination('Pipeline');
  await app.pressButton('New deal');
  await expect(app.inspector).toContainText('No stages yet');
  await app.saveScreenshot('deal-form-no-stages');
  await app.closeInspector();

  await uploadDefaultStages(owner, workspaceId);
  await pipeline.addDeal({ title: 'Warehouse scanners' });
  await app.saveScreenshot('pipeline-team');
  await pipeline.openStageSettings();
  await app.saveScreenshot('stages-read-only');
});
