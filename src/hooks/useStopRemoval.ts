import { pick } from 'es-toolkit';
import { useI18n } from '@/context/I18nContext';
import type { PlanStop, RoutePlan } from '@/domain/routes/routePlan';
import { removeStops } from '@/domain/routes/stopEdits';
import { restoreRoute, updateRoute } from '@/services/database/repositories/routes';
import { type StoreMutation, useStoreMutation } from './useStoreMutation';
import { useUndoToast } from './useUndoToast';

interface StopRemoval {
  plan: RoutePlan;
  stop: PlanStop;
}

/** Removes a stop and offers Undo. Removing the only stop deletes the route. */
export function useStopRemoval(): StoreMutation<StopRemoval> {
  const { t } = useI18n();
  const showUndoToast = useUndoToast();
  const restoration = useStoreMutation((store, plan: RoutePlan) =>
    plan.stops.length === 1
      ? restoreRoute(store, plan.id)
      : updateRoute(store, { id: plan.id, edit: pick(plan, ['stops', 'status']) }),
  );
  return useStoreMutation(async (store, { plan, stop }: StopRemoval) => {
    await updateRoute(store, {
      id: plan.id,
      edit: (current) => removeStops(current, [stop.contactId]),
    });
    showUndoToast(t('routes.stop.removed', { name: stop.name }), () => restoration.mutate(plan));
  });
}
