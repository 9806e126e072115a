import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { showErrorToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { useWorkspaceStore } from '@/context/WorkspaceContext';
import type { WorkspaceStore } from '@/services/database/workspaceStore';

export type StoreMutation<Variables, Result = void> = UseMutationResult<Result, Error, Variables>;

/** Writes to the open workspace, and shows a toast when the write fails. */
export function useStoreMutation<Variables, Result>(
  mutationFn: (store: WorkspaceStore, variables: Variables) => Promise<Result>,
): StoreMutation<Variables, Result> {
  const { t } = useI18n();
  const store = useWorkspaceStore();
  return useMutation({
    mutationFn: (variables: Variables) => mutationFn(store, variables),
    onError: () => showErrorToast(t('errors.saveFailed')),
  });
}
