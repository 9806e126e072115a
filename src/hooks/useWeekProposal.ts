import { useMutation, type UseMutationResult, useQueries } from '@tanstack/react-query';
import { showErrorToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { useServices } from '@/context/ServicesContext';
import { useWorkspaceStore } from '@/context/WorkspaceContext';
import { needsPath } from '@/domain/routes/routePath';
import { listProposedPlans, type ProposedDay, type WeekProposal } from '@/domain/week/proposal';
import type { WeekRequest } from '@/domain/week/weekRequest';
import { saveWeekRoutes, undoWeekRoutes } from '@/services/database/repositories/weekRoutes';
import { measureProposedPlan, proposeWeek } from '@/services/routing/proposeWeek';
import { useIsOnline } from './useIsOnline';
import { type StoreMutation, useStoreMutation } from './useStoreMutation';
import { useUndoToast } from './useUndoToast';

export interface MeasuredDay extends ProposedDay {
  isMeasuring: boolean;
  retry: () => void;
}

export interface MeasuredProposal extends WeekProposal {
  days: MeasuredDay[];
}

export function useProposeWeek(): UseMutationResult<WeekProposal, Error, WeekRequest> {
  const { apiClient } = useServices();
  const { userId } = useWorkspaceStore();
  return useMutation({
    mutationFn: (request: WeekRequest) => proposeWeek(apiClient, userId, request),
  });
}

/** Measures each day of `proposal` again after an edit, while the device is online. */
export function useMeasuredProposal(proposal: WeekProposal): MeasuredProposal {
  const { apiClient } = useServices();
  const isOnline = useIsOnline();
  const results = useQueries({
    queries: proposal.days.map(({ plan }) => ({
      queryKey: ['proposedPlan', plan],
      queryFn: () => measureProposedPlan(apiClient, plan),
      enabled: isOnline && needsPath(plan),
      staleTime: Infinity,
    })),
  });
  const days = proposal.days.map((day, index) => ({
    ...day,
    plan: results[index]?.data ?? day.plan,
    isMeasuring: results[index]?.isFetching ?? false,
    retry: () => results[index]?.refetch(),
  }));
  return { ...proposal, days };
}

/** Saves the proposal's routes and reports it with Undo. Yields false if the proposal is outdated. */
export function useConfirmProposal(): StoreMutation<WeekProposal, boolean> {
  const { t } = useI18n();
  const showUndoToast = useUndoToast();
  const undo = useStoreMutation(undoWeekRoutes);
  return useStoreMutation(async (store, proposal: WeekProposal) => {
    const receipt = await saveWeekRoutes(store, proposal.days);
    if (!receipt) {
      showErrorToast(t('visits.proposal.outdated'));
      return false;
    }
    showUndoToast(t('visits.proposal.saved', { count: listProposedPlans(proposal).length }), () =>
      undo.mutate(receipt),
    );
    return true;
  });
}
