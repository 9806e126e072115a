import { sumBy } from 'es-toolkit';
import { parseLocalDate } from '@/domain/dates';
import type { DealFields } from '@/domain/deals/deal';
import { getStageByName } from '@dev/testing/testStages';
import { addDeal, createTestStore } from '@dev/testing/testStore';
import { deleteRecords } from '../recordWrites';
import type { WorkspaceStore } from '../workspaceStore';
import {
  getClosedDealInsights,
  getDealFigure,
  getOpenDealInsights,
  listFigureDeals,
} from './dealInsights';
import { getInsightSources } from './insightSources';

const SCOPE = { currency: 'EUR', ownerId: null, today: '2027-01-12' };
const DECEMBER = { firstDate: '2026-12-01', lastDate: '2026-12-31' };

let store: WorkspaceStore;

beforeEach(async () => {
  store = await createTestStore();
});

function addClosedDeal(fields: Partial<DealFields>, date = '2026-12-15', time = '12:00') {
  return addDeal(store, {
    status: 'won',
    closedAt: parseLocalDate(date, time).toISOString(),
    ...fields,
  });
}

async function addLostDeals(lostReasons: (string | null)[]) {
  for (const lostReason of lostReasons) {
    await addClosedDeal({ status: 'lost', lostReason });
  }
}

describe('open deals', () => {
  test('sums the total and the weighted value by expected close month', async () => {
    await addDeal(store, { expectedClose: '2027-01-12', value: 1000, probability: 50 });
    await addDeal(store, { expectedClose: '2027-01-31', value: 200.5, probability: 10 });
    await addDeal(store, { expectedClose: '2027-06-30', value: 400, probability: 25 });

    const { forecast } = await getOpenDealInsights(store, SCOPE);

    expect(forecast.months.filter((figure) => figure.dealCount > 0)).toMatchObject([
      { month: '2027-01-01', value: 1200.5, weightedValue: 520.05 },
      { month: '2027-06-01', value: 400, weightedValue: 100 },
    ]);
  });

  test('accounts for overdue, later and undated deals outside the months', async () => {
    await addDeal(store, { expectedClose: '2027-01-11', value: 1 });
    await addDeal(store, { expectedClose: '2027-07-01', value: 2 });
    await addDeal(store, { expectedClose: null, value: 4 });

    const { forecast } = await getOpenDealInsights(store, SCOPE);

    expect(forecast.uncharted).toMatchObject([
      { bucket: 'overdue', value: 1 },
      { bucket: 'later', value: 2 },
      { bucket: 'undated', value: 4 },
    ]);
  });

  test('sums the value of each stage, with deals of a deleted stage in the first', async () => {
    await addDeal(store, { value: 100 });
    await addDeal(store, { value: 20, stageId: 'deleted-stage' });
    await addDeal(store, { value: 3, stageId: (await getStageByName(store, 'Proposal')).id });

    const { stages } = await getOpenDealInsights(store, SCOPE);

    expect(stages.map((figure) => figure.value)).toEqual([120, 0, 3, 0, 0]);
  });

  test.each<Partial<DealFields>>([{ currency: 'USD' }, { ownerId: 'teammate' }, { status: 'won' }])(
    'excludes a deal with %j',
    async (fields) => {
      await addDeal(store, { value: 5 });
      await addDeal(store, fields);

      const { total } = await getOpenDealInsights(store, { ...SCOPE, ownerId: store.userId });

      expect(total).toMatchObject({ dealCount: 1, value: 5 });
    },
  );

  test('excludes the deals of a deleted contact', async () => {
    const { contactId } = await addDeal(store);
    await deleteRecords(store, 'contact', [contactId]);

    expect((await getOpenDealInsights(store, SCOPE)).total.dealCount).toBe(0);
  });
});

