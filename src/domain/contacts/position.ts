import type { Coordinates } from '../geo/coordinates';
import { type Address, isGeocodable, isSameLocation } from './address';

export type GeocodeStatus = 'pending' | 'ok' | 'failed' | 'manual';
export type GeocodePrecision = 'address' | 'street' | 'locality';

export interface GeocodeMatch extends Coordinates {
  precision: GeocodePrecision;
}

export interface ContactPosition {
  lat: number | null;
  lng: number | null;
  /** Null when the contact has no address to geocode. */
  geocodeStatus: GeocodeStatus | null;
  geocodePrecision: GeocodePrecision | null;
  /** The address for which the coordinates, or the failure, were determined. */
  positionAddress: Address | null;
}

type LocatedContact = ContactPosition & { address: Address | null };

const NO_POSITION: ContactPosition = {
  lat: null,
  lng: null,
  geocodeStatus: null,
  geocodePrecision: null,
  positionAddress: null,
};

export const POSITION_FIELDS = Object.keys(NO_POSITION) as (keyof ContactPosition)[];

export function buildInitialPosition(address: Address | null): ContactPosition {
  return { ...NO_POSITION, geocodeStatus: isGeocodable(address) ? 'pending' : null };
}

export function buildGeocodedPosition(
  address: Address,
  match: GeocodeMatch | null,
): ContactPosition {
  return {
    lat: match?.lat ?? null,
    lng: match?.lng ?? null,
    geocodeStatus: match ? 'ok' : 'failed',
    geocodePrecision: match?.precision ?? null,
    positionAddress: address,
  };
}

export function buildManualPosition(
  address: Address | null,
  { lat, lng }: Coordinates,
): ContactPosition {
  return { lat, lng, geocodeStatus: 'manual', geocodePrecision: null, positionAddress: address };
}

/** Returns the position fields that change when `contact` moves to `address`. */
export function getPositionChanges(
  contact: LocatedContact,
  address: Address | null,
): Partial<ContactPosition> {
  const keepsPosition =
    contact.geocodeStatus === 'manual' || isSameLocation(contact.address, address);
  return keepsPosition ? {} : buildInitialPosition(address);
}

/** True when the address was edited after the pin was set manually. */
export function isManualPinOutdated(contact: LocatedContact): boolean {
  return (
    contact.geocodeStatus === 'manual' &&
    isGeocodable(contact.address) &&
    !isSameLocation(contact.address, contact.positionAddress)
  );
}
