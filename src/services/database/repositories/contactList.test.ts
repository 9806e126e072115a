import { addContact, addDeal, buildAddress, createTestStore } from '@dev/testing/testStore';
import { listContacts } from './contactList';
import { deleteContacts } from './contacts';
import { listStages } from './stages';

let store;

beforeEach(async () => {
  store = await createTestStore();
});

async function listFirstNames(query, page) {
  return (await listContacts(store, query, page)).map((contact) => contact.firstName);
}

test.each([
  ['ines munoz', { firstName: 'Inés'.normalize('NFC'), lastName: 'Muñoz'.normalize('NFC') }],
  ['ines munoz', { firstName: 'Inés'.normalize('NFD'), lastName: 'Muñoz'.normalize('NFD') }],
  ['MUÑOZ inés', { firstName: 'Ines', lastName: 'Munoz' }],
  ['王', { firstName: '小明', lastName: '王' }],
  ['小明', { firstName: '小明', lastName: '王' }],
  ['김서준', { firstName: '서준', lastName: '김' }],
  ['o’brien', { lastName: "O'Brien" }],
  ['0639981234', { phones: ['+33 6 39 98 12 34'] }],
  ['+33 6 39 98 12 34', { phones: ['06.39.98.12.34'] }],
  ['harbor', { company: 'Harbor Tools' }],
  ['ines@harbor', { emails: ['Ines@harbor.example'] }],
  ['muhlstrasse', { address: buildAddress({ line1: 'Mühlstraße 3' }) }],
  ['%', { company: '100% Juice' }],
])('search %s finds only %j', async (search, fields) => {
  await addContact(store, { firstName: 'Other', lastName: 'Person', phones: ['+1 415 555 0100'] });
  const { id } = await addContact(store, fields);

  expect(await listContacts(store, { search })).toMatchObject([{ id }]);
});

test('sorts by name without regard to case or accents', async () => {
  for (const firstName of ['Zoe', 'Émile', 'anke']) {
    await addContact(store, { firstName });
  }

  expect(await listFirstNames()).toEqual(['anke', 'Émile', 'Zoe']);
});

test('sorts contacts without a company last', async () => {
  await addContact(store, { firstName: 'Anke', company: null });
  await addContact(store, { firstName: 'Zoe', company: 'Vogel Optik' });

  expect(await listFirstNames({ sortOrder: 'company' })).toEqual(['Zoe', 'Anke']);
});

test('returns the requested page', async () => {
  for (const firstName of ['A', 'B', 'C']) {
    await addContact(store, { firstName });
  }

  expect(await listFirstNames({}, { offset: 1, limit: 1 })).toEqual(['B']);
});

test('omits deleted contacts', async () => {
  const { id } = await addContact(store);

  await deleteContacts(store, [id]);

  expect(await listContacts(store)).toEqual([]);
});

test('reports the stage of the most advanced open deal', async () => {
  const [lead, qualified, proposal] = await listStages(store);
  const { id: contactId } = await addContact(store);
  await addDeal(store, { contactId, stageId: qualified.id });
  await addDeal(store, { contactId, stageId: lead.id });
  await addDeal(store, { contactId, stageId: proposal.id, status: 'lost' });

  expect(await listContacts(store)).toMatchObject([{ stageId: qualified.id }]);
});
