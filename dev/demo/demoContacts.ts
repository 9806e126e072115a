import type { Faker } from '@faker-js/faker';
import { round } from 'es-toolkit';
import type { Address } from '@/domain/contacts/address';
import { buildGeocodedPosition } from '@/domain/contacts/position';
import type { NewContact } from '@/services/database/repositories/contacts';
import { getDemoVisitInterval } from './demoVisits';
import { DEMO_TOWNS } from './towns';

const TRADES = [
  'Logistics',
  'Foods',
  'Dental',
  'Hardware',
  'Optics',
  'Printing',
  'Roasters',
  'Builders',
  'Marine',
  'Labs',
  'Cycles',
  'Freight',
];
const STREETS = [
  'Main Street',
  'Oak Avenue',
  'Mission Street',
  'Park Boulevard',
  'Grand Avenue',
  'Laurel Street',
  'Lincoln Avenue',
  'Harbor Way',
];
const WEIGHTED_TOWNS = DEMO_TOWNS.map((town) => ({ value: town, weight: town.weight }));
const MAX_OFFSET_DEGREES = 0.03;
const FAILED_GEOCODE_INTERVAL = 80;

export function buildDemoContact(faker: Faker, index: number, tagIds: string[]): NewContact {
  const firstName = faker.person.firstName();
  const lastName = faker.person.lastName();
  const brand = faker.person.lastName();
  const town = faker.helpers.weightedArrayElement(WEIGHTED_TOWNS);
  const addOffset = (degrees: number): number =>
    round(degrees + faker.number.float({ min: -1, max: 1 }) * MAX_OFFSET_DEGREES, 6);
  const address: Address = {
    line1: `${faker.number.int({ min: 10, max: 2999 })} ${faker.helpers.arrayElement(STREETS)}`,
    line2: null,
    city: town.name,
    postalCode: town.postalCode,
    region: 'CA',
    countryCode: 'US',
  };
  const hasFailed = (index + 1) % FAILED_GEOCODE_INTERVAL === 0;
  const match = {
    lat: addOffset(town.lat),
    lng: addOffset(town.lng),
    precision: 'address' as const,
  };

  return {
    firstName,
    lastName,
    company: `${brand} ${faker.helpers.arrayElement(TRADES)}`,
    address,
    // 555-0100 to 555-0199 are reserved for fiction.
    phones: [
      `+1 ${faker.helpers.arrayElement([408, 415, 510, 650, 925])} 555 01${faker.string.numeric(2)}`,
    ],
    emails: [`${firstName}@${brand}.example`.toLowerCase().replaceAll("'", '')],
    tagIds: faker.helpers.arrayElements(tagIds, { min: 0, max: 2 }),
    visitIntervalWeeks: getDemoVisitInterval(index),
    ...buildGeocodedPosition(address, hasFailed ? null : match),
  };
}
