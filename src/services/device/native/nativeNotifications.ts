import { Mutex } from 'async-mutex';
import { isFuture } from 'date-fns';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Reminder, ReminderTarget } from '@/domain/reminders/reminders';
import type { NotificationsAdapter } from '../notifications';

const CHANNEL_ID = 'reminders';

export function createNativeNotifications(): NotificationsAdapter {
  // A replacement takes many native calls, and two that interleave would leave duplicates.
  const mutex = new Mutex();

  // Without a handler, nothing is shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    async requestPermission(channelName) {
      // Android 13 shows its prompt only once a channel exists.
      await createChannel(channelName);
      const ios = { allowAlert: true, allowSound: true };
      return (await Notifications.requestPermissionsAsync({ ios })).granted;
    },
    replaceReminders: (reminders, channelName) =>
      mutex.runExclusive(async () => {
        await createChannel(channelName);
        await Notifications.cancelAllScheduledNotificationsAsync();
        for (const reminder of reminders) {
          await scheduleReminder(reminder);
        }
      }),
    clearReminders: () =>
      mutex.runExclusive(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
      }),
    subscribeToTaps,
  };
}

async function createChannel(name: string): Promise<void> {
  if (Platform.OS === 'android') {
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
  }
}

async function scheduleReminder({ at, title, body, target }: Reminder): Promise<void> {
  // iOS rejects a trigger in the past.
  if (isFuture(at)) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { target } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(at),
        channelId: CHANNEL_ID,
      },
    });
  }
}

function subscribeToTaps(listener: (target: ReminderTarget) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const target = response?.notification.request.content.data?.target;
    if (target) {
      Notifications.clearLastNotificationResponse();
      listener(target as ReminderTarget);
    }
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
