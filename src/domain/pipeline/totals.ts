import { groupBy, mapValues, sortBy, sumBy } from 'es-toolkit';
import type { DealFields } from '@/domain/deals/deal';
import { fromCents, toCents } from '@/domain/money/cents';

/** The deals that share a stage, a currency and a probability. */
export interface DealGroup extends Pick<DealFields, 'stageId' | 'currency' | 'probability'> {
  dealCount: number;
  valueCents: number;
}

/** Amounts by currency code. They are never converted or added to each other. */
export type AmountsByCurrency = Record<string, number>;

export interface DealTotals {
  dealCount: number;
  value: AmountsByCurrency;
  weightedValue: AmountsByCurrency;
}

export interface PipelineTotals extends DealTotals {
  /** A stage without deals has no entry. */
  byStageId: Record<string, DealTotals>;
}

export function calculatePipelineTotals(groups: DealGroup[]): PipelineTotals {
  const groupsByStageId = groupBy(groups, (group) => group.stageId);
  return { ...calculateTotals(groups), byStageId: mapValues(groupsByStageId, calculateTotals) };
}

export function calculateWeightedValue(deal: Pick<DealFields, 'value' | 'probability'>): number {
  return sumWeightedValues([{ valueCents: toCents(deal.value), probability: deal.probability }]);
}

/** Lists `mainCurrency` first, then the others by code. No amount at all is 0 in `mainCurrency`. */
export function listAmounts(
  amounts: AmountsByCurrency,
  mainCurrency: string,
): { amount: number; currency: string }[] {
  const entries = Object.entries(amounts).map(([currency, amount]) => ({ amount, currency }));
  return entries.length === 0
    ? [{ amount: 0, currency: mainCurrency }]
    : sortBy(entries, [({ currency }): boolean => currency !== mainCurrency, 'currency']);
}

function calculateTotals(groups: DealGroup[]): DealTotals {
  const groupsByCurrency = groupBy(groups, (group) => group.currency);
  return {
    dealCount: sumBy(groups, (group) => group.dealCount),
    value: mapValues(groupsByCurrency, sumValues),
    weightedValue: mapValues(groupsByCurrency, sumWeightedValues),
  };
}

export function sumValues(groups: Pick<DealGroup, 'valueCents'>[]): number {
  return fromCents(sumBy(groups, (group) => group.valueCents));
}

/** Rounds once, to the cent. Cents times a percentage can exceed `Number.MAX_SAFE_INTEGER`. */
export function sumWeightedValues(groups: Pick<DealGroup, 'valueCents' | 'probability'>[]): number {
  const total = groups.reduce(
    (sum, { valueCents, probability }) => sum + BigInt(valueCents) * BigInt(probability),
    0n,
  );
  return fromCents(Number((total + 50n) / 100n));
}
