import { addLocalDays, parseLocalDate, toLocalDate } from '@/domain/dates';
import { addActivity, addDeal, createTestStore } from '@dev/testing/testStore';
import { loadRecordIndex, previewVisitRoute } from './assistantRecords';
import { deleteContacts } from './contacts';

it('indexes only the deals of active contacts', async () => {
  const store = await createTestStore();
  const deal = await addDeal(store);
  const hiddenDeal = await addDeal(store);
  await deleteContacts(store, [hiddenDeal.contactId]);

  const index = await loadRecordIndex(store);

  expect([...index.deals.keys()]).toEqual([deal.id]);
});

it("previews a day's visits without its calls", async () => {
  const store = await createTestStore();
  const date = addLocalDays(toLocalDate(new Date()), 1);
  const at = parseLocalDate(date, '10:00').toISOString();
  const visit = await addActivity(store, { type: 'visit', at });
  await addActivity(store, { type: 'call', at });

  expect(await previewVisitRoute(store, date)).toMatchObject({
    visits: [{ id: visit.id }],
    extendsRoute: false,
  });
});
