import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { InviteRow } from './InviteRow';
import { EmailField } from '@/components/account/RequestFields';
import { RequestForm, RequestStatus } from '@/components/account/RequestForm';
import { FormSheet } from '@/components/ui/FormSheet';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { buildAccountFormSchema } from '@/domain/accounts/accountForms';
import { getInviteStatus } from '@/domain/workspaces/invites';
import { useSendInvite } from '@/hooks/useInvites';
import type { Invite } from '@/services/api/invites';

export function InviteList({ query }: { query: UseQueryResult<Invite[]> }): ReactNode {
  const { t } = useI18n();
  const [isInviting, setIsInviting] = useState(false);
  return (
    <Section title={t('workspaces.invites.title')}>
      <ListGroup>
        <ListRow
          leading={<IconBadge icon="person-add-outline" size={40} />}
          title={t('workspaces.invites.add')}
          hasChevron
          onPress={() => setIsInviting(true)}
        />
        {query.isLoading && <Skeleton rowCount={1} />}
        {query.data?.map((invite) => (
          <InviteRow
            key={invite.id}
            invite={invite}
            status={getInviteStatus(invite, query.dataUpdatedAt)}
          />
        ))}
      </ListGroup>
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </Section>
  );
}

function InviteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useI18n();
  const sendInvite = useSendInvite();
  return (
    <RequestForm
      initialValues={{ email: '' }}
      validationSchema={buildAccountFormSchema(t, ['email'])}
      onSubmit={sendInvite.mutateAsync}
      onSuccess={onClose}
    >
      <FormSheet
        title={t('workspaces.invites.add')}
        submitLabel={t('workspaces.invites.submit')}
        onClose={onClose}
      >
        <Text color="textMuted">{t('workspaces.invites.explanation')}</Text>
        <EmailField autoComplete="off" autoFocus />
        <RequestStatus />
      </FormSheet>
    </RequestForm>
  );
}
