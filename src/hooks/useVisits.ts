import type { UseQueryResult } from '@tanstack/react-query';
import { useI18n } from '@/context/I18nContext';
import { listGaps } from '@/domain/routes/insertion';
import { listContactIds, type RoutePlan } from '@/domain/routes/routePlan';
import {
  type ContactVisits,
  getContactVisits,
  restoreVisitIntervals,
  setVisitInterval,
  type VisitIntervalChange,
} from '@/services/database/repositories/contactVisits';
import {
  listStopSuggestions,
  type StopSuggestion,
} from '@/services/database/repositories/stopSuggestions';
import { useIsRouteEditable } from './useRoutes';
import { type StoreMutation, useStoreMutation } from './useStoreMutation';
import { useStoreQuery } from './useStoreQuery';
import { useCurrentMinute, useToday } from './useToday';
import { useUndoToast } from './useUndoToast';

/** Everything that decides whether a contact is due. */
export const VISIT_TOPICS = ['contact', 'activity', 'route'] as const;

export function useContactVisits(contactId: string): UseQueryResult<ContactVisits> {
  return useStoreQuery({
    // A planned visit becomes the last visit when its time passes.
    queryKey: ['visits', 'contact', contactId, useCurrentMinute()],
    topics: VISIT_TOPICS,
    queryFn: (store) => getContactVisits(store, contactId),
    keepsPreviousData: true,
  });
}

/** Sets the interval of one or more contacts, and reports it with Undo. */
export function useSetVisitInterval(): StoreMutation<VisitIntervalChange> {
  const { t } = useI18n();
  const showUndoToast = useUndoToast();
  const undo = useStoreMutation(restoreVisitIntervals);
  return useStoreMutation(async (store, change: VisitIntervalChange) => {
    const previousContacts = await setVisitInterval(store, change);
    showUndoToast(t('visits.interval.changed', { count: change.ids.length }), () =>
      undo.mutate(previousContacts),
    );
  });
}

/** The due contacts along `plan`. A past, finished or teammate's route has none. */
export function useStopSuggestions(plan: RoutePlan): StopSuggestion[] {
  const today = useToday();
  const isEnabled = useIsRouteEditable(plan) && plan.date >= today;
  const query = { date: plan.date, gaps: listGaps(plan), excludedIds: listContactIds(plan.stops) };
  const { data = [] } = useStoreQuery({
    queryKey: ['visits', 'suggestions', query],
    topics: VISIT_TOPICS,
    queryFn: (store) => listStopSuggestions(store, query),
    keepsPreviousData: true,
    enabled: isEnabled,
  });
  return isEnabled ? data : [];
}
