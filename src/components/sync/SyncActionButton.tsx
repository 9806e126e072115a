import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useI18n } from '@/context/I18nContext';
import { useSyncControls } from '@/context/SyncContext';
import { useSyncActivity } from '@/hooks/useSync';

/** The one action that moves sync on: signing in, or syncing now. There is none while offline. */
export function SyncActionButton(): ReactNode {
  const { t } = useI18n();
  const { navigate } = useNavigation();
  const { failure } = useSyncActivity();
  const { mutate, isPending } = useMutation({ mutationFn: useSyncControls().requestSync });

  if (failure === 'offline') {
    return null;
  }
  if (failure === 'signInRequired') {
    return (
      <Button label={t('sync.signIn')} icon="log-in-outline" onPress={() => navigate('SignIn')} />
    );
  }
  return (
    <Button
      label={failure ? t('common.retry') : t('sync.syncNow')}
      icon="refresh"
      variant="tonal"
      isLoading={isPending}
      onPress={mutate}
    />
  );
}
