import { expect } from './support/fixtures';
import { test } from './support/PipelineDriver';

test.beforeEach(({ pipeline }) => pipeline.startWithContact());

test('an invalid deal gets inline messages and keeps its input', async ({ app }) => {
  await app.pressButton('New deal');
  await app.fillFields({ Title: 'Scanners', Value: '-5' });

  await app.pressButton('Save');

  await expect(app.inspector).toContainText('Choose a contact for this deal.');
  await expect(app.inspector).toContainText('Enter an amount of 0 or more');
  await expect(app.getField('Value')).toHaveValue('-5');
});

test('a contact is created from the deal form', { tag: '@phone' }, async ({ app, pipeline }) => {
  await app.pressButton('New deal');
  await app.fillFields({ Title: 'Scanners', Value: '500' });
  await app.pressButton('Contact');
  await app.pressButton('New contact');
  await app.fillFields({ Company: 'Harbor Tools' });
  await app.pressButton('Save');
  await expect(app.getButton('Contact, Harbor Tools')).toBeVisible();
  await pipeline.saveDeal();

  await app.pressButton('Harbor Tools', app.inspector);

  await expect(app.getButton(/^Scanners/, app.inspector)).toContainText('$500 · 10%');
});

test.describe('in the inspector', () => {
  test.beforeEach(async ({ pipeline }) => {
    await pipeline.fillNewDeal({ title: 'Scanners' });
    await pipeline.saveDeal();
  });

  test(
    'a won deal has probability 100 and a closing date',
    { tag: ['@acceptance-5', '@phone'] },
    async ({ app, page, pipeline }) => {
      await app.pressButton('Mark won');

      await expect(app.inspector).toContainText('100% probability');
      await expect(app.inspector).toContainText(/Won on \w{3} \d/);
      await app.closeInspector();
      await page.getByRole('tab', { name: 'Won' }).click();
      await expect(pipeline.getGroup('Won this month')).toContainText('$1,000');
    },
  );

  test('the expected close date is set without the form', async ({ app }) => {
    await app.setDateTimeField('Set a close date', '2027-03-01');

    await expect(app.getButton(/^Mar 1.*Expected close/)).toBeVisible();
  });

  test('a lost deal is listed with its reason', async ({ app, page, pipeline }) => {
    await app.pressButton('Mark lost');
    await app.sheet.getByRole('checkbox', { name: 'No budget' }).click();
    await app.pressButton('Mark lost', app.sheet);

    await page.getByRole('tab', { name: 'Lost' }).click();

    await expect(pipeline.getCard('Scanners')).toContainText('No budget');
  });

  test('a reopened deal returns to the board', async ({ app, pipeline }) => {
    await app.pressButton('Mark won');
    await expect(app.main).toContainText('No open deals');

    await app.pressButton('Reopen');

    await expect(pipeline.getGroup('Lead')).toContainText('Scanners');
  });

  test('the progress bar changes the stage', async ({ app, pipeline }) => {
    await app.inspector.getByRole('radio', { name: 'Negotiation' }).click();

    await expect(pipeline.getGroup('Negotiation')).toContainText('Scanners');
    await expect(app.inspector).toContainText('75% probability');
  });

  test('a typed probability survives a stage change', async ({ app, pipeline }) => {
    await app.pressButton('Edit');
    await app.fillFields({ 'Probability (%)': '33' });
    await pipeline.selectOption('Stage', 'Proposal');
    await pipeline.saveDeal();

    await expect(app.inspector).toContainText('33% probability');
  });

  test('deleting a deal can be undone', async ({ app, pipeline }) => {
    await app.pressButton('More actions', app.inspector);
    await app.selectMenuItem('Delete');
    await app.pressButton('Delete', app.dialog);
    await expect(app.main).toContainText('No deals yet');

    await app.pressButton('Undo');

    await expect(pipeline.getCard('Scanners')).toBeVisible();
  });
});

test.describe('in Germany', () => {
  test.use({ locale: 'en-DE' });

  test('1.234,56 is saved as 1234.56', async ({ app, pipeline }) => {
    await pipeline.fillNewDeal({ title: 'Scanners', value: '1.234,56' });
    await pipeline.saveDeal();

    await app.pressButton('Edit');

    await expect(app.getField('Value')).toHaveValue('1234,56');
  });
});

for (const timezoneId of ['America/New_York', 'Pacific/Auckland']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('the expected close date stays March 1 after repeated saves', async ({
      app,
      pipeline,
    }) => {
      await pipeline.fillNewDeal({ title: 'Scanners' });
      await app.setDateTimeField('Expected close', '2027-03-01');
      await pipeline.saveDeal();

      for (const title of ['Second save', 'Third save']) {
        await app.pressButton('Edit');
        await app.fillFields({ Title: title });
        await app.pressButton(/^Expected close,/);
        await app.pressButton('Done', app.sheet);
        await pipeline.saveDeal();
      }

      await expect(app.inspector.getByText(/^Mar 1(, 2027)?$/)).toBeVisible();
    });
  });
}
