import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { useStore } from 'zustand';
import { usePreference } from './usePreference';
import { showErrorToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { useServices } from '@/context/ServicesContext';
import { buildDefaultStages } from '@/domain/stages/defaultStages';
import type { Workspace } from '@/domain/workspaces/workspace';
import {
  createSoloWorkspace,
  listVisibleWorkspaces,
} from '@/services/database/repositories/workspaces';
import type { SessionState } from '@/services/session/session';

const FALLBACK_CURRENCY = 'USD';

export function useActiveWorkspaceId(): ReturnType<typeof usePreference<string>> {
  return usePreference<string>('activeWorkspaceId');
}

export function useSession(): SessionState {
  return useStore(useServices().session.state);
}

/** The workspaces on this device that the current account, or a signed-out user, may open. */
export function useVisibleWorkspaces(): UseQueryResult<Workspace[]> {
  const { database } = useServices();
  const accountId = useSession().account?.id ?? null;
  return useQuery({
    queryKey: ['workspaces', accountId],
    queryFn: () => listVisibleWorkspaces(database, accountId),
    meta: { topics: ['workspace'] },
  });
}

export interface ActiveWorkspace {
  workspace: Workspace;
  userId: string;
}

export function useActiveWorkspace(): UseQueryResult<ActiveWorkspace | null> {
  const { database } = useServices();
  const [workspaceId] = useActiveWorkspaceId();
  const accountId = useSession().account?.id ?? null;
  return useQuery({
    queryKey: ['activeWorkspace', workspaceId, accountId],
    queryFn: async () => {
      const workspaces = await listVisibleWorkspaces(database, accountId);
      const workspace = workspaces.find(({ id }) => id === workspaceId);
      if (!workspace) {
        return null;
      }
      return { workspace, userId: accountId && !workspace.isSolo ? accountId : workspace.ownerId };
    },
    // The current screen stays until the next workspace is read, and a stale one never reappears.
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { topics: ['workspace'] },
  });
}

export function useStartOfflineSession(): UseMutationResult<void, Error, void> {
  const { t } = useI18n();
  const { database } = useServices();
  const [, setWorkspaceId] = useActiveWorkspaceId();
  return useMutation({
    mutationFn: async () => {
      const store = await createSoloWorkspace(database, {
        name: t('signIn.soloWorkspaceName'),
        currency: getLocales()[0].currencyCode ?? FALLBACK_CURRENCY,
        stages: buildDefaultStages((key) => t(`common.defaultStages.${key}`)),
      });
      setWorkspaceId(store.workspaceId);
    },
    onError: () => showErrorToast(t('errors.saveFailed')),
  });
}
