import { subDays } from 'date-fns';
import { range } from 'es-toolkit';
import { addDemoTerritory } from '@dev/demo/demoTerritory';
import { addActivity } from '@dev/testing/testStore';
import { signInToMap } from '../support/accounts';
import { expect } from '../support/fixtures';
import { openInsights } from '../support/insightsSteps';
import { test } from '../support/PipelineDriver';
import { createSyncedTeam, getCredentials } from '../support/syncSteps';

test('insights of a team', async ({ app, pipeline }) => {
  const { owner, member, contactId } = await createSyncedTeam();
  await addDemoTerritory(owner.store, { contactCount: 30, dealCount: 80, activityCount: 100 });
  for (const dayCount of range(1, 80, 2)) {
    await addActivity(member.store, { contactId, at: subDays(new Date(), dayCount).toISOString() });
  }
  await owner.syncWorkspace();
  await member.syncWorkspace();
  await signInToMap(app, getCredentials(owner));
  await openInsights(app);
  await app.pressButton('Currency: EUR');
  await app.selectMenuItem('USD');
  await expect(pipeline.getGroup('Forecast')).toContainText('Overdue');
  await app.saveScreenshot('insights');

  await pipeline.getGroup('Activities per week').scrollIntoViewIfNeeded();
  await app.saveScreenshot('insights-results');
  await app.pressButton(/^\d+ activities$/);
  await app.saveScreenshot('insights-activities');
});

test('insights of a solo workspace', async ({ app, pipeline }) => {
  await app.loadDemoTerritory();
  await openInsights(app);
  await app.pressButton(/^Proposal,/, pipeline.getGroup('Open value by stage'));
  await app.saveScreenshot('insights-deals');
  await app.closeInspector();

  await pipeline.getGroup('Loss reasons').scrollIntoViewIfNeeded();
  await app.saveScreenshot('insights-solo');
  await app.pressButton('Currency: USD');
  await app.selectMenuItem('EUR');
  await pipeline.getGroup('Loss reasons').scrollIntoViewIfNeeded();
  await app.saveScreenshot('insights-no-results');
});

test('empty insights', async ({ app }) => {
  await app.startOffline();
  await openInsights(app);
  await app.saveScreenshot('insights-empty');
});
