import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ListGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { useI18n } from '@/context/I18nContext';
import { getInviteStatus } from '@/domain/workspaces/invites';
import type { Invite } from '@/services/api/invites';
import { InviteRow } from './InviteRow';
import { NewInviteRow } from './NewInviteRow';

export function InviteList({ query }: { query: UseQueryResult<Invite[]> }): ReactNode {
  const { t } = useI18n();
  return (
    <Section title={t('workspaces.invites.title')}>
      <ListGroup>
        <NewInviteRow />
        {query.isLoading && <Skeleton rowCount={1} />}
        {query.data?.map((invite) => (
          <InviteRow
            key={invite.id}
            invite={invite}
            status={getInviteStatus(invite, query.dataUpdatedAt)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
