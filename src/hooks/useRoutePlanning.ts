import type { LocalDate } from '@/domain/dates';
import { hasRefusals } from '@/domain/routes/stopAddition';
import {
  addContactsToDraft,
  addContactsToRoute,
  insertContactIntoRoute,
  planRouteForContacts,
  planRouteForVisits,
  type RouteAddition,
} from '@/services/database/repositories/routeStops';
import type { WorkspaceStore } from '@/services/database/workspaceStore';
import { useAdditionToast } from './useAdditionToast';
import { useRouteNavigation } from './useRouteNavigation';
import { type StoreMutation, useStoreMutation } from './useStoreMutation';

export interface RouteSource {
  date: LocalDate;
  /** Without it, the stops are the user's planned visits on `date`. */
  contactIds?: string[];
}

/** Returns a stable function that adds contacts to the route draft and reports the outcome. */
export function useAddToRouteDraft(): (contactIds: string[]) => void {
  const showAdditionToast = useAdditionToast();
  return useStoreMutation(async (store, contactIds: string[]) =>
    showAdditionToast(await addContactsToDraft(store, contactIds)),
  ).mutate;
}

export function useAddToRoute(routeId: string): (contactIds: string[]) => void {
  const showAdditionToast = useAdditionToast();
  return useStoreMutation(async (store, contactIds: string[]) =>
    showAdditionToast(await addContactsToRoute(store, { routeId, contactIds })),
  ).mutate;
}

export function useInsertIntoRoute(routeId: string): (contactId: string) => void {
  const showAdditionToast = useAdditionToast();
  return useStoreMutation(async (store, contactId: string) =>
    showAdditionToast(await insertContactIntoRoute(store, { routeId, contactId })),
  ).mutate;
}

/** Saves a route and opens it in the editor. Yields its id, or null if it would have no stop. */
export function usePlanRoute(): StoreMutation<RouteSource, string | null> {
  return useAdditionInEditor((store, { date, contactIds }: RouteSource) =>
    contactIds
      ? planRouteForContacts(store, { date, contactIds })
      : planRouteForVisits(store, date),
  );
}

/** Adds contacts to the route draft and opens it in the editor. */
export function usePlanRouteDraft(): StoreMutation<string[], string | null> {
  return useAdditionInEditor(addContactsToDraft);
}

function useAdditionInEditor<Source>(
  addStops: (store: WorkspaceStore, source: Source) => Promise<RouteAddition>,
): StoreMutation<Source, string | null> {
  const showAdditionToast = useAdditionToast();
  const { openRoute } = useRouteNavigation();
  return useStoreMutation(async (store, source: Source) => {
    const addition = await addStops(store, source);
    if (addition.routeId === null || hasRefusals(addition)) {
      showAdditionToast(addition);
    }
    if (addition.routeId) {
      await openRoute(addition.routeId);
    }
    return addition.routeId;
  });
}
