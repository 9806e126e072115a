import { addContact, createTestStore } from '@dev/testing/testStore';
import { setSortLanguage } from './collation';
import { listContacts } from './contactList';

let store;

beforeEach(async () => {
  store = await createTestStore();
});

async function addContacts(lastNames) {
  for (const lastName of lastNames) {
    await addContact(store, { firstName: '', lastName });
  }
}

async function listLastNames() {
  return (await listContacts(store)).map((contact) => contact.lastName);
}

test.each([
  ['de', ['Ober', 'Öztürk', 'Pohl']],
  ['es', ['Munz', 'Muñoz', 'Muro']],
  ['zh', ['陈', '李', '王', '曾', '张']],
  ['ja', ['アオキ', 'いとう', 'ウエダ']],
  ['ko', ['김', '박', '이']],
])('stored contacts are sorted again for %s', async (language, expected) => {
  await addContacts(expected.toReversed());

  await setSortLanguage(store, language);

  expect(await listLastNames()).toEqual(expected);
});

test('new contacts follow the current language', async () => {
  await setSortLanguage(store, 'zh');

  await addContacts(['张', '陈']);

  expect(await listLastNames()).toEqual(['陈', '张']);
});

test('a change of language notifies the tag queries', async () => {
  const listener = jest.fn();
  store.database.subscribe(listener);

  await setSortLanguage(store, 'zh');

  expect(listener).toHaveBeenCalledWith(new Set(['tag']));
});
