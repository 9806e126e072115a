import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { usePreference } from './usePreference';
import { showErrorToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { useServices } from '@/context/ServicesContext';
import { buildDefaultStages } from '@/domain/stages/defaultStages';
import type { Workspace } from '@/domain/workspaces/workspace';
import { createSoloWorkspace, findWorkspace } from '@/services/database/repositories/workspaces';

const FALLBACK_CURRENCY = 'USD';

export function useActiveWorkspaceId(): ReturnType<typeof usePreference<string>> {
  return usePreference<string>('activeWorkspaceId');
}

export function useActiveWorkspace(): UseQueryResult<Workspace | null> {
  const { database } = useServices();
  const [workspaceId] = useActiveWorkspaceId();
  return useQuery({
    queryKey: ['workspace', workspaceId],
    queryFn: () => (workspaceId ? findWorkspace(database, workspaceId) : null),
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
