import { useMutation, useQuery } from '@tanstack/react-query';
import { useI18n } from '@/context/I18nContext';
import { useAdapters } from '@/context/ServicesContext';
import { useAppForeground } from './useAppForeground';
import { usePreference } from './usePreference';

export interface ReminderSetting {
  isEnabled: boolean;
  /** Undefined until the system has reported it. */
  hasPermission: boolean | undefined;
  setEnabled: (isEnabled: boolean) => void;
}

export function useReminderSetting(): ReminderSetting {
  const { t } = useI18n();
  const { notifications } = useAdapters();
  const [isEnabled, storeEnabled] = usePreference<boolean>('remindersEnabled');
  const { data: hasPermission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: notifications.hasPermission,
  });
  // The permission can change in the system settings.
  useAppForeground(refetch);

  // A denial leaves the setting on, so reminders start as soon as the permission is granted.
  const enableReminders = useMutation({
    mutationFn: () => notifications.requestPermission(t('today.reminders.title')),
    async onSettled() {
      await refetch();
      storeEnabled(true);
    },
  });

  return {
    isEnabled: isEnabled ?? false,
    hasPermission,
    setEnabled: (value) => (value ? enableReminders.mutate() : storeEnabled(false)),
  };
}
