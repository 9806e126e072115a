import { range } from 'es-toolkit';
import { computeDestinationPoint } from 'geolib';
import { EMPTY_FILTER } from '@/domain/filters/recordFilter';
import { addContact, createTestStore } from '@dev/testing/testStore';
import { listNearbyContacts } from './nearbyContacts';

const BERLIN = { lat: 52.5, lng: 13.4 };

let store;

beforeEach(async () => {
  store = await createTestStore();
});

function addContactAt(firstName, { center = BERLIN, meters, bearing = 0, ...fields }) {
  const { latitude, longitude } = computeDestinationPoint(center, meters, bearing);
  return addContact(store, { firstName, lat: latitude, lng: longitude, ...fields });
}

async function listNames(query = {}) {
  const defaults = { center: BERLIN, radiusMeters: 5000, filter: EMPTY_FILTER };
  const contacts = await listNearbyContacts(store, { ...defaults, ...query });
  return contacts.map((contact) => contact.firstName);
}

test('orders by distance on the ground, not in degrees', async () => {
  await addContactAt('North', { meters: 1100 });
  await addContactAt('East', { meters: 1000, bearing: 90 });

  expect(await listNames()).toEqual(['East', 'North']);
});

test.each([
  ['Berlin', BERLIN],
  ['Tromsø', { lat: 69.65, lng: 18.96 }],
  ['the antimeridian', { lat: -16.8, lng: 179.99 }],
])('an 80 km radius around %s is accurate in every direction', async (_name, center) => {
  const bearings = range(0, 360, 45);
  for (const bearing of bearings) {
    await addContactAt('Inside', { center, meters: 79_750, bearing });
    await addContactAt('Outside', { center, meters: 80_250, bearing });
  }

  expect(await listNames({ center, radiusMeters: 80_000 })).toEqual(bearings.map(() => 'Inside'));
});

test('omits the contact at the center', async () => {
  const { id } = await addContactAt('Origin', { meters: 0 });
  await addContactAt('Neighbor', { meters: 0 });

  expect(await listNames({ excludedId: id })).toEqual(['Neighbor']);
});

test('applies the filter', async () => {
  await addContactAt('Tagged', { meters: 100, tagIds: ['retail'] });
  await addContactAt('Untagged', { meters: 100 });

  expect(await listNames({ filter: { ...EMPTY_FILTER, tagIds: ['retail'] } })).toEqual(['Tagged']);
});
