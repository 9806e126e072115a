import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconBadge } from '@/components/ui/IconBadge';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QueryView } from '@/components/ui/QueryView';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useLayout } from '@/hooks/useLayout';
import { useSyncActivity, useSyncSummary } from '@/hooks/useSync';
import { SyncActionButton } from './SyncActionButton';

/** Shows progress in place of a screen that would look empty before the records have arrived. */
export function FirstPullGate({ children }: { children: ReactNode }): ReactNode {
  const { isSolo } = useWorkspace();
  const summaryQuery = useSyncSummary();
  if (isSolo || summaryQuery.data?.isFirstPull === false) {
    return children;
  }
  return <QueryView query={summaryQuery}>{() => <FirstPullProgress />}</QueryView>;
}

function FirstPullProgress(): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { isPhone } = useLayout();
  const { name } = useWorkspace();
  const { failure, pullProgress } = useSyncActivity();
  // After a restart, the progress is unknown until the server responds.
  const progress = failure ? pullProgress : (pullProgress ?? 0);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Column align="center" gap={16}>
        <IconBadge
          icon={failure ? 'cloud-offline-outline' : 'cloud-download-outline'}
          tone={failure ? 'warning' : 'primary'}
          size={64}
        />
        <Column gap={4} aria-live="polite">
          <Text role="heading" variant="title" align="center">
            {failure ? t(`sync.states.${failure}.title`) : t('sync.firstPull.title', { name })}
          </Text>
          <Text color="textMuted" align="center">
            {failure ? t('sync.firstPull.paused') : t('sync.firstPull.message')}
          </Text>
        </Column>
      </Column>
      {progress !== null && (
        <ProgressBar label={t('sync.firstPull.progress')} progress={progress} />
      )}
      {failure && <SyncActionButton />}
      {/* The screens of the phone's More menu have no tab bar to leave by. */}
      {isPhone && navigation.canGoBack() && (
        <Button label={t('common.back')} variant="text" onPress={navigation.goBack} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 388,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 20,
    padding: 24,
  },
});
