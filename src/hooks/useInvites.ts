import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { showToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { useServices } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import {
  createInvite,
  fetchInvites,
  type Invite,
  resendInvite,
  revokeInvite,
} from '@/services/api/invites';
import { type RequestMutation, useAccountAction, useAccountMutation } from './useAccountMutation';
import { useIsOnline } from './useIsOnline';
import { useHasValidSession } from './useSession';

const INVITES_KEY = ['invites'];

export function useInvites(): UseQueryResult<Invite[]> {
  const { apiClient } = useServices();
  const { id, isSolo } = useWorkspace();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: [...INVITES_KEY, id],
    queryFn: () => fetchInvites(apiClient, id),
    enabled: useHasValidSession() && isOnline && !isSolo,
    // An invite leaves the list when its recipient arrives as a member.
    meta: { topics: ['member'] },
  });
}

export function useSendInvite(): RequestMutation<{ email: string }> {
  const { t, language } = useI18n();
  const { id } = useWorkspace();
  const announceChange = useInviteChangeAnnouncement();
  return useAccountMutation(async ({ apiClient }, { email }) => {
    const invite = await createInvite(apiClient, id, { email, language });
    await announceChange(t('workspaces.invites.sent', { email: invite.email }));
  });
}

export function useResendInvite(invite: Invite): RequestMutation {
  const { t } = useI18n();
  const { id } = useWorkspace();
  const announceChange = useInviteChangeAnnouncement();
  return useAccountAction(async ({ apiClient }) => {
    await resendInvite(apiClient, id, invite.id);
    await announceChange(t('workspaces.invites.sent', { email: invite.email }));
  });
}

export function useRevokeInvite(invite: Invite): RequestMutation {
  const { t } = useI18n();
  const { id } = useWorkspace();
  const announceChange = useInviteChangeAnnouncement();
  return useAccountAction(async ({ apiClient }) => {
    await revokeInvite(apiClient, id, invite.id);
    await announceChange(t('workspaces.invites.revoked', { email: invite.email }));
  });
}

function useInviteChangeAnnouncement(): (message: string) => Promise<void> {
  const queryClient = useQueryClient();
  return async (message) => {
    await queryClient.invalidateQueries({ queryKey: INVITES_KEY });
    showToast(message);
  };
}
