import type { ReactNode } from 'react';
import { ActionBar } from '@/components/ui/ActionBar';
import { useI18n } from '@/context/I18nContext';
import { listStopNames } from '@/domain/routes/routePlan';
import { useRouteDeletion } from '@/hooks/useRouteDeletion';
import { useRouteNavigation } from '@/hooks/useRouteNavigation';
import { useRouteDraft } from '@/hooks/useRoutes';

/** Renders nothing while the user has no route draft. */
export function RouteDraftBar(): ReactNode {
  const { t, formatList } = useI18n();
  const draft = useRouteDraft().data;
  const deletion = useRouteDeletion();
  const { openRoute } = useRouteNavigation();
  return (
    draft && (
      <ActionBar
        title={t('routes.draft.title', { count: draft.stops.length })}
        subtitle={formatList(listStopNames(draft.stops))}
        action={{ label: t('routes.plan'), onPress: () => openRoute(draft.id) }}
        dismissAction={{ label: t('routes.draft.discard'), onPress: () => deletion.mutate(draft) }}
      />
    )
  );
}
