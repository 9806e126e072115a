import { type DisplayedPhoto, getPhotoStatus, previewPhotoChanges, removePhoto } from './photo';

it.each([
  ['ready', true, false, 'a.jpg', null],
  ['missing', true, true, null, null],
  ['waiting', false, false, 'a.jpg', null],
  ['failed', false, false, 'a.jpg', 'invalid_photo'],
  ['notUploaded', false, false, null, null],
  ['notDownloaded', false, true, null, null],
  ['ready', false, true, 'a.jpg', null],
  ['ready', false, true, 'a.jpg', 'photo_storage_full'],
])(
  'has status %s with isSolo %s, isUploaded %s, fileName %s and errorCode %s',
  (expected, isSolo, isUploaded, fileName, errorCode) => {
    expect(getPhotoStatus({ id: 'a', isUploaded, fileName, errorCode }, { isSolo })).toBe(expected);
  },
);

it('previews added photos after the saved ones that remain', () => {
  const savedPhotos = ['first', 'second'].map((id): DisplayedPhoto => ({
    id,
    uri: null,
    status: 'notDownloaded',
    errorCode: null,
  }));

  const preview = previewPhotoChanges(savedPhotos, { addedUris: ['draft'], removedIds: ['first'] });

  expect(preview.map(({ id }) => id)).toEqual(['second', 'draft']);
});

it.each([
  ['draft', { addedUris: [], removedIds: [] }],
  ['saved', { addedUris: ['draft'], removedIds: ['saved'] }],
])('removes a %s photo', (id, expected) => {
  expect(removePhoto({ addedUris: ['draft'], removedIds: [] }, id)).toEqual(expected);
});
