import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import type { MenuItem } from '@/components/ui/Menu';
import { showErrorToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import type { PlanStop, RoutePlan } from '@/domain/routes/routePlan';
import { updateStop } from '@/domain/routes/stopEdits';
import { useRouteDriving } from '@/hooks/useRouteDriving';
import { useUpdateRoute } from '@/hooks/useRoutes';
import { useStopRemoval } from '@/hooks/useStopRemoval';

interface Props {
  plan: RoutePlan;
  stop: PlanStop;
  /** Called before each action. */
  onClose: () => void;
}

export function StopActions({ plan, stop, onClose }: Props): ReactNode {
  const { t } = useI18n();
  const inspector = useInspector();
  const driving = useRouteDriving(plan);
  const routeUpdate = useUpdateRoute(plan.id);
  const stopRemoval = useStopRemoval();
  const { contactId } = stop;
  const isPending = stop.status === 'pending';
  const canCheckIn = isPending && plan.startedAt !== null;

  function removeStop(): void {
    if (plan.stops.length === 1) {
      showErrorToast(t('routes.stop.lastStop'));
    } else {
      stopRemoval.mutate({ plan, stop });
    }
  }

  const items = compact<MenuItem | false>([
    canCheckIn && {
      label: t('routes.driving.checkIn'),
      icon: 'checkmark',
      onPress: () => driving.checkIn(stop),
    },
    canCheckIn && {
      label: t('routes.driving.skip'),
      icon: 'play-skip-forward-outline',
      onPress: () => driving.skipStop(stop),
    },
    !isPending && {
      label: t('routes.stop.reopen'),
      icon: 'arrow-undo-outline',
      onPress: () =>
        routeUpdate.mutate((current) => updateStop(current, contactId, { status: 'pending' })),
    },
    {
      label: t('contacts.actions.directions'),
      icon: 'navigate-outline',
      onPress: () => driving.showDirections(stop),
    },
    {
      label: t('routes.stop.showContact'),
      icon: 'person-outline',
      onPress: () => inspector.openPanel('Contact', { contactId }),
    },
    isPending && {
      label: t('routes.stop.remove'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: removeStop,
    },
  ]);

  return (
    <ListGroup>
      {items.map(({ label, icon, isDestructive, onPress }) => (
        <ListRow
          key={label}
          title={label}
          icon={icon}
          isDestructive={isDestructive}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </ListGroup>
  );
}
