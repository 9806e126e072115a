import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { pull } from 'es-toolkit';
import { Appearance, BackHandler, Platform } from 'react-native';
import { showToast } from '@/components/ui/toast';
import { PURGE_DELAY_MS } from '@/hooks/useDeletedRecords';
import * as purge from '@/services/database/repositories/purge';
import { renderApp } from '@dev/testing/renderApp';
import { addContact } from '@dev/testing/testStore';

afterEach(() => jest.restoreAllMocks());

test('the selected appearance is passed to the system', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await AsyncStorage.setItem('preferences', JSON.stringify({ settings: { appearance: 'dark' } }));

  await renderApp();

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('a dialog hides the screen from a screen reader until it closes', async () => {
  await renderApp();

  const addButton = await screen.findByRole('button', { name: 'Add contact' });
  fireEvent.press(addButton);
  fireEvent.changeText(await screen.findByLabelText('Company'), 'Acme');
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  const keepButton = await screen.findByRole('button', { name: 'Keep editing' });
  expect(screen.queryByLabelText('Company')).toBeNull();

  fireEvent.press(keepButton);

  expect(await screen.findByLabelText('Company')).toBeOnTheScreen();
});

test('the sidebar selects the sync item while the Sync screen is open', async () => {
  await renderApp();

  fireEvent.press(screen.getByRole('tab', { name: 'On this device' }));
  await screen.findByText('Only on this device');

  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent(/On this device/);
});

test('a failed purge reports no unsaved change', async () => {
  const purgeRecords = jest
    .spyOn(purge, 'purgeExpiredRecords')
    .mockRejectedValue(new Error('disk is full'));
  await renderApp();

  await act(() => jest.advanceTimersByTimeAsync(PURGE_DELAY_MS + 1000));

  expect(purgeRecords).toHaveBeenCalled();
  expect(screen.queryByText(/Your change was not saved/)).toBeNull();
});

test('a tap dismisses a toast', async () => {
  await renderApp();
  act(() => showToast('Contact saved'));

  fireEvent.press(screen.getByText('Contact saved'));

  expect(screen.queryByText('Contact saved')).toBeNull();
});

test('a sheet dismisses an earlier toast', async () => {
  await renderApp();
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  const languageRow = await screen.findByText('Language');
  act(() => showToast('Contact saved'));

  fireEvent.press(languageRow);

  expect(screen.queryByText('Contact saved', { includeHiddenElements: true })).toBeNull();
});

test("Android's back button ends the selection of contacts and stays on the screen", async () => {
  const listeners: Parameters<typeof BackHandler.addEventListener>[1][] = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.unshift(listener);
    return { remove: () => pull(listeners, [listener]) };
  });
  await renderApp({ seedRecords: addContact });
  fireEvent.press(screen.getByRole('tab', { name: 'Contacts' }));
  const selectButton = await screen.findByRole('button', { name: 'Select contacts' });
  jest.replaceProperty(Platform, 'OS', 'android');
  fireEvent.press(selectButton);

  act(
    () => void listeners.some((listener) => listener({ type: 'hardwareBackPress', timeStamp: 0 })),
  );

  expect(screen.getByRole('button', { name: 'Select contacts' })).toBeOnTheScreen();
});
