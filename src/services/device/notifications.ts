import type { Reminder, ReminderTarget } from '@/domain/reminders/reminders';

/** Local notifications. The app registers with no push service. */
export interface NotificationsAdapter {
  hasPermission: () => Promise<boolean>;
  /** Shows the system prompt if the user has not answered it. Resolves to true when granted. */
  requestPermission: (channelName: string) => Promise<boolean>;
  /** Replaces every scheduled reminder. Android lists `channelName` in the system settings. */
  replaceReminders: (reminders: Reminder[], channelName: string) => Promise<void>;
  /** Cancels the scheduled reminders and removes the delivered ones. */
  clearReminders: () => Promise<void>;
  /** Reports each tap on a reminder once, including the tap that launched the app. */
  subscribeToTaps: (listener: (target: ReminderTarget) => void) => () => void;
}
