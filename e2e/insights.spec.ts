import { addActivity, addDeal } from '@dev/testing/testStore';
import { signInToMap } from './support/accounts';
import type { AppDriver } from './support/AppDriver';
import { expect } from './support/fixtures';
import { openInsights } from './support/insightsSteps';
import { test } from './support/PipelineDriver';
import { createSyncedTeam, getCredentials } from './support/syncSteps';

function getListedDeals(app: AppDriver) {
  return app.getButton(/Dana Reyes/, app.inspector);
}

test.describe('in a team', () => {
  test.beforeEach(async ({ app }) => {
    const { owner, member, contactId } = await createSyncedTeam();
    const closed = { contactId, closedAt: new Date().toISOString() };
    await addDeal(owner.store, { contactId, title: 'Scanners', value: 1000, probability: 50 });
    await addDeal(member.store, { contactId, title: 'Printers', value: 2000, probability: 10 });
    await addDeal(owner.store, { contactId, title: 'Sensors', value: 700, currency: 'USD' });
    await addDeal(owner.store, { ...closed, status: 'won', probability: 100 });
    for (const lostReason of ['Price', 'PRICE', 'Timing']) {
      await addDeal(owner.store, { ...closed, status: 'lost', probability: 0, lostReason });
    }
    await addActivity(owner.store, { contactId, note: 'Left a voicemail' });
    await addActivity(member.store, { contactId, note: 'Agreed on a demo' });
    await owner.syncWorkspace();
    await member.syncWorkspace();
    await signInToMap(app, getCredentials(owner));
    await openInsights(app);
  });

  test('the open value lists the deals that it sums', { tag: '@phone' }, async ({ app }) => {
    await app.pressButton('Open value, 2 deals, €3,000, €700 weighted');

    await expect(getListedDeals(app)).toHaveText([/^Printers/, /^Scanners/]);
  });

  test('the win rate is the share of closed deals that were won', async ({ pipeline }) => {
    await expect(pipeline.getGroup('Won and lost')).toContainText('25%');
  });

  test('a loss reason lists its deals in every spelling', async ({ app }) => {
    await app.pressButton(/^Price, 2 deals/i);

    await expect(getListedDeals(app)).toHaveText([/PRICE/, /Price/]);
  });

  test('the owner filter narrows the figures', async ({ app }) => {
    await app.pressButton('All owners');
    await app.selectMenuItem('Luis Ortega');

    await expect(app.getButton(/^Open value,/)).toContainText('€2,000');
  });

  test('the currency filter shows the deals in that currency', async ({ app }) => {
    await app.pressButton('Currency: EUR');
    await app.selectMenuItem('USD');

    await expect(app.getButton(/^Open value,/)).toContainText('$700');
  });

  test('the period changes the results and not the open deals', async ({ app, pipeline }) => {
    await app.pressButton('Last 90 days');
    await app.selectMenuItem('Last year');

    await expect(pipeline.getGroup('Won and lost')).toContainText('No deals were won or lost');
    await expect(app.getButton(/^Open value,/)).toContainText('€3,000');
  });

  test("a member's count lists that member's activities", async ({ app }) => {
    await app
      .getButton(/^Luis Ortega, .* 1 activity$/)
      .last()
      .click();

    await expect(app.getButton(/Call/, app.inspector)).toHaveText([/Agreed on a demo/]);
  });

  test('winning a listed deal updates the figures and the list', async ({ app, pipeline }) => {
    await app.pressButton(/^Open value, 2 deals/);
    await app.pressButton(/^Scanners/, app.inspector);

    await app.pressButton('Mark won');
    await app.pressButton('Back', app.inspector);

    await expect(pipeline.getGroup('Won and lost')).toContainText('40%');
    await expect(getListedDeals(app)).toHaveText([/^Printers/]);
  });
});

test('the first deal of a solo workspace replaces the empty state', async ({ app, pipeline }) => {
  await pipeline.startWithContact();
  await openInsights(app);
  await expect(app.main).toContainText('No insights yet');

  await pipeline.addDeal({ title: 'Scanners', value: '1000', stage: 'Proposal' });

  await expect(app.getButton('Proposal, 1 deal, $1,000, $500 weighted')).toBeVisible();
});
