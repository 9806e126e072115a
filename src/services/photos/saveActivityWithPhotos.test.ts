import { fromActivityFormValues, toActivityFormValues } from '@/domain/activities/activityForm';
import {
  addPhoto,
  buildJpeg,
  createPhotoTestContext,
  type PhotoTestContext,
  readJpegs,
} from '@dev/testing/testPhotos';
import { addActivity, addContact } from '@dev/testing/testStore';
import { listRecords } from '../database/recordReads';
import { type ActivitySubmission, saveActivityWithPhotos } from './saveActivityWithPhotos';

const readTemporaryFile = jest.fn(async (uri: string) => buildJpeg(uri));

let context: PhotoTestContext;

beforeEach(async () => {
  context = await createPhotoTestContext();
});

function submitActivity(submission: ActivitySubmission) {
  const dependencies = { ...context, photoPicker: { readTemporaryFile } };
  return saveActivityWithPhotos(context.store, dependencies, submission);
}

async function submitNewActivity(addedUris: string[]) {
  const { id: contactId } = await addContact(context.store);
  const details = fromActivityFormValues(toActivityFormValues({ contactId }, new Date()));
  return submitActivity({ details, photoChanges: { addedUris, removedIds: [] } });
}

it('saves the photos of a new activity in the order in which they were added', async () => {
  const activity = await submitNewActivity(['shelf', 'entrance']);

  expect(await readJpegs(context, activity.id)).toEqual([
    buildJpeg('shelf'),
    buildJpeg('entrance'),
  ]);
});

it('deletes only the removed photos', async () => {
  const original = await addActivity(context.store);
  const removedPhoto = await addPhoto(context, { activityId: original.id });
  await addPhoto(context, { activityId: original.id, bytes: buildJpeg('shelf') });
  const photoChanges = { addedUris: [], removedIds: [removedPhoto.id] };

  await submitActivity({ original, changes: {}, photoChanges });

  expect(await readJpegs(context, original.id)).toEqual([buildJpeg('shelf')]);
});

it('saves no activity when a photo cannot be written', async () => {
  jest.spyOn(context.photoStorage, 'writeFile').mockRejectedValue(new Error('disk full'));

  await expect(submitNewActivity(['shelf'])).rejects.toThrow('disk full');

  expect(await listRecords(context.store, 'activity')).toEqual([]);
});
