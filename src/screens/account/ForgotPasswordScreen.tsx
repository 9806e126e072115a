import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AccountLayout } from '@/components/account/AccountLayout';
import { EmailField } from '@/components/account/RequestFields';
import { RequestForm, RequestStatus, SubmitButton } from '@/components/account/RequestForm';
import { useI18n } from '@/context/I18nContext';
import { buildAccountFormSchema } from '@/domain/accounts/accountForms';
import { useRequestResetCode } from '@/hooks/useSignIn';

export function ForgotPasswordScreen({ route }: StaticScreenProps<{ email: string }>): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const requestResetCode = useRequestResetCode();
  return (
    <AccountLayout title={t('signIn.reset.title')} explanation={t('signIn.reset.explanation')}>
      <RequestForm
        initialValues={{ email: route.params.email }}
        validationSchema={buildAccountFormSchema(t, ['email'])}
        onSubmit={requestResetCode.mutateAsync}
        onSuccess={({ email }) => navigation.navigate('ResetPassword', { email: email.trim() })}
      >
        <EmailField />
        <RequestStatus />
        <SubmitButton label={t('signIn.reset.sendCode')} />
      </RequestForm>
    </AccountLayout>
  );
}
