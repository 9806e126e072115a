import { type Coordinates, getCoordinates } from '../geo/coordinates';
import { joinNonEmpty } from '../text';
import { formatAddress, isGeocodable } from './address';
import type { Contact } from './contact';

export function buildPhoneUrl(phone: string): string {
  const dialString = phone
    .normalize('NFKC')
    // "+49 (0)30 …": the trunk prefix is not dialed after a country code.
    .replace(/^(\+\d+\s*)\(0\)/, '$1')
    // A comma makes the dialer pause before an extension.
    .replace(/(ext\.?|x)\s*(?=\d+$)/i, ',')
    .replace(/[^\d+,]/g, '');
  return `tel:${dialString}`;
}

export function buildEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

/** Prefers the address to an approximate pin, because the maps app may know the house number. */
export function getDirectionsDestination(
  contact: Pick<Contact, 'address' | 'lat' | 'lng' | 'geocodePrecision'>,
): Coordinates | string | null {
  const { address, geocodePrecision } = contact;
  const coordinates = getCoordinates(contact);
  const isExact = coordinates && (geocodePrecision === null || geocodePrecision === 'address');
  if (isExact || !address || !isGeocodable(address)) {
    return coordinates;
  }
  return joinNonEmpty([formatAddress({ ...address, line2: null }), address.countryCode], ', ');
}
