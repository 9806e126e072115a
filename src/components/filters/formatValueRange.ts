import type { ValueRange } from '@/domain/filters/recordFilter';
import type { Formatters } from '@/i18n/formatters';
import type { Translate } from '@/i18n/messages';

export function formatValueRange(
  { currency, min, max }: ValueRange,
  { t, formatMoney }: Pick<Formatters, 'formatMoney'> & { t: Translate },
): string {
  if (max === null) {
    return t('map.filters.value.atLeast', { min: formatMoney(min ?? 0, currency) });
  }
  if (min === null) {
    return t('map.filters.value.atMost', { max: formatMoney(max, currency) });
  }
  return t('map.filters.value.between', {
    min: formatMoney(min, currency),
    max: formatMoney(max, currency),
  });
}
