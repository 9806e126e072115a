import { buildAddress } from '@dev/testing/testStore';
import { buildEmailUrl, buildPhoneUrl, getDirectionsDestination } from './links';

const contact = { address: buildAddress(), lat: 1, lng: 2 };

test.each([
  ['(415) 555-0100', 'tel:4155550100'],
  ['+49 (0)30 23125 014', 'tel:+493023125014'],
  ['415 555 0100 ext. 12', 'tel:4155550100,12'],
])('dials %s as %s', (phone, expected) => {
  expect(buildPhoneUrl(phone)).toBe(expected);
});

test('an e-mail address cannot add URL parameters', () => {
  expect(buildEmailUrl('a@b.example?subject=x')).toBe('mailto:a@b.example%3Fsubject%3Dx');
});

test('directions lead to an exact pin', () => {
  expect(getDirectionsDestination({ ...contact, geocodePrecision: 'address' })).toEqual({
    lat: 1,
    lng: 2,
  });
});

test('directions lead to the address when the pin is approximate', () => {
  expect(getDirectionsDestination({ ...contact, geocodePrecision: 'street' })).toBe(
    'Lindenstraße 14, 10969 Berlin, DE',
  );
});
