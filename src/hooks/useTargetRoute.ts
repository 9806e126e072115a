import { getRoutePhase } from '@/domain/routes/driving';
import type { PlanStop, RoutePlan } from '@/domain/routes/routePlan';
import { hasRefusals } from '@/domain/routes/stopAddition';
import {
  addContactsToDraft,
  insertContactIntoRoute,
} from '@/services/database/repositories/routeStops';
import { useAdditionToast } from './useAdditionToast';
import { useRouteNavigation } from './useRouteNavigation';
import { useCurrentRoute, useRouteDraft } from './useRoutes';
import { useStopRemoval } from './useStopRemoval';
import { useStoreMutation } from './useStoreMutation';
import { useToday } from './useToday';

interface TargetStop {
  /** Undefined while the contact is not in the target route. */
  stop: PlanStop | undefined;
  addStop: () => void;
  removeStop: () => void;
  openTargetRoute: () => void;
}

/** The route that a single contact is added to: the one under way, or else the draft. */
export function useTargetRoute(): RoutePlan | null {
  const currentRoute = useCurrentRoute(useToday()).data;
  const draft = useRouteDraft().data ?? null;
  return currentRoute && getRoutePhase(currentRoute) === 'driving' ? currentRoute : draft;
}

/** The contact's stop in the target route. A refused addition always shows a toast. */
export function useTargetStop(contactId: string, { showsSuccessToast = true } = {}): TargetStop {
  const route = useTargetRoute();
  const stop = route?.stops.find((routeStop) => routeStop.contactId === contactId);
  const showAdditionToast = useAdditionToast();
  const { openRoute } = useRouteNavigation();
  const stopRemoval = useStopRemoval();
  const stopAddition = useStoreMutation<void, void>(async (store) => {
    const addition = route?.startedAt
      ? await insertContactIntoRoute(store, { routeId: route.id, contactId })
      : await addContactsToDraft(store, [contactId]);
    if (showsSuccessToast || hasRefusals(addition)) {
      showAdditionToast(addition);
    }
  });
  return {
    stop,
    addStop: () => stopAddition.mutate(),
    removeStop: () => route && stop && stopRemoval.mutate({ plan: route, stop }),
    openTargetRoute: () => route && openRoute(route.id),
  };
}