describe('closed deals', () => {
  test('calculates the win rate from the deal counts', async () => {
    await addClosedDeal({ value: 9000 });
    await addLostDeals([null, null, null]);

    expect(await getClosedDealInsights(store, SCOPE, DECEMBER)).toMatchObject({
      won: { dealCount: 1, value: 9000 },
      lost: { dealCount: 3, value: 3000 },
      winRate: 25,
    });
  });

  test('has no win rate without closed deals', async () => {
    expect((await getClosedDealInsights(store, SCOPE, DECEMBER)).winRate).toBeNull();
  });

  test('limits the period at local midnight', async () => {
    await addClosedDeal({ value: 1 }, '2026-11-30', '23:59');
    await addClosedDeal({ value: 20 }, '2026-12-01', '00:00');
    await addClosedDeal({ value: 300 }, '2026-12-31', '23:59');
    await addClosedDeal({ value: 4000 }, '2027-01-01', '00:00');

    expect((await getClosedDealInsights(store, SCOPE, DECEMBER)).won.value).toBe(320);
  });

  test('merges loss reasons that differ only in case or spacing', async () => {
    await addLostDeals(['Über Budget', 'Über Budget', ' über  BUDGET ', 'Überbudget', null]);

    const { lossReasons } = await getClosedDealInsights(store, SCOPE, DECEMBER);

    expect(lossReasons.mostFrequent).toMatchObject([
      { reason: 'Über Budget', dealCount: 4 },
      { reason: '', dealCount: 1 },
    ]);
  });

  test('combines the loss reasons after the five most frequent', async () => {
    await addLostDeals(['A', 'B', 'C', 'D', 'E', 'F', 'G', 'G']);

    const { lossReasons } = await getClosedDealInsights(store, SCOPE, DECEMBER);

    expect(lossReasons.mostFrequent.map(({ reason }) => reason)).toEqual(['G', 'A', 'B', 'C', 'D']);
    expect(lossReasons.remaining.dealCount).toBe(2);
  });
});

test('the list of every figure agrees with its count and value', async () => {
  const expectedCloses = [null, '2027-01-11', '2027-01-12', '2027-02-01', '2027-07-01'];
  for (const [index, expectedClose] of expectedCloses.entries()) {
    await addDeal(store, { expectedClose, value: 2 ** index });
    await addDeal(store, { expectedClose, currency: 'USD' });
  }
  await addDeal(store, { stageId: 'deleted-stage' });
  await addDeal(store, { stageId: (await getStageByName(store, 'Closing')).id });
  await addClosedDeal({ value: 70 });
  await addClosedDeal({ status: 'lost', lostReason: 'Ä' }, '2027-01-02');
  await addLostDeals([null, ' ', 'Ä', ' ä', 'B', 'C', 'D', 'E', 'F']);
  const { total, forecast, stages } = await getOpenDealInsights(store, SCOPE);
  const { lossReasons, ...closed } = await getClosedDealInsights(store, SCOPE, DECEMBER);
  const openFigures = [total, ...forecast.months, ...forecast.uncharted, ...stages];
  const reasonFigures = [...lossReasons.mostFrequent, lossReasons.remaining];

  for (const figure of [...openFigures, closed.total, closed.won, closed.lost, ...reasonFigures]) {
    const deals = await listFigureDeals(store, figure.criteria);

    expect(figure).toMatchObject({
      dealCount: deals.length,
      value: sumBy(deals, (deal) => deal.value),
    });
    expect(figure).toMatchObject(await getDealFigure(store, figure.criteria));
  }
});

test('the sources list each currency of a visible deal once', async () => {
  for (const currency of ['USD', 'EUR', 'USD']) {
    await addDeal(store, { currency });
  }
  const { contactId } = await addDeal(store, { currency: 'CHF' });
  await deleteRecords(store, 'contact', [contactId]);

  expect(await getInsightSources(store)).toEqual({
    dealCurrencies: ['EUR', 'USD'],
    hasActivities: false,
  });
});
