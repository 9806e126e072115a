import type { ReactNode } from 'react';
import { TimeField } from '@/components/ui/DateField';
import { Sheet, SheetBody } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import type { RouteStop } from '@/domain/routes/route';
import type { PlanStop, RoutePlan } from '@/domain/routes/routePlan';
import { getVisitStart, type Schedule } from '@/domain/routes/schedule';
import { moveStop, updateStop } from '@/domain/routes/stopEdits';
import { useUpdateRoute } from '@/hooks/useRoutes';
import { DwellField } from '../DwellField';
import { StopOrderButtons } from '../StopOrderButtons';
import { StopActions } from './StopActions';

interface Props {
  plan: RoutePlan;
  stop: PlanStop;
  schedule: Schedule | null;
  onClose: () => void;
}

/** Edits a stop of the user's own route. Each change is stored at once. */
export function StopSheet({ plan, stop, schedule, onClose }: Props): ReactNode {
  const { t } = useI18n();
  const routeUpdate = useUpdateRoute(plan.id);
  const index = plan.stops.indexOf(stop);

  const changeStop = (changes: Partial<RouteStop>): void =>
    routeUpdate.mutate((current) => updateStop(current, stop.contactId, changes));
  const moveToIndex = (targetIndex: number): void =>
    routeUpdate.mutate((current) => moveStop(current, stop.contactId, targetIndex));

  return (
    <Sheet
      title={t('routes.stop.marker', { number: index + 1, name: stop.name })}
      onClose={onClose}
    >
      <SheetBody>
        {stop.status === 'pending' && (
          <>
            <Row align="flex-end" wrap>
              <DwellField
                value={stop.dwellMinutes}
                fill
                onChange={(dwellMinutes) => changeStop({ dwellMinutes })}
              />
              <TimeField
                label={t('routes.stop.appointment')}
                value={stop.appointmentTime}
                suggestion={getVisitStart(plan, schedule, stop)}
                fill
                onChange={(appointmentTime) => changeStop({ appointmentTime })}
                onClear={() => changeStop({ appointmentTime: null })}
              />
            </Row>
            <StopOrderButtons index={index} stopCount={plan.stops.length} onMove={moveToIndex} />
          </>
        )}
        <StopActions plan={plan} stop={stop} onClose={onClose} />
      </SheetBody>
    </Sheet>
  );
}
