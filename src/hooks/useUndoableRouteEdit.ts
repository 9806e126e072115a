import { pick } from 'es-toolkit';
import type { RouteChanges } from '@/domain/routes/route';
import type { RoutePlan } from '@/domain/routes/routePlan';
import { type RouteEdit, updateRoute } from '@/services/database/repositories/routes';
import { useUpdateRoute } from './useRoutes';
import { useStoreMutation } from './useStoreMutation';
import { useUndoToast } from './useUndoToast';

interface UndoableEdit {
  changes: RouteChanges;
  message: string;
  /** Defaults to restoring every field in `changes`. */
  undoEdit?: RouteEdit;
}

/** Returns a function that changes `plan` and shows `message` with Undo. */
export function useUndoableRouteEdit(plan: RoutePlan): (edit: UndoableEdit) => void {
  const showUndoToast = useUndoToast();
  const routeUpdate = useUpdateRoute(plan.id);
  return useStoreMutation(async (store, { changes, message, undoEdit }: UndoableEdit) => {
    const previousFields = pick(plan, Object.keys(changes) as (keyof RouteChanges)[]);
    await updateRoute(store, { id: plan.id, edit: changes });
    showUndoToast(message, () => routeUpdate.mutate(undoEdit ?? previousFields));
  }).mutate;
}
