import { useMutation } from '@tanstack/react-query';
import { showToast } from '@/components/ui/toast';
import { useConfirmation } from '@/context/ConfirmContext';
import { useI18n } from '@/context/I18nContext';
import { useServices } from '@/context/ServicesContext';
import { useWorkspace, useWorkspaceStore } from '@/context/WorkspaceContext';
import type { Member, WorkspaceFields } from '@/domain/workspaces/workspace';
import {
  deleteWorkspace,
  fetchWorkspace,
  leaveWorkspace,
  type MemberRemoval,
  removeMember,
  transferOwnership,
  updateWorkspace,
} from '@/services/api/workspaces';
import {
  saveSharedWorkspace,
  updateSoloWorkspace,
} from '@/services/database/repositories/workspaces';
import { countUnsentChanges } from '@/services/database/repositories/workspaceSummaries';
import { wipeWorkspace } from '@/services/sync/wipeWorkspace';
import { type RequestMutation, useAccountAction, useAccountMutation } from './useAccountMutation';

export function useUpdateWorkspace(): RequestMutation<Partial<WorkspaceFields>> {
  const { t } = useI18n();
  const { apiClient } = useServices();
  const { id, isSolo } = useWorkspace();
  const store = useWorkspaceStore();
  return useMutation({
    mutationFn: async (changes) =>
      isSolo
        ? updateSoloWorkspace(store, changes)
        : saveSharedWorkspace(store, await updateWorkspace(apiClient, id, changes)),
    onSuccess: () => showToast(t('workspaces.settings.saved')),
  });
}

export function useDeleteWorkspace(): RequestMutation {
  const { t } = useI18n();
  const { apiClient, preferences } = useServices();
  const { id, name, isSolo } = useWorkspace();
  const store = useWorkspaceStore();
  return useMutation({
    mutationFn: async () => {
      if (!isSolo) {
        await deleteWorkspace(apiClient, id);
      }
      await wipeWorkspace(store, preferences);
    },
    onSuccess: () => showToast(t('workspaces.deletion.done', { workspace: name })),
  });
}

/** Asks first, and warns about changes that have not reached the server. */
export function useLeaveWorkspace(): RequestMutation {
  const { t } = useI18n();
  const { id, name } = useWorkspace();
  const store = useWorkspaceStore();
  const requestConfirmation = useConfirmation();
  return useAccountAction(async ({ apiClient, database, preferences, accountId }) => {
    const count = await countUnsentChanges(database, accountId, id);
    const isConfirmed = await requestConfirmation({
      title: t('workspaces.leave.title', { workspace: name }),
      message:
        count > 0 ? t('workspaces.leave.unsentMessage', { count }) : t('workspaces.leave.message'),
      confirmLabel: t('workspaces.leave.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await leaveWorkspace(apiClient, id);
      await wipeWorkspace(store, preferences);
      showToast(t('workspaces.leave.done', { workspace: name }));
    }
  });
}

/** Asks first. */
export function useTransferOwnership({ userId, name }: Member): RequestMutation {
  const { t } = useI18n();
  const store = useWorkspaceStore();
  const requestConfirmation = useConfirmation();
  return useAccountAction(async ({ apiClient }) => {
    const isConfirmed = await requestConfirmation({
      title: t('workspaces.transfer.title', { name }),
      message: t('workspaces.transfer.message'),
      confirmLabel: t('workspaces.transfer.action'),
    });
    if (isConfirmed) {
      const details = await transferOwnership(apiClient, store.workspaceId, { userId });
      await saveSharedWorkspace(store, details);
      showToast(t('workspaces.transfer.done', { name }));
    }
  });
}

export function useRemoveMember(): RequestMutation<MemberRemoval> {
  const store = useWorkspaceStore();
  return useAccountMutation(async ({ apiClient }, removal) => {
    await removeMember(apiClient, store.workspaceId, removal);
    await saveSharedWorkspace(store, await fetchWorkspace(apiClient, store.workspaceId));
  });
}
