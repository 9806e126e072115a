import { addHours } from 'date-fns';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Reminder, ReminderTarget } from '@/domain/reminders/reminders';
import { createNativeNotifications } from './nativeNotifications';

jest.mock('expo-notifications');

const TARGET: ReminderTarget = { workspaceId: 'w1', record: { entity: 'contact', id: 'c1' } };
const TAP_RESPONSE: Notifications.NotificationResponse = {
  actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER,
  notification: {
    date: 0,
    request: {
      identifier: 'n1',
      trigger: null,
      content: {
        title: null,
        subtitle: null,
        body: null,
        sound: null,
        categoryIdentifier: null,
        data: { target: TARGET },
      },
    },
  },
};

const library = jest.mocked(Notifications);
const notifications = createNativeNotifications();
let scheduledRequests: Notifications.NotificationRequestInput[];

function buildReminder(title: string, hourOffset = 1): Reminder {
  return { at: addHours(new Date(), hourOffset).toISOString(), title, body: '', target: TARGET };
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  scheduledRequests = [];
  library.scheduleNotificationAsync.mockImplementation(async (request) =>
    String(scheduledRequests.push(request)),
  );
  library.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
    scheduledRequests = [];
  });
});

test('schedules a reminder with a date trigger and its target', async () => {
  const reminder = buildReminder('Dana Reyes');

  await notifications.replaceReminders([reminder], 'Reminders');

  expect(scheduledRequests).toMatchObject([
    {
      content: { title: 'Dana Reyes', data: { target: TARGET } },
      trigger: { type: 'date', date: new Date(reminder.at) },
    },
  ]);
});

test('skips a reminder whose time has passed', async () => {
  await notifications.replaceReminders([buildReminder('Past', -1)], 'Reminders');

  expect(scheduledRequests).toEqual([]);
});

test('keeps only the last of two concurrent replacements', async () => {
  await Promise.all([
    notifications.replaceReminders([buildReminder('Old'), buildReminder('Old')], 'Reminders'),
    notifications.replaceReminders([buildReminder('New')], 'Reminders'),
  ]);

  expect(scheduledRequests).toMatchObject([{ content: { title: 'New' } }]);
});

test('schedules on the channel that it creates on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await notifications.replaceReminders([buildReminder('Dana Reyes')], 'Erinnerungen');

  const [channelId, channel] = library.setNotificationChannelAsync.mock.lastCall!;
  expect(channel.name).toBe('Erinnerungen');
  expect(scheduledRequests).toMatchObject([{ trigger: { channelId } }]);
});

test('reports the tap that launched the app only once', () => {
  const listener = jest.fn();
  library.getLastNotificationResponse.mockReturnValue(TAP_RESPONSE);
  library.clearLastNotificationResponse.mockImplementation(() => {
    library.getLastNotificationResponse.mockReturnValue(null);
  });

  notifications.subscribeToTaps(listener);
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});
