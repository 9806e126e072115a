import { addContact, addDeal, createTestStore } from '@dev/testing/testStore';
import { findRecord } from '../recordReads';
import { assignTag, countContactsByTag, deleteTag, findOrCreateTag } from './tags';

let store;
let tag;

beforeEach(async () => {
  store = await createTestStore();
  tag = await findOrCreateTag(store, 'Key account');
});

test('a name in another case finds the existing tag', async () => {
  expect(await findOrCreateTag(store, ' KEY ACCOUNT ')).toEqual(tag);
});

test('a new tag gets an unused color', async () => {
  expect((await findOrCreateTag(store, 'Retail')).color).not.toBe(tag.color);
});

test('tagging several contacts attaches the tag once to each', async () => {
  const contacts = [await addContact(store), await addContact(store, { tagIds: [tag.id] })];

  await assignTag(store, {
    entity: 'contact',
    ids: contacts.map(({ id }) => id),
    tagId: tag.id,
    isAttached: true,
  });

  expect(await countContactsByTag(store)).toEqual({ [tag.id]: 2 });
});

test.each([
  ['contact', addContact],
  ['deal', addDeal],
])('deleting a tag removes it from a %s', async (entity, addRecord) => {
  const { id } = await addRecord(store, { tagIds: [tag.id, 'other'] });

  await deleteTag(store, tag.id);

  expect((await findRecord(store, entity, id)).tagIds).toEqual(['other']);
});
