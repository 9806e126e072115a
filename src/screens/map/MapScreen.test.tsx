import { act, fireEvent, screen } from '@testing-library/react-native';
import Supercluster from 'supercluster';
import { listRecords } from '@/services/database/recordReads';
import { renderApp } from '@dev/testing/renderApp';
import { addContact } from '@dev/testing/testStore';

const POSITION = { lat: 52.5, lng: 13.4, geocodeStatus: 'ok' };

async function renderMapWithPin() {
  const store = await renderApp({ seedRecords: (seedStore) => addContact(seedStore, POSITION) });
  return { store, pin: await screen.findByRole('button', { name: 'Dana Reyes' }) };
}

async function dragMarker(marker, startLatitude, endLatitude) {
  fireEvent(marker, 'dragStart', {
    nativeEvent: { coordinate: { latitude: startLatitude, longitude: 13.4 } },
  });
  fireEvent(marker, 'dragEnd', {
    nativeEvent: { coordinate: { latitude: endLatitude, longitude: 13.4 } },
  });
  await act(() => jest.advanceTimersByTimeAsync(100));
}

test('selecting a pin does not rebuild the cluster index', async () => {
  const { pin } = await renderMapWithPin();
  const loadIndex = jest.spyOn(Supercluster.prototype, 'load');

  fireEvent.press(pin);

  await screen.findByRole('button', { name: 'Selected: Dana Reyes' });
  expect(loadIndex).not.toHaveBeenCalled();
});

test('the lift of a long-pressed marker is not a move', async () => {
  const { pin } = await renderMapWithPin();

  await dragMarker(pin, 52.503, 52.503);

  expect(screen.queryByText('Keep position')).toBeNull();
});

test('a dragged pin is stored as manual once the user keeps it', async () => {
  const { store, pin } = await renderMapWithPin();
  await dragMarker(pin, 52.503, 53.5);

  fireEvent.press(screen.getByRole('button', { name: 'Keep position' }));

  await screen.findByText('Pin saved');
  expect(await listRecords(store, 'contact')).toMatchObject([
    { lat: 53.5, geocodeStatus: 'manual' },
  ]);
});
