import { transferPhotos } from '@/services/photos/photoQueue';
import { addPhoto } from '@dev/testing/testPhotos';
import { addActivity } from '@dev/testing/testStore';
import { signInToMap } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import {
  choosePhotos,
  logActivityWithPhotos,
  refuseTransfers,
  saveActivity,
} from '../support/photoSteps';
import { createSyncedTeam, getCredentials, openDanaReyes } from '../support/syncSteps';

test('form, timeline and viewer', async ({ app, page }) => {
  await app.startOffline();
  await app.addContact();
  await app.pressButton('Log activity', app.inspector);
  await page.getByRole('radio', { name: 'Visit' }).click();
  await app.fillFields({ Note: 'Restocked the display. Two shelves are free from March.' });
  await app.setPermission('camera', 'denied');
  await app.pressButton('Take photo');
  await app.saveScreenshot('photos-camera-denied');

  await choosePhotos(app, 6);
  await app.saveScreenshot('photos-form');

  await saveActivity(app);
  await app.getButton('Photo 2 of 6').scrollIntoViewIfNeeded();
  await app.saveScreenshot('photos-timeline');

  await app.pressButton('Photo 2 of 6');
  await app.saveScreenshot('photos-viewer');

  await app.pressButton('Zoom in or out');
  await app.saveScreenshot('photos-viewer-zoomed');
});

test('transfer states', async ({ app, context }) => {
  const { owner, member, contactId } = await createSyncedTeam();
  const visit = await addActivity(owner.store, { contactId, type: 'visit', note: 'New entrance.' });
  await addPhoto(owner, { activityId: visit.id });
  await owner.syncWorkspace();
  await transferPhotos(owner.store, owner, new AbortController().signal);
  await addPhoto(owner, { activityId: visit.id });
  await owner.syncWorkspace();
  await refuseTransfers(app);
  await signInToMap(app, getCredentials(member));
  await openDanaReyes(app);
  await logActivityWithPhotos(app, 1);
  await expect(app.getButton(/Upload failed/)).toBeVisible();
  await context.setOffline(true);
  await logActivityWithPhotos(app, 2);
  await app.getButton(/Not downloaded yet/).scrollIntoViewIfNeeded();
  await app.saveScreenshot('photos-states');

  const labelsByScreenshot = {
    'photos-viewer-waiting': 'Photo 2 of 2: Waiting to upload',
    'photos-viewer-not-uploaded': 'Photo 2 of 2: Not uploaded yet',
    'photos-viewer-not-downloaded': 'Photo 1 of 2: Not downloaded yet',
    'photos-viewer-failed': 'Photo 1 of 1: Upload failed',
  };
  for (const [name, label] of Object.entries(labelsByScreenshot)) {
    await app.pressButton(label);
    await app.saveScreenshot(name);
    await app.pressButton('Close', app.sheet);
  }
});
