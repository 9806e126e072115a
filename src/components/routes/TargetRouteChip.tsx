import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { useI18n } from '@/context/I18nContext';
import { useRouteNavigation } from '@/hooks/useRouteNavigation';
import { useTargetRoute } from '@/hooks/useTargetRoute';

/** Shows the target route's stop count and opens it. Renders nothing without such a route. */
export function TargetRouteChip(): ReactNode {
  const { t } = useI18n();
  const route = useTargetRoute();
  const { openRoute } = useRouteNavigation();
  return (
    route && (
      <Chip
        role="button"
        label={t('routes.stopCount', { count: route.stops.length })}
        icon="navigate"
        isSelected
        onPress={() => openRoute(route.id)}
      />
    )
  );
}
