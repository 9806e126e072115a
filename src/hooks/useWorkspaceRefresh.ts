import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { showErrorToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { useServices } from '@/context/ServicesContext';
import { refreshAccountWorkspaces } from '@/services/workspaces/accountWorkspaces';
import { useIsOnline } from './useIsOnline';
import { useSession } from './useSession';

/** Returns a function that updates the stored workspaces from the server, and reports a wipe. */
export function useWorkspaceRefresher(): (accountId: string) => Promise<unknown> {
  const { t } = useI18n();
  const services = useServices();
  return async (accountId) => {
    const wipedWorkspaces = await refreshAccountWorkspaces({ ...services, accountId });
    wipedWorkspaces.forEach(({ name }) => showErrorToast(t('sync.wiped', { name })));
    return wipedWorkspaces;
  };
}

/** Refreshes the workspaces on mount, on reconnect and after the user signs in again. */
export function useWorkspaceRefresh(): UseQueryResult<unknown> {
  const refreshWorkspaces = useWorkspaceRefresher();
  const isOnline = useIsOnline();
  const { account, isExpired } = useSession();
  return useQuery({
    queryKey: ['workspaceRefresh', account?.id],
    queryFn: account ? () => refreshWorkspaces(account.id) : skipToken,
    enabled: isOnline && !isExpired,
  });
}
