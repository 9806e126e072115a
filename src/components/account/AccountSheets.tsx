import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { buildAccountFormSchema } from '@/domain/accounts/accountForms';
import { useChangePassword, useDeleteAccount, useUpdateProfile } from '@/hooks/useAccount';
import { NameField, NewPasswordField, PasswordField } from './RequestFields';
import { RequestForm, RequestStatus } from './RequestForm';

interface Props {
  onClose: () => void;
}

export function ProfileSheet({ name, onClose }: Props & { name: string }): ReactNode {
  const { t } = useI18n();
  const updateProfile = useUpdateProfile();
  return (
    <RequestForm
      initialValues={{ name }}
      validationSchema={buildAccountFormSchema(t, ['name'])}
      onSubmit={async (values) => {
        await updateProfile.mutateAsync(values);
        showToast(t('account.nameSaved'));
      }}
      onSuccess={onClose}
    >
      <FormSheet title={t('account.editName')} onClose={onClose}>
        <NameField hint={t('account.nameHint')} autoFocus />
        <RequestStatus />
      </FormSheet>
    </RequestForm>
  );
}

export function ChangePasswordSheet({ onClose }: Props): ReactNode {
  const { t } = useI18n();
  const changePassword = useChangePassword();
  return (
    <RequestForm
      initialValues={{ password: '', newPassword: '' }}
      validationSchema={buildAccountFormSchema(t, ['password', 'newPassword'])}
      onSubmit={async ({ password, newPassword }) => {
        await changePassword.mutateAsync({ currentPassword: password, newPassword });
        showToast(t('account.password.changed'));
      }}
      onSuccess={onClose}
    >
      <FormSheet title={t('account.password.action')} onClose={onClose}>
        <Text color="textMuted">{t('account.password.explanation')}</Text>
        <PasswordField
          label={t('signIn.fields.currentPassword')}
          nextName="newPassword"
          autoFocus
        />
        <NewPasswordField />
        <RequestStatus />
      </FormSheet>
    </RequestForm>
  );
}

export function DeleteAccountSheet({ onClose }: Props): ReactNode {
  const { t } = useI18n();
  const deleteAccount = useDeleteAccount();
  return (
    <RequestForm
      initialValues={{ password: '' }}
      validationSchema={buildAccountFormSchema(t, ['password'])}
      onSubmit={deleteAccount.mutateAsync}
    >
      <FormSheet
        title={t('account.deletion.action')}
        submitLabel={t('common.delete')}
        isDestructive
        onClose={onClose}
      >
        <Banner icon="warning-outline" tone="error" message={t('account.deletion.warning')} />
        <Text color="textMuted">{t('account.deletion.explanation')}</Text>
        <PasswordField />
        <RequestStatus />
      </FormSheet>
    </RequestForm>
  );
}
