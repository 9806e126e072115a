import type { ReactNode } from 'react';
import { FigurePanel } from '@/components/insights/FigurePanel';
import { LoggedActivityCard } from '@/components/insights/LoggedActivityCard';
import { useI18n } from '@/context/I18nContext';
import type { ActivityCriteria } from '@/domain/insights/activityCounts';
import { useFigureActivities } from '@/hooks/useInsights';

export function FigureActivitiesPanel({ criteria }: { criteria: ActivityCriteria }): ReactNode {
  const { t } = useI18n();
  const { totalQuery, listQuery } = useFigureActivities(criteria);
  const count = totalQuery.data;
  return (
    <FigurePanel
      title={t('insights.activities.listTitle')}
      range={criteria.range}
      memberId={criteria.authorId}
      totalText={count === undefined ? undefined : t('insights.activities.count', { count })}
      listQuery={listQuery}
      renderItem={(activity) => <LoggedActivityCard activity={activity} />}
    />
  );
}
