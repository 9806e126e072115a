import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AccountLayout } from '@/components/account/AccountLayout';
import { NewPasswordField, RequestField } from '@/components/account/RequestFields';
import { RequestForm, RequestStatus, SubmitButton } from '@/components/account/RequestForm';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { buildAccountFormSchema } from '@/domain/accounts/accountForms';
import { useRequestErrorToast } from '@/hooks/useAccountMutation';
import { useRequestResetCode, useResetPassword } from '@/hooks/useSignIn';

export function ResetPasswordScreen({ route }: StaticScreenProps<{ email: string }>): ReactNode {
  const { t } = useI18n();
  const { email } = route.params;
  const resetPassword = useResetPassword();
  const requestResetCode = useRequestResetCode();
  const showRequestError = useRequestErrorToast();

  function resendCode(): void {
    requestResetCode.mutate(
      { email },
      { onSuccess: () => showToast(t('signIn.reset.resent')), onError: showRequestError },
    );
  }

  return (
    <AccountLayout
      title={t('signIn.reset.codeTitle')}
      explanation={t('signIn.reset.codeExplanation', { email })}
    >
      <RequestForm
        initialValues={{ email, code: '', newPassword: '' }}
        validationSchema={buildAccountFormSchema(t, ['code', 'newPassword'])}
        onSubmit={resetPassword.mutateAsync}
        onSuccess={() => showToast(t('account.password.changed'))}
      >
        <RequestField
          name="code"
          nextName="newPassword"
          label={t('signIn.reset.code')}
          keyboardType="number-pad"
          autoComplete="one-time-code"
          autoFocus
        />
        <NewPasswordField />
        <RequestStatus />
        <SubmitButton label={t('signIn.reset.submit')} />
      </RequestForm>
      <Button
        label={t('signIn.reset.resend')}
        variant="text"
        isLoading={requestResetCode.isPending}
        onPress={resendCode}
      />
    </AccountLayout>
  );
}
