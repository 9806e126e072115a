import { addContact, addDeal, createTestStore } from '@dev/testing/testStore';
import { countMapDeals, listMapDeals } from './mapDeals';

test('a search may combine words of the title and of the contact', async () => {
  const store = await createTestStore();
  const contact = await addContact(store, { company: 'Acme' });
  const deal = await addDeal(store, { contactId: contact.id, title: 'Scanners' });
  await addDeal(store, { title: 'Scanners' });

  expect(await listMapDeals(store, { search: 'acme scan' })).toMatchObject([{ id: deal.id }]);
});

test('counts only open deals', async () => {
  const store = await createTestStore();
  await addDeal(store);
  await addDeal(store, { status: 'lost' });

  expect(await countMapDeals(store, { search: 'fleet' })).toBe(1);
});
