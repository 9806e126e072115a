import { StackActions, useNavigation } from '@react-navigation/native';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useI18n } from '@/context/I18nContext';
import { useServices } from '@/context/ServicesContext';
import { selectWorkspaceAfterSignIn } from '@/domain/workspaces/workspaceSelection';
import type { ApiClient, ApiSchemas } from '@/services/api/apiClient';
import {
  confirmPasswordReset,
  logIn,
  registerUser,
  requestPasswordReset,
} from '@/services/api/auth';
import { listVisibleWorkspaces } from '@/services/database/repositories/workspaces';
import type { RequestMutation } from './useAccountMutation';
import { useActiveWorkspace, useActiveWorkspaceId, useOpenWorkspace } from './useSession';
import { useWorkspaceRefresher } from './useWorkspaceRefresh';

const SIGN_IN_KEY = ['signIn'];

/** True from the submission of credentials until the first screen of the account is chosen. */
export function useIsSigningIn(): boolean {
  return useIsMutating({ mutationKey: SIGN_IN_KEY }) > 0;
}

export function useSignIn(): RequestMutation<ApiSchemas['LoginRequest']> {
  return useSessionStart(logIn);
}

export function useSignUp(): RequestMutation<Omit<ApiSchemas['RegisterRequest'], 'language'>> {
  const { language } = useI18n();
  return useSessionStart((client, body) => registerUser(client, { ...body, language }));
}

export function useRequestResetCode(): RequestMutation<ApiSchemas['PasswordResetRequest']> {
  const { apiClient } = useServices();
  return useMutation({ mutationFn: (body) => requestPasswordReset(apiClient, body) });
}

export function useResetPassword(): RequestMutation<ApiSchemas['PasswordResetConfirmation']> {
  return useSessionStart(confirmPasswordReset);
}

function useSessionStart<Body>(
  authenticate: (client: ApiClient, body: Body) => Promise<ApiSchemas['AuthSession']>,
): RequestMutation<Body> {
  const services = useServices();
  const navigation = useNavigation();
  const active = useActiveWorkspace();
  const [previousWorkspaceId] = useActiveWorkspaceId();
  const openWorkspace = useOpenWorkspace();
  const refreshWorkspaces = useWorkspaceRefresher();

  return useMutation({
    mutationKey: SIGN_IN_KEY,
    mutationFn: async (body: Body) => {
      const auth = await authenticate(services.apiClient, body);
      const accountId = auth.user.id;
      await services.session.startSession(auth);
      if (active?.userId === accountId) {
        navigation.dispatch(StackActions.popToTop());
        return;
      }
      // The user is signed in either way; the list of workspaces offers Retry.
      await refreshWorkspaces(accountId).catch(noop);
      const workspaces = await listVisibleWorkspaces(services.database, accountId);
      await openWorkspace(selectWorkspaceAfterSignIn(workspaces, previousWorkspaceId));
    },
  });
}
