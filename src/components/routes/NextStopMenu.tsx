import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { Menu } from '@/components/ui/Menu';
import { useI18n } from '@/context/I18nContext';
import type { PlanStop, RoutePlan } from '@/domain/routes/routePlan';
import { useRouteDriving } from '@/hooks/useRouteDriving';
import { useOptimizeRemainingStops } from '@/hooks/useRouteOptimization';

export function NextStopMenu({ plan, stop }: { plan: RoutePlan; stop: PlanStop }): ReactNode {
  const { t } = useI18n();
  const { skipStop, finishRoute } = useRouteDriving(plan);
  const optimization = useOptimizeRemainingStops(plan.id);
  return (
    <Menu
      items={[
        {
          label: t('routes.driving.skip'),
          icon: 'play-skip-forward-outline',
          onPress: () => skipStop(stop),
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
          icon={optimization.isPending ? 'hourglass-outline' : 'ellipsis-horizontal'}
          label={t('routes.driving.actions')}
          color="onBrand"
          background="brandVariant"
          disabled={optimization.isPending}
          onPress={openMenu}
        />
      )}
    />
  );
}
