import { createContext, type ReactNode, useContext } from 'react';
import { AccountLayout } from '@/components/account/AccountLayout';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { useStartOfflineSession } from '@/hooks/useSession';

export const SignInFooterContext = createContext<ReactNode>(null);

export function SignInScreen(): ReactNode {
  const { t } = useI18n();
  const footer = useContext(SignInFooterContext);
  const startOfflineSession = useStartOfflineSession();
  return (
    <AccountLayout title={t('signIn.title')}>
      <Button
        label={t('signIn.useOfflineOnly')}
        icon="cloud-offline-outline"
        isLoading={startOfflineSession.isPending}
        onPress={startOfflineSession.mutate}
      />
      <Text variant="secondary" color="textMuted">
        {t('signIn.offlineExplanation')}
      </Text>
      {footer}
    </AccountLayout>
  );
}
