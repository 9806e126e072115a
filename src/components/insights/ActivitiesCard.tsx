import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { QueryView } from '@/components/ui/QueryView';
import { useI18n } from '@/context/I18nContext';
import type { ActivityCriteria } from '@/domain/insights/activityCounts';
import { useActivityInsights } from '@/hooks/useInsights';
import { ActivityChart } from './ActivityChart';
import { ChartCard, EmptyChart } from './ChartCard';
import { useFigures } from './useFigures';

export function ActivitiesCard({ criteria }: { criteria: ActivityCriteria }): ReactNode {
  const { t } = useI18n();
  const { getActivityButtonProps } = useFigures();
  const insightsQuery = useActivityInsights(criteria);
  const total = insightsQuery.data;
  return (
    <ChartCard
      title={t('insights.activities.title')}
      subtitle={t('insights.activities.subtitle')}
      accessory={
        total &&
        total.activityCount > 0 && (
          <Chip
            label={t('insights.activities.count', { count: total.activityCount })}
            trailingIcon="chevron-forward"
            color="primary"
            onPress={getActivityButtonProps(total).onPress}
          />
        )
      }
    >
      <QueryView query={insightsQuery}>
        {(insights) =>
          insights.activityCount > 0 ? (
            <ActivityChart insights={insights} />
          ) : (
            <EmptyChart icon="pulse-outline" message={t('insights.activities.empty')} />
          )
        }
      </QueryView>
    </ChartCard>
  );
}
