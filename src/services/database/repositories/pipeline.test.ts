import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { DEAL_STATUSES } from '@/domain/deals/deal';
import { EMPTY_FILTER } from '@/domain/filters/recordFilter';
import { fromCents, toCents } from '@/domain/money/cents';
import { getStageByName } from '@dev/testing/testStages';
import { addActivity, addContact, addDeal, createTestStore } from '@dev/testing/testStore';
import { deleteRecords } from '../recordWrites';
import type { WorkspaceStore } from '../workspaceStore';
import { deleteContacts } from './contacts';
import { deleteDeals } from './deals';
import { getPipelineTotals, listPipelineDeals, type PipelineQuery } from './pipeline';

let store: WorkspaceStore;

beforeEach(async () => {
  store = await createTestStore();
});

async function listTitles(query: PipelineQuery) {
  return (await listPipelineDeals(store, query)).map((deal) => deal.title);
}

test('the weighted value is the sum of value × probability / 100 over open deals', async () => {
  const dealFields = fc.record({
    value: fc.integer({ min: 0, max: 10 ** 10 }).map(fromCents),
    currency: fc.constantFrom('EUR', 'USD'),
    probability: fc.constantFrom(0, 10, 33, 100),
    status: fc.constantFrom(...DEAL_STATUSES),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(dealFields, { minLength: 8 }), async (deals) => {
      const workspaceStore = await createTestStore(store.database);
      await Promise.all(deals.map((fields) => addDeal(workspaceStore, fields)));

      const { weightedValue } = await getPipelineTotals(workspaceStore, { status: 'open' });

      const openEuroDeals = deals.filter(
        (deal) => deal.status === 'open' && deal.currency === 'EUR',
      );
      const expectedCents =
        sumBy(openEuroDeals, (deal) => toCents(deal.value) * deal.probability) / 100;
      expect(toCents(weightedValue.EUR ?? 0)).toBe(Math.round(expectedCents));
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('sums a stage per currency, without rounding errors', async () => {
  const { stageId } = await addDeal(store, { value: 0.1 });
  await addDeal(store, { value: 0.2 });
  await addDeal(store, { value: 5, currency: 'USD' });

  const totals = await getPipelineTotals(store, { status: 'open' });

  expect(totals.byStageId[stageId]).toMatchObject({ dealCount: 3, value: { EUR: 0.3, USD: 5 } });
});

test('omits deleted deals and the deals of deleted contacts', async () => {
  await deleteDeals(store, [(await addDeal(store)).id]);
  await deleteContacts(store, [(await addDeal(store)).contactId]);

  expect(await listTitles({})).toEqual([]);
  expect(await getPipelineTotals(store, {})).toMatchObject({ dealCount: 0 });
});

test('orders a column by the next follow-up', async () => {
  const soonDeal = await addDeal(store, { title: 'Soon' });
  const laterDeal = await addDeal(store, { title: 'Later' });
  await addDeal(store, { title: 'None' });
  await addActivity(store, { dealId: soonDeal.id, followUpDue: '2027-03-01' });
  await addActivity(store, { dealId: laterDeal.id, followUpDue: '2027-03-02' });

  expect(await listTitles({ status: 'open' })).toEqual(['Soon', 'Later', 'None']);
});

test('lists the deals closed since an instant, the latest first', async () => {
  await addDeal(store, { title: 'April', status: 'won', closedAt: '2027-04-02T00:00:00.000Z' });
  await addDeal(store, { title: 'March', status: 'won', closedAt: '2027-03-02T00:00:00.000Z' });
  await addDeal(store, { title: 'February', status: 'won', closedAt: '2027-02-02T00:00:00.000Z' });

  const titles = await listTitles({ status: 'won', closedSince: '2027-03-01T00:00:00.000Z' });

  expect(titles).toEqual(['April', 'March']);
});

test('searches the title and the contact together', async () => {
  const contact = await addContact(store, { company: 'Café Brücke' });
  await addDeal(store, { title: 'Terminals', contactId: contact.id });
  await addDeal(store, { title: 'Printers', contactId: contact.id });
  await addDeal(store, { title: 'Terminal repair' });

  expect(await listTitles({ search: 'brucke termin' })).toEqual(['Terminals']);
});

test('applies the filter to the totals', async () => {
  await addDeal(store, { value: 100 });
  await addDeal(store, { value: 900 });
  const filter = { ...EMPTY_FILTER, valueRange: { currency: 'EUR', min: 500, max: null } };

  expect((await getPipelineTotals(store, { filter })).value).toEqual({ EUR: 900 });
});

test('filters by an open follow-up', async () => {
  const deal = await addDeal(store, { title: 'Scanners' });
  await addActivity(store, { dealId: deal.id, followUpDue: '2027-03-01' });
  await addDeal(store);

  expect(await listTitles({ filter: { ...EMPTY_FILTER, hasOpenFollowUp: true } })).toEqual([
    'Scanners',
  ]);
});

test('filters by a tag of the deal or of its contact', async () => {
  const tagIds = ['tag-1'];
  await addDeal(store, { title: 'Scanners', tagIds });
  await addDeal(store, { title: 'Printers', contactId: (await addContact(store, { tagIds })).id });
  await addDeal(store);

  expect(await listTitles({ filter: { ...EMPTY_FILTER, tagIds } })).toEqual([
    'Printers',
    'Scanners',
  ]);
});

test('shows a deal whose stage no longer exists in the first stage', async () => {
  const deletedStage = await getStageByName(store, 'Proposal');
  await addDeal(store, { title: 'Scanners', stageId: deletedStage.id });

  await deleteRecords(store, 'stage', [deletedStage.id]);

  const { id: stageId } = await getStageByName(store, 'Lead');
  expect(await listTitles({ stageId })).toEqual(['Scanners']);
  expect(Object.keys((await getPipelineTotals(store, {})).byStageId)).toEqual([stageId]);
});
