import { range } from 'es-toolkit';
import { computeDestinationPoint, earthRadius, toRad } from 'geolib';
import type { Coordinates } from './coordinates';
import type { Region } from './region';

export interface Circle {
  center: Coordinates;
  radiusMeters: number;
}

export const METERS_PER_DEGREE = toRad(earthRadius);

const OUTLINE_STEP_DEGREES = 5;

export function getCircleBounds({ center, radiusMeters }: Circle): Region {
  const latDelta = (2 * radiusMeters) / METERS_PER_DEGREE;
  return { ...center, latDelta, lngDelta: latDelta / Math.cos(toRad(center.lat)) };
}

export function buildCircleOutline({ center, radiusMeters }: Circle): Coordinates[] {
  return range(0, 360, OUTLINE_STEP_DEGREES).map((bearing) => {
    const { latitude, longitude } = computeDestinationPoint(center, radiusMeters, bearing);
    return { lat: latitude, lng: longitude };
  });
}
