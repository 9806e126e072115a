import { useConfirmation } from '@/context/ConfirmContext';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { useWorkspaceStore } from '@/context/WorkspaceContext';
import { getDirectionsDestination } from '@/domain/contacts/links';
import { buildDeparture, skipRemainingStops } from '@/domain/routes/driving';
import type { PlanStop, RoutePlan } from '@/domain/routes/routePlan';
import { updateStop } from '@/domain/routes/stopEdits';
import {
  completeCheckIn,
  findScheduledVisit,
} from '@/services/database/repositories/routeCheckIns';
import { useExternalLinks } from './useExternalLinks';
import { useStoreMutation } from './useStoreMutation';
import { useToday } from './useToday';
import { useUndoableRouteEdit } from './useUndoableRouteEdit';

export interface RouteDriving {
  startRoute: () => Promise<void>;
  finishRoute: () => void;
  showDirections: (stop: PlanStop) => void;
  checkIn: (stop: PlanStop) => void;
  skipStop: (stop: PlanStop) => void;
}

export function useRouteDriving(plan: RoutePlan): RouteDriving {
  const { t, formatLongDate } = useI18n();
  const today = useToday();
  const inspector = useInspector();
  const requestConfirmation = useConfirmation();
  const { openDirections } = useExternalLinks();
  const store = useWorkspaceStore();
  const checkInCompletion = useStoreMutation(completeCheckIn);
  const applyUndoableEdit = useUndoableRouteEdit(plan);

  function confirmMoveToToday(): Promise<boolean> {
    return requestConfirmation({
      title: t('routes.driving.startTodayTitle'),
      message: t('routes.driving.startTodayMessage', { date: formatLongDate(plan.date) }),
      confirmLabel: t('routes.driving.start'),
    });
  }

  return {
    async startRoute() {
      if (plan.date === today || (await confirmMoveToToday())) {
        applyUndoableEdit({
          changes: buildDeparture(new Date()),
          message: t('routes.driving.started'),
        });
      }
    },
    finishRoute: () =>
      applyUndoableEdit({
        changes: skipRemainingStops(plan),
        message: t('routes.driving.finished'),
      }),
    showDirections: ({ contact, name }) =>
      openDirections(getDirectionsDestination(contact) ?? name),
    checkIn: async ({ contactId }) =>
      inspector.openPanel('ActivityForm', {
        contactId,
        type: 'visit',
        titleKey: 'routes.driving.checkIn',
        activity: await findScheduledVisit(store, contactId),
        onSaved: (visit) => checkInCompletion.mutate({ routeId: plan.id, visit }),
      }),
    skipStop: ({ contactId, name }) =>
      applyUndoableEdit({
        changes: updateStop(plan, contactId, { status: 'skipped' }),
        message: t('routes.driving.skipped', { name }),
        undoEdit: (current) => updateStop(current, contactId, { status: 'pending' }),
      }),
  };
}
