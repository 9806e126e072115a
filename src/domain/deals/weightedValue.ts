import type { DealFields } from './deal';
import { fromCents, toCents } from '@/domain/money/cents';

/** Returns value × probability / 100, rounded to the cent. */
export function calculateWeightedValue(deal: Pick<DealFields, 'value' | 'probability'>): number {
  return fromCents(Math.round((toCents(deal.value) * deal.probability) / 100));
}
