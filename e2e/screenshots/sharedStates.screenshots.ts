import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';

function setReadFault(page: Page, fault: 'stall' | 'error') {
  return page.evaluate((value) => localStorage.setItem('readFault', value), fault);
}

test('loading and error states', async ({ app, page }) => {
  await app.loadDemoTerritory();
  await app.openDestination('Contacts');
  const contactCard = app.getButton(/Abel Stiedemann/, app.main);
  await expect(contactCard).toBeVisible();

  await setReadFault(page, 'error');
  await contactCard.click();
  await expect(app.getButton('Retry', app.inspector)).toBeVisible();
  await app.saveScreenshot('error-panel');
  await app.closeInspector();
  await app.openDestination('Settings');
  await app.pressButton('Recently deleted');
  await expect(app.getButton('Retry')).toBeVisible();
  await app.saveScreenshot('error-screen');

  await setReadFault(page, 'stall');
  await app.pressButton('Retry');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await app.saveScreenshot('loading-screen');

  await setReadFault(page, 'error');
  await page.reload();
  await expect(app.getButton('Retry')).toBeVisible();
  await app.saveScreenshot('error-startup');
});
