import { useNavigation } from '@react-navigation/native';
import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { AccountLayout } from '@/components/account/AccountLayout';
import { EmailField, PasswordField } from '@/components/account/RequestFields';
import { RequestForm, RequestStatus, SubmitButton } from '@/components/account/RequestForm';
import { RestoreBackupButton } from '@/components/backup/RestoreBackupButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { useInviteLink } from '@/context/InviteLinkContext';
import { buildAccountFormSchema } from '@/domain/accounts/accountForms';
import { useActiveWorkspace, useSession } from '@/hooks/useSession';
import { useSignIn } from '@/hooks/useSignIn';
import { useStartOfflineSession } from '@/hooks/useWorkspaces';

export const SignInFooterContext = createContext<ReactNode>(null);

/** The first screen of the app. It also opens from a solo workspace and after a session expires. */
export function SignInScreen(): ReactNode {
  const { t } = useI18n();
  const footer = useContext(SignInFooterContext);
  const { inviteLink } = useInviteLink();
  const { account, isExpired } = useSession();
  const active = useActiveWorkspace();
  const isFirstScreen = !active && !isExpired;

  return (
    <AccountLayout
      title={t(isExpired ? 'signIn.titleAfterExpiry' : 'signIn.title')}
      showsHeroOnPhone={isFirstScreen}
    >
      {isExpired && <Text color="textMuted">{t('signIn.expiryExplanation')}</Text>}
      {active?.workspace.isSolo && <Text color="textMuted">{t('signIn.soloExplanation')}</Text>}
      {inviteLink && (
        <Banner icon="mail-open-outline" tone="primary" message={t('signIn.invitePending')} />
      )}
      <SignInForm email={account?.email ?? ''} />
      {isFirstScreen && <OfflineOption />}
      {footer}
    </AccountLayout>
  );
}

function SignInForm({ email }: { email: string }): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const signIn = useSignIn();
  return (
    <RequestForm
      initialValues={{ email, password: '' }}
      validationSchema={buildAccountFormSchema(t, ['email', 'password'])}
      onSubmit={signIn.mutateAsync}
    >
      {({ values }) => (
        <>
          <EmailField nextName="password" />
          <PasswordField />
          <RequestStatus />
          <SubmitButton label={t('signIn.submit')} />
          <Row gap={0} justify="space-between" wrap style={styles.links}>
            <Button
              label={t('signIn.reset.action')}
              variant="text"
              isCompact
              onPress={() => navigation.navigate('ForgotPassword', { email: values.email })}
            />
            <Button
              label={t('signIn.signUp.action')}
              variant="text"
              isCompact
              onPress={() => navigation.navigate('SignUp', { email: values.email })}
            />
          </Row>
        </>
      )}
    </RequestForm>
  );
}

function OfflineOption(): ReactNode {
  const { t } = useI18n();
  const startOfflineSession = useStartOfflineSession();
  return (
    <>
      <Row gap={12}>
        <Divider bold style={styles.divider} />
        <Text variant="secondary" color="textMuted">
          {t('signIn.or')}
        </Text>
        <Divider bold style={styles.divider} />
      </Row>
      <Button
        label={t('signIn.useOfflineOnly')}
        icon="cloud-offline-outline"
        variant="outlined"
        isLoading={startOfflineSession.isPending}
        onPress={startOfflineSession.mutate}
      />
      <Text variant="secondary" color="textMuted" align="center">
        {t('signIn.offlineExplanation')}
      </Text>
      <RestoreBackupButton />
    </>
  );
}

const styles = StyleSheet.create({
  links: { marginHorizontal: -12, marginTop: -8, marginBottom: -12 },
  divider: { flex: 1 },
});
