import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { listRecords } from '@/services/database/recordReads';
import { updateRecords } from '@/services/database/recordWrites';
import { renderApp } from '@dev/testing/renderApp';
import { addContact } from '@dev/testing/testStore';

const POSITION = { lat: 52.5, lng: 13.4, geocodeStatus: 'manual' } as const;

test('an open menu keeps its items in position when more become available', async () => {
  jest.spyOn(View.prototype, 'measure').mockImplementation((report) => report(0, 0, 44, 44, 0, 0));
  const store = await renderApp({ seedRecords: addContact });
  const [{ id }] = await listRecords(store, 'contact');
  fireEvent.press(screen.getByRole('tab', { name: 'Contacts' }));
  fireEvent.press(await screen.findByText('Dana Reyes'));
  fireEvent.press(await screen.findByRole('button', { name: 'More actions' }));
  const deleteIndex = (await screen.findAllByRole('menuitem')).length - 1;

  await act(() => updateRecords(store, 'contact', [id], POSITION));
  await screen.findByRole('menuitem', { name: 'Show on map' });

  expect(screen.getAllByRole('menuitem')[deleteIndex]).toHaveTextContent(/Delete/);
});
