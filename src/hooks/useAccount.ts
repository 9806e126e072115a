import { useEffect } from 'react';
import { showToast } from '@/components/ui/toast';
import { useConfirmation } from '@/context/ConfirmContext';
import { useI18n } from '@/context/I18nContext';
import { useServices } from '@/context/ServicesContext';
import { changePassword, deleteAccount, updateProfile } from '@/services/api/account';
import type { ApiSchemas } from '@/services/api/apiClient';
import { countUnsentChanges } from '@/services/database/repositories/workspaceSummaries';
import { wipeAccountWorkspaces } from '@/services/workspaces/accountWorkspaces';
import { type RequestMutation, useAccountAction, useAccountMutation } from './useAccountMutation';
import { useIsOnline } from './useIsOnline';
import {
  useActiveWorkspace,
  useActiveWorkspaceId,
  useHasValidSession,
  useSession,
} from './useSession';

export function useUpdateProfile(): RequestMutation<ApiSchemas['ProfileUpdate']> {
  const { session } = useServices();
  return useAccountMutation(async ({ apiClient }, changes) =>
    session.updateAccount(await updateProfile(apiClient, changes)),
  );
}

/** Makes the server write its mail in the app's language. A failure is retried on reconnect. */
export function useMailLanguageSync(): void {
  const { language } = useI18n();
  const { account } = useSession();
  const isOnline = useIsOnline();
  const needsUpdate = useHasValidSession() && isOnline && account?.language !== language;
  const { mutate: saveProfile } = useUpdateProfile();

  useEffect(() => {
    if (needsUpdate) {
      saveProfile({ language });
    }
  }, [needsUpdate, language, saveProfile]);
}

export function useChangePassword(): RequestMutation<ApiSchemas['PasswordChange']> {
  return useAccountMutation(({ apiClient }, body) => changePassword(apiClient, body));
}

/** Asks first, and warns about changes that have not reached the server. */
export function useSignOut(): RequestMutation {
  const { t } = useI18n();
  const requestConfirmation = useConfirmation();
  const endSession = useEndSession();

  return useAccountAction(async ({ database, accountId }) => {
    const count = await countUnsentChanges(database, accountId);
    const hasUnsentChanges = count > 0;
    const isConfirmed = await requestConfirmation({
      title: t(hasUnsentChanges ? 'account.signOut.unsentTitle' : 'account.signOut.title'),
      message: hasUnsentChanges
        ? t('account.signOut.unsentMessage', { count })
        : t('account.signOut.message'),
      confirmLabel: t('account.signOut.action'),
      isDestructive: hasUnsentChanges,
    });
    if (isConfirmed) {
      await endSession();
    }
  });
}

export function useDeleteAccount(): RequestMutation<ApiSchemas['AccountDeletion']> {
  const { t } = useI18n();
  const endSession = useEndSession();
  return useAccountMutation(async (scope, body) => {
    await deleteAccount(scope.apiClient, body);
    await endSession();
    await wipeAccountWorkspaces(scope);
    showToast(t('account.deletion.done'));
  });
}

/** Leads to the sign-in screen. A shared workspace stays selected, for the next sign-in. */
function useEndSession(): () => Promise<void> {
  const { session } = useServices();
  const active = useActiveWorkspace();
  const [, setWorkspaceId] = useActiveWorkspaceId();
  return () => {
    if (active?.workspace.isSolo) {
      setWorkspaceId(null);
    }
    return session.endSession();
  };
}
