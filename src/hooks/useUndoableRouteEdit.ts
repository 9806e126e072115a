import { pick } from 'es-toolkit';
import type { RouteChanges } from '@/domain/routes/route';
import type { RoutePlan } from '@/domain/routes/routePlan';
import { updateRoute } from '@/services/database/repositories/routes';
import { useUpdateRoute } from './useRoutes';
import { useStoreMutation } from './useStoreMutation';
import { useUndoToast } from './useUndoToast';

interface UndoableEdit {
  changes: RouteChanges;
  message: string;
}

/** Returns a function that changes `plan` and shows `message` with Undo. */
export function useUndoableRouteEdit(plan: RoutePlan): (edit: UndoableEdit) => void {
  const showUndoToast = useUndoToast();
  const routeUpdate = useUpdateRoute(plan.id);
  return useStoreMutation(async (store, { changes, message }: UndoableEdit) => {
    const previousFields = pick(plan, Object.keys(changes) as (keyof RouteChanges)[]);
    await updateRoute(store, { id: plan.id, edit: changes });
    showUndoToast(message, () => routeUpdate.mutate(previousFields));
  }).mutate;
}
