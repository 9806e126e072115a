import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { useConfirmation } from '@/context/ConfirmContext';
import { useI18n } from '@/context/I18nContext';
import type { SyncSummary } from '@/domain/sync/syncStatus';
import { useSyncActivity, useSyncSummary } from './useSync';

/** Reports a rejected change, a finished upload and an ended session, outside the Sync screen. */
export function useSyncNotices(): void {
  useSummaryToasts();
  useSignInPrompt();
}

function useSummaryToasts(): void {
  const { t } = useI18n();
  const { navigate, getState } = useNavigation();
  const summary = useSyncSummary().data;
  const previousSummaryRef = useRef(summary);

  const reportChanges = useEffectEvent(
    (previous: SyncSummary | undefined, current: SyncSummary) => {
      if (getState()?.routes.at(-1)?.name === 'Sync') {
        return;
      }
      const viewAction = { label: t('sync.view'), onPress: () => navigate('Sync') };
      if (previous && current.rejectionCount > previous.rejectionCount) {
        showErrorToast(t('sync.rejections.notice', { count: current.rejectionCount }), viewAction);
      } else if (current.uploadOpCount && !previous?.uploadOpCount) {
        showToast(t('sync.states.uploading.title'), viewAction);
      } else if (previous?.uploadOpCount && !current.uploadOpCount) {
        showToast(t('sync.uploadComplete'));
      }
    },
  );

  useEffect(() => {
    if (summary) {
      reportChanges(previousSummaryRef.current, summary);
    }
    previousSummaryRef.current = summary;
  }, [summary]);
}

/** Asks once per ended session. After that, the status and the Sync screen keep the offer. */
function useSignInPrompt(): void {
  const { t } = useI18n();
  const { navigate } = useNavigation();
  const requestConfirmation = useConfirmation();
  const { failure } = useSyncActivity();
  const hasPromptedRef = useRef(false);

  const showPrompt = useEffectEvent(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('sync.states.signInRequired.title'),
      message: t('sync.states.signInRequired.message'),
      confirmLabel: t('sync.signIn'),
      cancelLabel: t('sync.later'),
    });
    if (isConfirmed) {
      navigate('SignIn');
    }
  });

  useEffect(() => {
    if (failure === null) {
      hasPromptedRef.current = false;
    } else if (failure === 'signInRequired' && !hasPromptedRef.current) {
      hasPromptedRef.current = true;
      void showPrompt();
    }
  }, [failure]);
}
