import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { showErrorToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { useServices } from '@/context/ServicesContext';
import { translateError } from '@/i18n/errorMessages';
import { requireAccount } from '@/services/session/session';
import type { AccountScope } from '@/services/workspaces/accountWorkspaces';

export type RequestMutation<Variables = void> = UseMutationResult<void, Error, Variables>;

type AccountRequest<Variables> = (scope: AccountScope, variables: Variables) => Promise<void>;

/** Runs a request of the signed-in account for a `RequestForm`, which shows the error. */
export function useAccountMutation<Variables = void>(
  sendRequest: AccountRequest<Variables>,
  onError?: (error: Error) => void,
): RequestMutation<Variables> {
  const services = useServices();
  return useMutation({
    mutationFn: (variables: Variables) =>
      sendRequest({ ...services, accountId: requireAccount(services.session).id }, variables),
    onError,
  });
}

/** Like `useAccountMutation`, for a button: the error appears in a toast. */
export function useAccountAction<Variables = void>(
  sendRequest: AccountRequest<Variables>,
): RequestMutation<Variables> {
  return useAccountMutation(sendRequest, useRequestErrorToast());
}

export function useRequestErrorToast(): (error: unknown) => void {
  const { t } = useI18n();
  return (error) => showErrorToast(translateError(t, error));
}
