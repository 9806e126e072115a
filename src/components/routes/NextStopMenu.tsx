import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { Menu } from '@/components/ui/Menu';
import { useI18n } from '@/context/I18nContext';
import type { PlanStop, RoutePlan } from '@/domain/routes/routePlan';
import { useMapNavigation } from '@/hooks/useMapNavigation';
import { useRouteDriving } from '@/hooks/useRouteDriving';
import { useOptimizeRemainingStops } from '@/hooks/useRouteOptimization';
import { useLocateUser } from '@/hooks/useUserLocation';

export function NextStopMenu({ plan, stop }: { plan: RoutePlan; stop: PlanStop }): ReactNode {
  const { t } = useI18n();
  const { skipStop, finishRoute } = useRouteDriving(plan);
  const optimization = useOptimizeRemainingStops(plan.id);
  const locateUser = useLocateUser();
  const { showNearbyUser } = useMapNavigation();
  const isBusy = optimization.isPending || locateUser.isPending;
  return (
    <Menu
      items={[
        {
          label: t('routes.driving.skip'),
          icon: 'play-skip-forward-outline',
          onPress: () => skipStop(stop),
        },
        {
          label: t('routes.driving.findNearby'),
          icon: 'radio-outline',
          onPress: () => locateUser.mutate(undefined, { onSettled: showNearbyUser }),
        },
        {
          label: t('routes.optimization.optimizeRemaining'),
          icon: 'sparkles-outline',
          onPress: optimization.mutate,
        },
        { label: t('routes.driving.finish'), icon: 'flag-outline', onPress: finishRoute },
      ]}
      renderAnchor={(openMenu) => (
        <IconButton
          icon={isBusy ? 'hourglass-outline' : 'ellipsis-horizontal'}
          label={t('routes.driving.actions')}
          color="onBrand"
          background="brandVariant"
          disabled={isBusy}
          onPress={openMenu}
        />
      )}
    />
  );
}
