import { createDraftPhotos, type DraftPhotos } from './draftPhotos';

let temporaryFiles: Set<string>;
let drafts: DraftPhotos;

const encodeJpeg = jest.fn(async () => {
  temporaryFiles.add('draft.jpg');
  return 'draft.jpg';
});

beforeEach(() => {
  temporaryFiles = new Set(['original.heic']);
  drafts = createDraftPhotos({
    encodeJpeg,
    deleteTemporaryFile: async (uri) => void temporaryFiles.delete(uri),
  });
});

it('replaces the picked image with its draft', async () => {
  await drafts.createDraft('original.heic');

  expect([...temporaryFiles]).toEqual(['draft.jpg']);
});

it('deletes a picked image that cannot be decoded', async () => {
  encodeJpeg.mockRejectedValueOnce(new Error('unsupported format'));

  await expect(drafts.createDraft('original.heic')).rejects.toThrow('unsupported format');

  expect([...temporaryFiles]).toEqual([]);
});

it('deletes the drafts when they are discarded', async () => {
  await drafts.createDraft('original.heic');

  await drafts.discardDrafts();

  expect([...temporaryFiles]).toEqual([]);
});

it('deletes a draft that is finished after the discard', async () => {
  await Promise.all([drafts.createDraft('original.heic'), drafts.discardDrafts()]);

  expect([...temporaryFiles]).toEqual([]);
});
