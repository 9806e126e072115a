import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { describeOptimization } from '@/components/routes/optimizationText';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { useServices } from '@/context/ServicesContext';
import { useWorkspaceStore } from '@/context/WorkspaceContext';
import { isReordered, type Optimization } from '@/domain/routes/optimization';
import { findUnplacedStop, type RoutePlan } from '@/domain/routes/routePlan';
import { translateError } from '@/i18n/errorMessages';
import { getRoutePlan } from '@/services/database/repositories/routePlans';
import {
  optimizeRemainingStops,
  optimizeRoute,
  undoOptimization,
} from '@/services/routing/optimizeRoute';
import { useIsOnline } from './useIsOnline';
import { useStoreMutation } from './useStoreMutation';
import { useLocateUser } from './useUserLocation';

/** Yields null after it has told the user why the route cannot be optimized. */
export type OptimizationMutation = UseMutationResult<Optimization | null, Error, void>;

export function useOptimizeRoute(routeId: string): OptimizationMutation {
  const store = useWorkspaceStore();
  const { apiClient } = useServices();
  return useOptimizationMutation(routeId, (plan) => optimizeRoute(store, apiClient, plan));
}

/** Orders the pending stops from the user's position, and reports the saving with Undo. */
export function useOptimizeRemainingStops(routeId: string): OptimizationMutation {
  const i18n = useI18n();
  const store = useWorkspaceStore();
  const { apiClient } = useServices();
  const locateUser = useLocateUser();
  const undo = useStoreMutation(undoOptimization);

  return useOptimizationMutation(routeId, async (plan) => {
    // useLocateUser reports a denial and a failure itself.
    const position = await locateUser.mutateAsync().catch(() => null);
    if (!position) {
      return null;
    }
    const optimization = await optimizeRemainingStops(store, apiClient, plan, position);
    const undoAction = { label: i18n.t('common.undo'), onPress: () => undo.mutate(optimization) };
    showToast(
      describeOptimization(optimization, i18n),
      isReordered(optimization) ? undoAction : undefined,
    );
    return optimization;
  });
}

function useOptimizationMutation(
  routeId: string,
  optimize: (plan: RoutePlan) => Promise<Optimization | null>,
): OptimizationMutation {
  const { t } = useI18n();
  const store = useWorkspaceStore();
  const isOnline = useIsOnline();

  function findRefusal(plan: RoutePlan): string | undefined {
    if (!isOnline) {
      return t('routes.optimization.offline');
    }
    const unplacedStop = findUnplacedStop(plan);
    return unplacedStop && t('routes.addition.noPosition.named', { name: unplacedStop.name });
  }

  return useMutation({
    mutationFn: async () => {
      // The route on screen may not yet include an edit that was made just before.
      const plan = await getRoutePlan(store, routeId);
      const refusal = findRefusal(plan);
      if (refusal) {
        showErrorToast(refusal);
        return null;
      }
      return optimize(plan);
    },
    onError: (error) => showErrorToast(translateError(t, error)),
  });
}
