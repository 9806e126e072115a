import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addLocalDays, toLocalDate } from '@/domain/dates';
import { createFakeNotifications, type FakeNotifications } from '@dev/fakes/fakeNotifications';
import { renderApp } from '@dev/testing/renderApp';
import { addActivity } from '@dev/testing/testStore';

let notifications: FakeNotifications;

function expectScheduledCount(expectedCount: number) {
  return waitFor(() => expect(notifications.getScheduledReminders()).toHaveLength(expectedCount));
}

function getScheduledTarget() {
  return notifications.getScheduledReminders()[0]!.target;
}

beforeEach(async () => {
  const followUpDue = addLocalDays(toLocalDate(new Date()), 1);
  notifications = createFakeNotifications();
  await AsyncStorage.setItem('preferences', JSON.stringify({ remindersEnabled: true }));
  await renderApp({
    adapters: { notifications },
    seedRecords: (store) => addActivity(store, { followUpDue, note: 'Send the quote' }),
  });
  await expectScheduledCount(1);
});

test('cancels the reminder of a follow-up that is completed', async () => {
  fireEvent.press(screen.getByRole('tab', { name: 'Today' }));

  fireEvent.press(await screen.findByLabelText('Complete: Send the quote'));

  await expectScheduledCount(0);
});

test('cancels the reminders when they are turned off', async () => {
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));

  fireEvent(await screen.findByLabelText('Remind me on this device'), 'valueChange', false);

  await expectScheduledCount(0);
});

test('cancels the reminders when the workspace closes', async () => {
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  fireEvent.press(await screen.findByText('Workspace settings'));
  fireEvent.press(await screen.findByText('Delete workspace'));
  fireEvent.changeText(await screen.findByLabelText('Workspace name'), 'Test workspace');

  fireEvent.press(await screen.findByText('Delete'));

  await expectScheduledCount(0);
});

test('keeps the reminders when the app unmounts', async () => {
  await screen.unmountAsync();

  expect(notifications.getScheduledReminders()).toHaveLength(1);
});

test('opens the contact of a tapped reminder', async () => {
  act(() => notifications.tapReminder(getScheduledTarget()));

  expect(await screen.findByRole('heading', { name: 'Dana Reyes' })).toBeOnTheScreen();
});

test('opens Today for a tapped summary', async () => {
  const { workspaceId } = getScheduledTarget();

  await act(async () => notifications.tapReminder({ workspaceId }));

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});
