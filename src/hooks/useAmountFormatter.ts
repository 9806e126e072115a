import { useI18n } from '@/context/I18nContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { type AmountsByCurrency, listAmounts } from '@/domain/pipeline/totals';

/** Returns a function that formats one amount per currency, the workspace's currency first. */
export function useAmountFormatter(): (amounts?: AmountsByCurrency) => string[] {
  const { formatMoney } = useI18n();
  const mainCurrency = useWorkspace().currency;
  return (amounts = {}) =>
    listAmounts(amounts, mainCurrency).map(({ amount, currency }) => formatMoney(amount, currency));
}
