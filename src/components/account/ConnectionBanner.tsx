import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useI18n } from '@/context/I18nContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSession } from '@/hooks/useSession';
import { translateError } from '@/i18n/errorMessages';

export function ExpiredSessionBanner(): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <Banner
      icon="lock-closed-outline"
      tone="warning"
      message={t('errors.codes.session_expired')}
      actions={[
        { label: t('signIn.titleAfterExpiry'), onPress: () => navigation.navigate('SignIn') },
      ]}
    />
  );
}

interface Props {
  offlineMessage: string;
  /** The screen's request, whose failure is shown with Retry. */
  query?: UseQueryResult<unknown>;
}

/** Explains why a screen cannot reach the server, if it cannot. */
export function ConnectionBanner({ offlineMessage, query }: Props): ReactNode {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const { isExpired } = useSession();
  if (!isOnline) {
    return <Banner icon="cloud-offline-outline" tone="warning" message={offlineMessage} />;
  }
  if (isExpired) {
    return <ExpiredSessionBanner />;
  }
  return (
    query?.isError && (
      <Banner
        icon="alert-circle-outline"
        tone="error"
        message={translateError(t, query.error)}
        actions={[{ label: t('common.retry'), onPress: query.refetch }]}
      />
    )
  );
}
