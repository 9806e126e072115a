import type { ReactNode } from 'react';
import { useI18n } from '@/context/I18nContext';
import { useTheme } from '@/context/ThemeContext';
import type { LossReasons } from '@/domain/insights/closedDeals';
import { ChartCard, EmptyChart } from './ChartCard';
import { DealBarList } from './DealBarList';

export function LossReasonsCard({ reasons }: { reasons: LossReasons }): ReactNode {
  const { t } = useI18n();
  const color = useTheme().colors.error;
  const bars = [
    ...reasons.mostFrequent.map((figure) => ({
      label: figure.reason || t('insights.lossReasons.unspecified'),
      color,
      figure,
    })),
    { label: t('insights.lossReasons.remaining'), color, figure: reasons.remaining },
  ].filter(({ figure }) => figure.dealCount > 0);

  return (
    <ChartCard title={t('insights.lossReasons.title')}>
      {bars.length > 0 ? (
        <DealBarList bars={bars} measure="dealCount" />
      ) : (
        <EmptyChart icon="archive-outline" message={t('insights.lossReasons.empty')} />
      )}
    </ChartCard>
  );
}
