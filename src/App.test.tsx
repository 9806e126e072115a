import { fireEvent, render, screen } from '@testing-library/react-native';
import { createNativeAdapters } from '@/services/device/native/nativeAdapters';
import { openMemoryConnection } from '@dev/fakes/nodeSqlite';
import { renderApp } from '@dev/testing/renderApp';
import { App } from './App';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  getLastNotificationResponse: () => null,
}));

afterEach(() => jest.restoreAllMocks());

test('Use offline only opens an empty Google map with the native adapters', async () => {
  render(<App adapters={createNativeAdapters()} apiUrl="" />);

  fireEvent.press(await screen.findByRole('button', { name: 'Use offline only' }));

  expect(await screen.findByText('Add your first contact')).toBeOnTheScreen();
  expect(screen.getByTestId('native-map')).toHaveProp('provider', 'google');
});

test('a failed startup can be retried', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const openSqlConnection = jest
    .fn()
    .mockRejectedValueOnce(new Error('SQLITE_BUSY'))
    .mockResolvedValue(openMemoryConnection());
  render(<App adapters={{ ...createNativeAdapters(), openSqlConnection }} apiUrl="" />);

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('button', { name: 'Use offline only' })).toBeOnTheScreen();
});

test('a failed save shows an error and keeps the input', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const store = await renderApp();
  fireEvent.press(await screen.findByText('Add contact'));
  fireEvent.changeText(await screen.findByLabelText('Company'), 'Acme');
  await store.database.execute('PRAGMA query_only = ON');

  fireEvent.press(await screen.findByRole('button', { name: 'Save' }));

  expect(await screen.findByText(/Your change was not saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Company')).toHaveDisplayValue('Acme');
});
