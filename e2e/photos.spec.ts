import { signInToMap } from './support/accounts';
import { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import {
  choosePhotos,
  drawJpeg,
  expectImageWidth,
  logActivityWithPhotos,
  PHOTO_URL_PATTERN,
  pickFiles,
  refuseTransfers,
  saveActivity,
} from './support/photoSteps';
import { createSyncedTeam, getCredentials, openDanaReyes } from './support/syncSteps';

async function signInToContact(app: AppDriver) {
  const team = await createSyncedTeam();
  await signInToMap(app, getCredentials(team.owner));
  await openDanaReyes(app);
  return team;
}

test('a photo taken offline reaches a second member', async ({ app, browser, context }) => {
  const { member } = await signInToContact(app);
  const teammateApp = await AppDriver.launchApp(await browser.newPage());
  await signInToMap(teammateApp, getCredentials(member));
  await openDanaReyes(teammateApp);
  await context.setOffline(true);
  await app.pressButton('Log activity', app.inspector);
  await pickFiles(app, 'Take photo', [await drawJpeg(app, { width: 2400 })]);
  await saveActivity(app);
  await expect(app.getButton('Photo 1 of 1: Waiting to upload')).toBeVisible();

  await context.setOffline(false);

  await expect(app.getButton('Photo 1 of 1')).toBeVisible();
  await expectImageWidth(teammateApp.getButton('Photo 1 of 1'), 2048);

  await teammateApp.page.route(PHOTO_URL_PATTERN, (route) => route.abort());
  await teammateApp.page.reload();
  await openDanaReyes(teammateApp);
  await expectImageWidth(teammateApp.getButton('Photo 1 of 1'), 2048);
  await teammateApp.page.close();
});

test('a refused upload shows its reason and can be retried', async ({ app, page }) => {
  await signInToContact(app);
  await refuseTransfers(app);
  await logActivityWithPhotos(app, 1);
  await app.pressButton('Photo 1 of 1: Upload failed');
  await expect(app.sheet).toContainText('used up its photo storage');

  await page.unroute(PHOTO_URL_PATTERN);
  await app.pressButton('Retry', app.sheet);
  await app.pressButton('Close', app.sheet);

  await expect(app.getButton('Photo 1 of 1')).toBeVisible();
});

test.describe('in an offline-only workspace', () => {
  test.beforeEach(async ({ app }) => {
    await app.startOffline();
    await app.addContact();
  });

  test('a photo survives a restart and is not uploaded', async ({ app, page }) => {
    const requestUrls: string[] = [];
    page.on('request', (request) => requestUrls.push(request.url()));
    await logActivityWithPhotos(app, 1);

    await page.reload();
    await openDanaReyes(app);

    await expectImageWidth(app.getButton('Photo 1 of 1'));
    expect(requestUrls.filter((url) => url.includes('/photos/'))).toEqual([]);
  });

  test('the viewer pages with a button and a swipe', { tag: '@phone' }, async ({ app }) => {
    await logActivityWithPhotos(app, 3);
    await app.pressButton('Photo 1 of 3');

    await app.pressButton('Next photo');
    await app.longPress(app.sheet, { x: -150, y: 0 });

    await expect(app.sheet.getByRole('heading')).toHaveText('Photo 3 of 3');
  });

  test('deleting a photo can be undone', async ({ app }) => {
    await logActivityWithPhotos(app, 1);
    await app.pressButton('Photo 1 of 1');
    await app.pressButton('Delete photo');
    await expect(app.getButton('Photo 1 of 1')).toBeHidden();

    await app.pressButton('Undo');

    await expectImageWidth(app.getButton('Photo 1 of 1'));
  });

  test('discarding the form leaves the saved photos as they were', async ({ app }) => {
    await logActivityWithPhotos(app, 2);
    await app.pressButton(/^Call.*Today/, app.inspector);
    await app.pressButton('Photo 2 of 2');
    await app.pressButton('Delete photo');
    await choosePhotos(app, 2);
    await expect(app.getButton('Photo 3 of 3')).toBeVisible();

    await app.pressButton('Cancel');
    await app.pressButton('Discard', app.dialog);

    await expectImageWidth(app.getButton('Photo 2 of 2'));
  });

  test('an unreadable image is reported and the others are added', async ({ app }) => {
    await app.pressButton('Log activity', app.inspector);

    await pickFiles(app, 'Choose photos', [Buffer.from('not an image'), await drawJpeg(app)]);

    await expect(app.page.getByText('1 photo could not be added.')).toBeVisible();
    await expectImageWidth(app.getButton('Photo 1 of 1'));
  });

  test('a denied camera leads to the system settings', async ({ app }) => {
    await app.setPermission('camera', 'denied');
    await app.pressButton('Log activity', app.inspector);

    await app.pressButton('Take photo');

    expect(await app.captureOpenedUrl(() => app.pressButton('Open settings'))).toBe('settings:');
  });
});
