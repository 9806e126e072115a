import { useNavigation } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { showErrorToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { useAdapters } from '@/context/ServicesContext';
import { useWorkspaceStore } from '@/context/WorkspaceContext';
import { buildReminders, type ReminderTarget } from '@/domain/reminders/reminders';
import { loadReminderSources } from '@/services/database/repositories/reminderSources';
import { ACTIVITY_TOPICS } from './useActivities';
import { useAppForeground } from './useAppForeground';
import { useOpenLinkedRecord } from './useOpenLinkedRecord';
import { useReminderSetting } from './useReminderSetting';
import { useStoreQuery } from './useStoreQuery';

/** Keeps the scheduled reminders equal to the open workspace's next follow-ups and appointments. */
export function useReminderScheduler(): void {
  const i18n = useI18n();
  const { t } = i18n;
  const { notifications } = useAdapters();
  const { isEnabled, hasPermission } = useReminderSetting();
  const isActive = isEnabled && hasPermission === true;
  const { data: reminders, refetch } = useStoreQuery({
    queryKey: ['reminders', i18n.locale],
    topics: ACTIVITY_TOPICS,
    enabled: isActive,
    async queryFn(store) {
      const now = new Date();
      return buildReminders(await loadReminderSources(store, now), now, i18n);
    },
  });

  // Delivered reminders make room for later ones, and the time zone may have changed.
  useAppForeground(() => isActive && refetch());

  useEffect(() => {
    if (isActive && reminders) {
      notifications
        .replaceReminders(reminders, t('today.reminders.title'))
        .catch(() => showErrorToast(t('today.reminders.failed')));
    }
  }, [isActive, reminders, notifications, t]);
}

export function useReminderTaps(): void {
  const { notifications } = useAdapters();
  const { workspaceId } = useWorkspaceStore();
  const navigation = useNavigation();
  const inspector = useInspector();
  const openLinkedRecord = useOpenLinkedRecord();

  const openTarget = useLatestCallback(async (target: ReminderTarget) => {
    if (target.record && target.workspaceId === workspaceId) {
      openLinkedRecord(target.record);
    } else if (await inspector.closeAllPanels()) {
      navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    }
  });

  useEffect(() => notifications.subscribeToTaps(openTarget), [notifications, openTarget]);
}

/**
 * Clears the reminders when they are turned off or no workspace is open. The scheduler cannot do
 * this on unmount, because Android also unmounts the app when the user leaves it.
 */
export function useReminderCleanup(isWorkspaceClosed: boolean): void {
  const { notifications } = useAdapters();
  const { isEnabled } = useReminderSetting();

  useEffect(() => {
    if (isWorkspaceClosed || !isEnabled) {
      // After a failure, the next launch tries again.
      notifications.clearReminders().catch(noop);
    }
  }, [isWorkspaceClosed, isEnabled, notifications]);
}
