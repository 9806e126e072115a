import { pick } from 'es-toolkit';
import { useUpdateRoute } from './useRoutes';
import { useStoreMutation } from './useStoreMutation';
import { showToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import type { RouteChanges } from '@/domain/routes/route';
import type { RoutePlan } from '@/domain/routes/routePlan';
import { updateRoute } from '@/services/database/repositories/routes';

interface UndoableEdit {
  changes: RouteChanges;
  message: string;
}

/** Returns a function that changes `plan` and shows `message` with Undo. */
export function useUndoableRouteEdit(plan: RoutePlan): (edit: UndoableEdit) => void {
  const { t } = useI18n();
  const routeUpdate = useUpdateRoute(plan.id);
  return useStoreMutation(async (store, { changes, message }: UndoableEdit) => {
    const previousFields = pick(plan, Object.keys(changes) as (keyof RouteChanges)[]);
    await updateRoute(store, { id: plan.id, edit: changes });
    showToast(message, {
      label: t('common.undo'),
      onPress: () => routeUpdate.mutate(previousFields),
    });
  }).mutate;
}
