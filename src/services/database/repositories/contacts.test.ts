import { buildGeocodedPosition, isManualPinOutdated } from '@/domain/contacts/position';
import { addContact, buildAddress, createTestStore } from '@dev/testing/testStore';
import { findRecord } from '../recordReads';
import { setManualPosition } from './contactPositions';
import { updateContact } from './contacts';

const address = buildAddress();
const geocoded = buildGeocodedPosition(address, { lat: 52.5, lng: 13.4, precision: 'address' });

let store;

beforeEach(async () => {
  store = await createTestStore();
});

async function changeAddress(id, newAddress) {
  await updateContact(store, { id, changes: { address: newAddress } });
  return findRecord(store, 'contact', id);
}

test('a new contact with an address is pending', async () => {
  expect(await addContact(store, { address })).toMatchObject({ geocodeStatus: 'pending' });
});

test('a new contact without an address has no geocode status', async () => {
  expect(await addContact(store)).toMatchObject({ geocodeStatus: null });
});

test('a new address discards the coordinates', async () => {
  const { id } = await addContact(store, { address, ...geocoded });

  const contact = await changeAddress(id, buildAddress({ city: 'Bonn' }));

  expect(contact).toMatchObject({ geocodeStatus: 'pending', lat: null, lng: null });
});

test('a change of line2 keeps the coordinates', async () => {
  const { id } = await addContact(store, { address, ...geocoded });

  const contact = await changeAddress(id, buildAddress({ line2: 'Suite 4' }));

  expect(contact).toMatchObject({ geocodeStatus: 'ok', lat: 52.5 });
});

test('a new address keeps a manual pin and marks it outdated', async () => {
  const { id } = await addContact(store, { address });
  await setManualPosition(store, { id, coordinates: { lat: 1, lng: 2 } });

  const contact = await changeAddress(id, buildAddress({ city: 'Bonn' }));

  expect(contact).toMatchObject({ geocodeStatus: 'manual', lat: 1, lng: 2 });
  expect(isManualPinOutdated(contact)).toBe(true);
});
