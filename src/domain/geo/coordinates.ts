import { getDistance } from 'geolib';

export interface Coordinates {
  lat: number;
  lng: number;
}

export type DistanceUnit = 'km' | 'mi';

export const METERS_PER_UNIT: Record<DistanceUnit, number> = { km: 1000, mi: 1609.344 };

export function getCoordinates(record: {
  lat: number | null;
  lng: number | null;
}): Coordinates | null {
  return record.lat === null || record.lng === null ? null : { lat: record.lat, lng: record.lng };
}

export function calculateDistanceMeters(from: Coordinates, to: Coordinates): number {
  return getDistance(from, to);
}
