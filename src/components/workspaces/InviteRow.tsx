import type { ComponentProps, ReactNode } from 'react';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { useI18n } from '@/context/I18nContext';
import { toLocalDate } from '@/domain/dates';
import type { InviteStatus } from '@/domain/workspaces/invites';
import { useResendInvite, useRevokeInvite } from '@/hooks/useInvites';
import type { Invite } from '@/services/api/invites';
import { RequestMenu } from './RequestRow';

const STATUS_BADGES: Record<InviteStatus, ComponentProps<typeof IconBadge>> = {
  open: { icon: 'mail-outline', tone: 'neutral' },
  expired: { icon: 'time-outline', tone: 'warning' },
  undelivered: { icon: 'alert-circle-outline', tone: 'error' },
};

export function InviteRow({ invite, status }: { invite: Invite; status: InviteStatus }): ReactNode {
  const { t, formatDate } = useI18n();
  const resendInvite = useResendInvite(invite);
  const revokeInvite = useRevokeInvite(invite);
  const date = formatDate(toLocalDate(new Date(invite.expiresAt)));
  return (
    <ListRow
      leading={<IconBadge {...STATUS_BADGES[status]} size={40} />}
      title={invite.email}
      subtitle={
        status === 'open'
          ? t('workspaces.invites.status.open', { date })
          : t(`workspaces.invites.status.${status}`)
      }
      trailing={
        <RequestMenu
          name={invite.email}
          isPending={resendInvite.isPending || revokeInvite.isPending}
          items={[
            {
              label: t('workspaces.invites.resend'),
              icon: 'paper-plane-outline',
              onPress: () => resendInvite.mutate(),
            },
            {
              label: t('workspaces.invites.revoke'),
              icon: 'close-circle-outline',
              isDestructive: true,
              onPress: () => revokeInvite.mutate(),
            },
          ]}
        />
      }
    />
  );
}
