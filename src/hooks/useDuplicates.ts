import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import useLatestCallback from 'use-latest-callback';
import { useI18n } from '@/context/I18nContext';
import { useWorkspaceStore } from '@/context/WorkspaceContext';
import {
  mergeContacts,
  type MergePreview,
  type MergeReceipt,
  type MergeRequest,
  previewMerge,
  undoMerge,
} from '@/services/database/repositories/contactMerges';
import { type DuplicatePair, listDuplicatePairs } from '@/services/duplicates/listDuplicatePairs';
import { type StoreMutation, useStoreMutation } from './useStoreMutation';
import { useStoreQuery } from './useStoreQuery';
import { useUndoToast } from './useUndoToast';
import { useWorkspacePreference } from './useWorkspacePreference';

const DISMISSED_PAIRS_KEY = 'dismissedDuplicatePairs';

const duplicateQueryKeys = {
  pairs: (workspaceId: string) => [workspaceId, 'duplicates', 'pairs'],
  preview: (contactIds: string[]) => ['duplicates', 'preview', contactIds],
};

/** Scans all contacts when mounted and after a merge, but not after each geocoding result. */
export function useDuplicatePairs(): UseQueryResult<DuplicatePair[]> {
  const store = useWorkspaceStore();
  const [dismissedIds] = useWorkspacePreference<string[]>(DISMISSED_PAIRS_KEY);
  return useQuery({
    queryKey: duplicateQueryKeys.pairs(store.workspaceId),
    queryFn: () => listDuplicatePairs(store),
    select: (pairs) => pairs.filter((pair) => !dismissedIds?.includes(pair.id)),
    gcTime: 0,
  });
}

/** Returns a function that hides a pair on this device and offers Undo. */
export function useDismissDuplicatePair(): (pairId: string) => void {
  const { t } = useI18n();
  const showUndoToast = useUndoToast();
  const [storedIds, setDismissedIds] = useWorkspacePreference<string[]>(DISMISSED_PAIRS_KEY);
  const dismissedIds = storedIds ?? [];
  const restorePair = useLatestCallback((pairId: string) =>
    setDismissedIds(dismissedIds.filter((id) => id !== pairId)),
  );
  return (pairId) => {
    setDismissedIds([...dismissedIds, pairId]);
    showUndoToast(t('duplicates.dismissed'), () => restorePair(pairId));
  };
}

export function useMergePreview(
  originalId: string,
  duplicateId: string,
): UseQueryResult<MergePreview | null> {
  return useStoreQuery({
    queryKey: duplicateQueryKeys.preview([originalId, duplicateId]),
    topics: ['contact', 'route'],
    queryFn: (store) => previewMerge(store, originalId, duplicateId),
  });
}

/** Merges two contacts and offers Undo. */
export function useMergeContacts(): StoreMutation<MergeRequest> {
  const { t } = useI18n();
  const showUndoToast = useUndoToast();
  const queryClient = useQueryClient();
  const queryKey = duplicateQueryKeys.pairs(useWorkspaceStore().workspaceId);

  const undoMutation = useStoreMutation(async (store, receipt: MergeReceipt) => {
    await undoMerge(store, receipt);
    void queryClient.invalidateQueries({ queryKey });
  });
  return useStoreMutation(async (store, request: MergeRequest) => {
    const receipt = await mergeContacts(store, request);
    void queryClient.invalidateQueries({ queryKey });
    showUndoToast(t('duplicates.merge.done'), () => undoMutation.mutate(receipt));
  });
}
