import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { v7 as createUuid } from 'uuid';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { useConfirmation } from '@/context/ConfirmContext';
import { useI18n } from '@/context/I18nContext';
import { useServices } from '@/context/ServicesContext';
import { buildDefaultStages } from '@/domain/stages/defaultStages';
import type { StageFields } from '@/domain/stages/stage';
import { parseInviteLink } from '@/domain/workspaces/invites';
import type { Workspace, WorkspaceFields } from '@/domain/workspaces/workspace';
import type { Translate } from '@/i18n/messages';
import { acceptInvite } from '@/services/api/invites';
import {
  createSoloWorkspace,
  listVisibleWorkspaces,
} from '@/services/database/repositories/workspaces';
import { countUnsentChanges } from '@/services/database/repositories/workspaceSummaries';
import { requireAccount } from '@/services/session/session';
import { uploadSoloWorkspace } from '@/services/sync/soloUpload';
import {
  createAccountStore,
  createSharedWorkspace,
  saveAccountWorkspace,
} from '@/services/workspaces/accountWorkspaces';
import { type RequestMutation, useAccountAction, useAccountMutation } from './useAccountMutation';
import { useOpenWorkspace, useSession } from './useSession';

const FALLBACK_CURRENCY = 'USD';

export function getDeviceCurrency(): string {
  return getLocales()[0].currencyCode ?? FALLBACK_CURRENCY;
}

export function buildTranslatedStages(t: Translate): StageFields[] {
  return buildDefaultStages((key) => t(`common.defaultStages.${key}`));
}

export function useUnsentChangeCount(workspaceId: string): number {
  const { database } = useServices();
  const { account } = useSession();
  const query = useQuery({
    queryKey: ['unsentChangeCount', account?.id, workspaceId],
    queryFn: account ? () => countUnsentChanges(database, account.id, workspaceId) : skipToken,
    meta: { topics: ['syncOp', 'photo'] },
  });
  return query.data ?? 0;
}

/** Opens the device's solo workspace, and creates it on first use. */
export function useStartOfflineSession(): RequestMutation {
  const { t } = useI18n();
  const { database } = useServices();
  const openWorkspace = useOpenWorkspace();
  return useMutation({
    // A second tap waits for the first, and then finds its workspace.
    scope: { id: 'startOfflineSession' },
    mutationFn: async () => {
      const existingWorkspace = (await listVisibleWorkspaces(database, null)).at(-1);
      if (existingWorkspace) {
        return openWorkspace(existingWorkspace.id);
      }
      const store = await createSoloWorkspace(database, {
        name: t('signIn.soloWorkspaceName'),
        currency: getDeviceCurrency(),
        stages: buildTranslatedStages(t),
      });
      return openWorkspace(store.workspaceId);
    },
    onError: () => showErrorToast(t('errors.saveFailed')),
  });
}

export function useCreateWorkspace(): RequestMutation<WorkspaceFields> {
  const { t } = useI18n();
  const openWorkspace = useOpenWorkspace();
  const [id] = useState(() => createUuid());
  return useAccountMutation(async (scope, fields) => {
    await createSharedWorkspace(scope, { id, ...fields, stages: buildTranslatedStages(t) });
    await openWorkspace(id);
  });
}

/** `code` may also be a pasted invite link. */
export function useJoinWorkspace(): RequestMutation<{ code: string }> {
  const { t } = useI18n();
  const openWorkspace = useOpenWorkspace();
  return useAccountMutation(async (scope, { code }) => {
    const details = await acceptInvite(scope.apiClient, { code: parseInviteLink(code) ?? code });
    await saveAccountWorkspace(scope, details);
    await openWorkspace(details.id);
    showToast(t('workspaces.join.done', { workspace: details.name }));
  });
}

/** Asks first, because the records leave the device. */
export function useUploadWorkspace(workspace: Workspace): RequestMutation {
  const { t } = useI18n();
  const { session } = useServices();
  const requestConfirmation = useConfirmation();
  const openWorkspace = useOpenWorkspace();
  return useAccountAction(async (scope) => {
    const isConfirmed = await requestConfirmation({
      title: t('workspaces.upload.title', { workspace: workspace.name }),
      message: t('workspaces.upload.message', { email: requireAccount(session).email }),
      confirmLabel: t('workspaces.upload.confirm'),
    });
    if (isConfirmed) {
      await uploadSoloWorkspace(
        createAccountStore(scope, workspace.id),
        scope.apiClient,
        workspace,
      );
      await openWorkspace(workspace.id);
    }
  });
}
