import { DANA_REYES } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

test('contact list and inspector', async ({ app, page }) => {
  await app.loadDemoTerritory();
  await app.openDestination('Contacts');
  await app.saveScreenshot('contacts');
  await app
    .getButton(/Negotiation|Proposal|Qualified/, app.main)
    .first()
    .click();
  await app.saveScreenshot('contact');
  await app.pressButton('More actions', app.inspector);
  await app.saveScreenshot('contact-menu');
  await app.selectMenuItem('Delete');
  await app.saveScreenshot('contact-delete');
  await app.pressButton('Cancel');
  await app.closeInspector();
  await page.getByRole('searchbox').fill('qwxz');
  await expect(app.main).toContainText('Nothing matches');
  await app.saveScreenshot('contacts-no-results');
});

test('contact form', async ({ app }) => {
  await app.startOffline();
  await app.openDestination('Contacts');
  await app.saveScreenshot('contacts-empty');
  await app.pressButton('Add contact');
  await app.pressButton('Save');
  await expect(app.inspector).toContainText('Enter a name or a company.');
  await app.saveScreenshot('contact-form-invalid');
  await app.fillFields({
    ...DANA_REYES,
    'Last name': 'Reyes de la Santísima Trinidad y Montenegro-Castellanos',
  });
  await app.pressButton(/^Country/);
  await app.saveScreenshot('contact-form-country');
  await app.pressButton('Close', app.sheet);
  await app.pressButton('Save');
  await expect(app.inspector).toContainText('Calls, visits and notes that you log appear here.');
  await app.saveScreenshot('contact-long-name');
});
