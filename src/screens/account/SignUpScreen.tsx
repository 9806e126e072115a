import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AccountLayout } from '@/components/account/AccountLayout';
import { EmailField, NameField, NewPasswordField } from '@/components/account/RequestFields';
import { RequestForm, RequestStatus, SubmitButton } from '@/components/account/RequestForm';
import { useI18n } from '@/context/I18nContext';
import { buildAccountFormSchema } from '@/domain/accounts/accountForms';
import { useSignUp } from '@/hooks/useSignIn';

export function SignUpScreen({ route }: StaticScreenProps<{ email: string }>): ReactNode {
  const { t } = useI18n();
  const signUp = useSignUp();
  return (
    <AccountLayout title={t('signIn.signUp.title')} explanation={t('signIn.signUp.explanation')}>
      <RequestForm
        initialValues={{ name: '', email: route.params.email, newPassword: '' }}
        validationSchema={buildAccountFormSchema(t, ['name', 'email', 'newPassword'])}
        onSubmit={({ newPassword, ...profile }) =>
          signUp.mutateAsync({ ...profile, password: newPassword })
        }
      >
        <NameField nextName="email" autoFocus />
        <EmailField nextName="newPassword" />
        <NewPasswordField label={t('signIn.fields.password')} />
        <RequestStatus />
        <SubmitButton label={t('signIn.signUp.action')} />
      </RequestForm>
    </AccountLayout>
  );
}
