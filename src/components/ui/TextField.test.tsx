import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { InMemoryApiServer } from '@dev/fakes/apiServer/inMemoryApiServer';
import { renderApp } from '@dev/testing/renderApp';
import { addContact } from '@dev/testing/testStore';
import { createTestUser } from '@dev/testing/testUsers';

test('a field drops the pasted characters that the server rejects', async () => {
  await renderApp();
  fireEvent.press(await screen.findByRole('button', { name: 'Add contact' }));
  const input = await screen.findByLabelText('Company');

  fireEvent.changeText(input, 'Ac\0me\ud83d\tTools');

  await waitFor(() => expect(input).toHaveProp('value', 'Acme Tools'));
});

test('a note keeps its line breaks and tabs', async () => {
  await renderApp({ seedRecords: addContact });
  fireEvent.press(screen.getByRole('tab', { name: 'Contacts' }));
  fireEvent.press(await screen.findByText('Dana Reyes'));
  fireEvent.press(await screen.findByRole('button', { name: 'Log activity' }));
  const input = await screen.findByPlaceholderText('Add details or the next step');

  fireEvent.changeText(input, 'Units\t40\0\r\nPrice\t12');

  await waitFor(() => expect(input).toHaveProp('value', 'Units\t40\nPrice\t12'));
});

test('a password stays as typed', async () => {
  const apiServer = new InMemoryApiServer();
  const { email, secureStorage } = await createTestUser(apiServer);
  await renderApp({ apiServer, adapters: { secureStorage } });
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  fireEvent.press(await screen.findByText(email));
  fireEvent.press(await screen.findByText('Change password'));
  const input = await screen.findByLabelText('Current password');

  fireEvent.changeText(input, 'correct\thorse');

  await waitFor(() => expect(input).toHaveProp('value', 'correct\thorse'));
});
