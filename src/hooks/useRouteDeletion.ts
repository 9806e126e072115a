import { useI18n } from '@/context/I18nContext';
import type { Route } from '@/domain/routes/route';
import { deleteRoute, restoreRoute } from '@/services/database/repositories/routes';
import { type StoreMutation, useStoreMutation } from './useStoreMutation';
import { useUndoToast } from './useUndoToast';

/** Deletes a route and offers Undo. */
export function useRouteDeletion(): StoreMutation<Route> {
  const { t } = useI18n();
  const showUndoToast = useUndoToast();
  const restoration = useStoreMutation(restoreRoute);
  return useStoreMutation(async (store, { id, status }: Route) => {
    await deleteRoute(store, id);
    showUndoToast(t(status === 'draft' ? 'routes.draft.discarded' : 'routes.deleted'), () =>
      restoration.mutate(id),
    );
  });
}
