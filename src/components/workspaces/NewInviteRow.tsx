import { type ReactNode, useState } from 'react';
import { EmailField } from '@/components/account/RequestFields';
import { RequestForm, RequestStatus } from '@/components/account/RequestForm';
import { FormSheet } from '@/components/ui/FormSheet';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { buildAccountFormSchema } from '@/domain/accounts/accountForms';
import { useSendInvite } from '@/hooks/useInvites';

export function NewInviteRow(): ReactNode {
  const { t } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconBadge icon="person-add-outline" size={40} />}
        title={t('workspaces.invites.add')}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <InviteSheet onClose={() => setIsOpen(false)} />}
    </>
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
