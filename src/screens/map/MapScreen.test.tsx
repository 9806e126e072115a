import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import Supercluster from 'supercluster';
import { listRecords } from '@/services/database/recordReads';
import { renderApp } from '@dev/testing/renderApp';
import { addContact } from '@dev/testing/testStore';

const POSITION = { lat: 52.5, lng: 13.4, geocodeStatus: 'ok' };
const FIRST_CAMERA_MOVE_MS = 500;
/** A long press lifts the native marker above the finger. */
const LIFTED_LATITUDE = 52.503;

async function renderMapWithPin() {
  const store = await renderApp({ seedRecords: (seedStore) => addContact(seedStore, POSITION) });
  await screen.findByRole('button', { name: 'Dana Reyes' });
  await act(() => jest.advanceTimersByTimeAsync(FIRST_CAMERA_MOVE_MS));
  return { store, pin: screen.getByRole('button', { name: 'Dana Reyes' }) };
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

async function readTextsWhileScrolling(pattern) {
  const texts = new Set();
  for (const y of [0, 700, 1400]) {
    const [row] = await screen.findAllByText(pattern);
    fireEvent.scroll(row, { nativeEvent: { contentOffset: { x: 0, y } } });
    await act(() => jest.advanceTimersByTimeAsync(200));
    screen.getAllByText(pattern).forEach((text) => texts.add(text.props.children));
  }
  return texts;
}

test('selecting a pin does not rebuild the cluster index', async () => {
  const { pin } = await renderMapWithPin();
  const loadIndex = jest.spyOn(Supercluster.prototype, 'load');

  fireEvent.press(pin);

  await screen.findByRole('button', { name: 'Selected: Dana Reyes' });
  expect(loadIndex).not.toHaveBeenCalled();
});

test('a tap on 30 contacts at one position lists all 30', async () => {
  const names = range(10, 40).map((suiteNumber) => `Suite ${suiteNumber}`);
  await renderApp({
    seedRecords: (store) =>
      Promise.all(
        names.map((firstName) => addContact(store, { ...POSITION, firstName, lastName: '' })),
      ),
  });

  fireEvent.press(await screen.findByRole('button', { name: '30 contacts here' }));

  expect(await readTextsWhileScrolling(/^Suite/)).toEqual(new Set(names));
});

test('a long press adds one stop to the route draft', async () => {
  const { pin } = await renderMapWithPin();

  await dragMarker(pin, LIFTED_LATITUDE, LIFTED_LATITUDE);

  expect(await screen.findByText('Route draft · 1 stop')).toBeOnTheScreen();
});

test('a long press changes neither the coordinates nor the status', async () => {
  const { store, pin } = await renderMapWithPin();

  await dragMarker(pin, LIFTED_LATITUDE, LIFTED_LATITUDE);

  expect(screen.queryByText('Keep position')).toBeNull();
  expect(await listRecords(store, 'contact')).toMatchObject([POSITION]);
});

test('a dragged pin is stored as manual once the user keeps it', async () => {
  const { store, pin } = await renderMapWithPin();
  await dragMarker(pin, LIFTED_LATITUDE, 53.5);

  fireEvent.press(screen.getByRole('button', { name: 'Keep position' }));

  await screen.findByText('Pin saved');
  expect(await listRecords(store, 'contact')).toMatchObject([
    { lat: 53.5, geocodeStatus: 'manual' },
  ]);
});
