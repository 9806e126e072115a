import type { Period } from './periods';

export interface InsightsFilter {
  period: Period;
  /** Null selects every owner. */
  ownerId: string | null;
  /** Null until the user selects one. */
  currency: string | null;
}

export const DEFAULT_INSIGHTS_FILTER: InsightsFilter = {
  period: 'last90Days',
  ownerId: null,
  currency: null,
};

/** Returns the first that has deals: `selectedCurrency`, `workspaceCurrency`, then any other. */
export function resolveCurrency(
  selectedCurrency: string | null,
  workspaceCurrency: string,
  dealCurrencies: string[],
): string {
  if (selectedCurrency && dealCurrencies.includes(selectedCurrency)) {
    return selectedCurrency;
  }
  return dealCurrencies.includes(workspaceCurrency)
    ? workspaceCurrency
    : (dealCurrencies[0] ?? workspaceCurrency);
}
