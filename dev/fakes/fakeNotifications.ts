import type { Reminder, ReminderTarget } from '@/domain/reminders/reminders';
import type { NotificationsAdapter } from '@/services/device/notifications';

export interface FakeNotifications extends NotificationsAdapter {
  getScheduledReminders: () => Reminder[];
  tapReminder: (target: ReminderTarget) => void;
}

/** Keeps the schedule in memory and delivers nothing. */
export function createFakeNotifications(isGranted: () => boolean = () => true): FakeNotifications {
  const listeners = new Set<(target: ReminderTarget) => void>();
  let scheduledReminders: Reminder[] = [];

  return {
    hasPermission: async () => isGranted(),
    requestPermission: async () => isGranted(),
    async replaceReminders(reminders) {
      scheduledReminders = reminders;
    },
    async clearReminders() {
      scheduledReminders = [];
    },
    subscribeToTaps(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getScheduledReminders: () => scheduledReminders,
    tapReminder: (target) => listeners.forEach((listener) => listener(target)),
  };
}
