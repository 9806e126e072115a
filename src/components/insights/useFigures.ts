import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import type { ActivityFigure } from '@/domain/insights/activityCounts';
import type { DealFigure } from '@/domain/insights/dealFigure';
import type { DateRange } from '@/domain/insights/periods';
import { joinNonEmpty } from '@/domain/text';

/** Makes a `Touchable` announce a figure and list its records. */
export interface FigureButtonProps {
  'aria-label': string;
  onPress: () => void;
}

interface Figures {
  formatDateRange: (range: DateRange) => string;
  /** The count, the value, and for open deals the weighted value. */
  describeDeals: (figure: DealFigure) => string[];
  getDealButtonProps: (title: string, figure: DealFigure) => FigureButtonProps;
  getActivityButtonProps: (figure: ActivityFigure, authorName?: string) => FigureButtonProps;
}

export function useFigures(): Figures {
  const { t, formatDate, formatMoney } = useI18n();
  const { openPanel } = useInspector();

  function formatDateRange(range: DateRange): string {
    const firstDate = formatDate(range.firstDate);
    const lastDate = formatDate(range.lastDate);
    return firstDate === lastDate ? firstDate : t('insights.dateRange', { firstDate, lastDate });
  }

  function describeDeals({ criteria, dealCount, value, weightedValue }: DealFigure): string[] {
    const parts = [t('deals.count', { count: dealCount }), formatMoney(value, criteria.currency)];
    const amount = formatMoney(weightedValue, criteria.currency);
    return criteria.statuses.includes('open')
      ? [...parts, t('deals.weightedValue', { amount })]
      : parts;
  }

  return {
    formatDateRange,
    describeDeals,
    getDealButtonProps: (title, figure) => ({
      'aria-label': [title, ...describeDeals(figure)].join(', '),
      onPress: () => openPanel('FigureDeals', { title, criteria: figure.criteria }),
    }),
    getActivityButtonProps: ({ criteria, activityCount: count }, authorName) => ({
      'aria-label': joinNonEmpty(
        [authorName, formatDateRange(criteria.range), t('insights.activities.count', { count })],
        ', ',
      ),
      onPress: () => openPanel('FigureActivities', { criteria }),
    }),
  };
}
