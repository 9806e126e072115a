import type { ReactNode } from 'react';
import {
  InsightsDashboard,
  type InsightsFilterProps,
} from '@/components/insights/InsightsDashboard';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { useInsightSources } from '@/hooks/useInsights';

export function InsightsTab(props: InsightsFilterProps): ReactNode {
  const { t } = useI18n();
  const { openPanel } = useInspector();
  return (
    <QueryView query={useInsightSources()}>
      {({ dealCurrencies, hasActivities }) =>
        dealCurrencies.length > 0 || hasActivities ? (
          <InsightsDashboard {...props} dealCurrencies={dealCurrencies} />
        ) : (
          <EmptyState
            icon="bar-chart-outline"
            title={t('insights.empty.title')}
            message={t('insights.empty.message')}
            action={{
              label: t('deals.add'),
              icon: 'add',
              onPress: () => openPanel('DealForm', {}),
            }}
          />
        )
      }
    </QueryView>
  );
}
