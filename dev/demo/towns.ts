import type { Coordinates } from '@/domain/geo/coordinates';

export interface DemoTown extends Coordinates {
  name: string;
  postalCode: string;
  /** The town's relative share of the contacts. */
  weight: number;
}

export const DEMO_USER_LOCATION: Coordinates = { lat: 37.772, lng: -122.425 };

export const DEMO_TOWNS: DemoTown[] = [
  { name: 'San Francisco', postalCode: '94110', lat: 37.762, lng: -122.435, weight: 8 },
  { name: 'Oakland', postalCode: '94610', lat: 37.812, lng: -122.225, weight: 5 },
  { name: 'San Jose', postalCode: '95112', lat: 37.338, lng: -121.886, weight: 6 },
  { name: 'Berkeley', postalCode: '94704', lat: 37.875, lng: -122.262, weight: 2 },
  { name: 'San Rafael', postalCode: '94901', lat: 37.978, lng: -122.545, weight: 1 },
  { name: 'Walnut Creek', postalCode: '94596', lat: 37.906, lng: -122.062, weight: 2 },
  { name: 'Concord', postalCode: '94520', lat: 37.975, lng: -122.03, weight: 1 },
  { name: 'San Ramon', postalCode: '94583', lat: 37.775, lng: -121.965, weight: 1 },
  { name: 'Pleasanton', postalCode: '94566', lat: 37.67, lng: -121.878, weight: 1 },
  { name: 'Hayward', postalCode: '94541', lat: 37.668, lng: -122.08, weight: 2 },
  { name: 'Fremont', postalCode: '94538', lat: 37.548, lng: -121.985, weight: 4 },
  { name: 'San Bruno', postalCode: '94066', lat: 37.632, lng: -122.44, weight: 1 },
  { name: 'San Mateo', postalCode: '94402', lat: 37.542, lng: -122.325, weight: 2 },
  { name: 'Redwood City', postalCode: '94061', lat: 37.468, lng: -122.24, weight: 1 },
  { name: 'Palo Alto', postalCode: '94306', lat: 37.418, lng: -122.14, weight: 2 },
  { name: 'Sunnyvale', postalCode: '94086', lat: 37.366, lng: -122.032, weight: 2 },
];
