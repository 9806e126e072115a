import type { ReactNode } from 'react';
import { ActionBar } from '@/components/ui/ActionBar';
import { useI18n } from '@/context/I18nContext';
import { listStopNames } from '@/domain/routes/routePlan';
import { useLayout } from '@/hooks/useLayout';
import { useRouteDeletion } from '@/hooks/useRouteDeletion';
import { useRouteNavigation } from '@/hooks/useRouteNavigation';
import { useRouteDraft } from '@/hooks/useRoutes';
import { summarizeStopNames } from './stopNamesText';

/** Renders nothing while the user has no route draft. */
export function RouteDraftBar(): ReactNode {
  const i18n = useI18n();
  const { t } = i18n;
  const maxNameCount = useLayout().isPhone ? 1 : 2;
  const draft = useRouteDraft().data;
  const deletion = useRouteDeletion();
  const { openRoute } = useRouteNavigation();
  return (
    draft && (
      <ActionBar
        title={t('routes.draft.title', { count: draft.stops.length })}
        subtitle={summarizeStopNames(listStopNames(draft.stops), maxNameCount, i18n)}
        action={{ label: t('routes.plan'), onPress: () => openRoute(draft.id) }}
        dismissAction={{ label: t('routes.draft.discard'), onPress: () => deletion.mutate(draft) }}
      />
    )
  );
}
