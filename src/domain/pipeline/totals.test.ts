import { sum, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { toCents } from '@/domain/money/cents';
import { calculatePipelineTotals, type DealGroup, listAmounts } from './totals';

fc.configureGlobal({ seed: 1, numRuns: 300 });

const dealGroups = fc.array(
  fc.record<DealGroup>({
    stageId: fc.constantFrom('lead', 'proposal', 'closing'),
    currency: fc.constantFrom('EUR', 'USD', 'JPY'),
    probability: fc.integer({ min: 0, max: 100 }),
    dealCount: fc.integer({ min: 1, max: 50 }),
    valueCents: fc.integer({ min: 0, max: 10 ** 14 }),
  }),
);

function buildGroup(valueCents: number, probability: number): DealGroup {
  return { stageId: 'lead', currency: 'EUR', dealCount: 1, valueCents, probability };
}

test('weights 1000 at 50% and 2000 at 10% as 700', () => {
  const totals = calculatePipelineTotals([buildGroup(100_000, 50), buildGroup(200_000, 10)]);

  expect(totals).toMatchObject({ value: { EUR: 3000 }, weightedValue: { EUR: 700 } });
});

test('rounds the weighted value once, not per deal', () => {
  const totals = calculatePipelineTotals([buildGroup(1, 40), buildGroup(1, 45)]);

  expect(totals.weightedValue).toEqual({ EUR: 0.01 });
});

test('the stage totals add up to the pipeline totals', () => {
  fc.assert(
    fc.property(dealGroups, (groups) => {
      const totals = calculatePipelineTotals(groups);
      const stageTotals = Object.values(totals.byStageId);

      expect(sumBy(stageTotals, (stage) => stage.dealCount)).toBe(totals.dealCount);
      expect(sum(stageTotals.map((stage) => toCents(stage.value.EUR ?? 0)))).toBe(
        toCents(totals.value.EUR ?? 0),
      );
    }),
  );
});

test('deals in other currencies never change a total', () => {
  fc.assert(
    fc.property(dealGroups, (groups) => {
      const totals = calculatePipelineTotals(groups);
      const euroTotals = calculatePipelineTotals(
        groups.filter((group) => group.currency === 'EUR'),
      );

      expect(totals.value.EUR).toBe(euroTotals.value.EUR);
      expect(totals.weightedValue.EUR).toBe(euroTotals.weightedValue.EUR);
    }),
  );
});

test('the totals do not depend on the order of the deals', () => {
  fc.assert(
    fc.property(dealGroups, (groups) => {
      expect(calculatePipelineTotals([...groups].reverse())).toEqual(
        calculatePipelineTotals(groups),
      );
    }),
  );
});

test('the weighted value never exceeds the value', () => {
  fc.assert(
    fc.property(dealGroups, (groups) => {
      const { value, weightedValue } = calculatePipelineTotals(groups);

      expect(weightedValue.EUR ?? 0).toBeLessThanOrEqual(value.EUR ?? 0);
    }),
  );
});

test('the weighted value equals the value when every probability is 100', () => {
  fc.assert(
    fc.property(dealGroups, (groups) => {
      const totals = calculatePipelineTotals(
        groups.map((group) => ({ ...group, probability: 100 })),
      );

      expect(totals.weightedValue).toEqual(totals.value);
    }),
  );
});

test('lists the main currency before the others', () => {
  const amounts = listAmounts({ GBP: 1, USD: 2, EUR: 3 }, 'USD');

  expect(amounts.map(({ currency }) => currency)).toEqual(['USD', 'EUR', 'GBP']);
});

test('lists 0 in the main currency when there is no amount', () => {
  expect(listAmounts({}, 'USD')).toEqual([{ amount: 0, currency: 'USD' }]);
});
