import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { RouteEditor } from '@/components/routes/editor/RouteEditor';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useI18n } from '@/context/I18nContext';
import { useRoutePlan } from '@/hooks/useRoutes';
import type { AppParamList } from '@/navigation/types';

export function RouteEditorScreen({
  route,
}: NativeStackScreenProps<AppParamList, 'RouteEditor'>): ReactNode {
  const { t } = useI18n();
  const query = useRoutePlan(route.params.routeId);
  if (query.data) {
    return <RouteEditor key={query.data.id} storedPlan={query.data} />;
  }
  return (
    <Screen kind="detail" title={t('navigation.Routes')}>
      <QueryView query={query}>
        {() => (
          <EmptyState icon="trash-outline" tone="neutral" title={t('routes.editor.notFound')} />
        )}
      </QueryView>
    </Screen>
  );
}
