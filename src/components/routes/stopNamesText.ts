import type { I18n } from '@/context/I18nContext';

/** Lists the first `maxCount` of `names`, followed by the number of the others: "Acme, Vogel +3". */
export function summarizeStopNames(
  names: string[],
  maxCount: number,
  { t, formatList }: Pick<I18n, 't' | 'formatList'>,
): string {
  const list = formatList(names.slice(0, maxCount));
  const count = names.length - maxCount;
  return count > 0 ? t('routes.moreStops', { names: list, count }) : list;
}
