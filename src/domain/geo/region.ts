import { getBounds } from 'geolib';
import type { Coordinates } from './coordinates';

/** A rectangle of the map: its center, and its height and width in degrees. */
export interface Region extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export const WORLD_REGION: Region = { lat: 30, lng: -30, latDelta: 100, lngDelta: 160 };

const MIN_REGION_DELTA = 0.002;
const FIT_MARGIN_FACTOR = 1.3;

/** Returns a region that shows all `points` with a margin. `points` must not be empty. */
export function fitRegion(points: Coordinates[], minDelta = MIN_REGION_DELTA): Region {
  const { minLat, maxLat, minLng, maxLng } = getBounds(points);
  return {
    lat: (minLat + maxLat) / 2,
    lng: (minLng + maxLng) / 2,
    latDelta: Math.min(160, Math.max(minDelta, (maxLat - minLat) * FIT_MARGIN_FACTOR)),
    lngDelta: Math.min(359, Math.max(minDelta, (maxLng - minLng) * FIT_MARGIN_FACTOR)),
  };
}

export function scaleRegion(region: Region, factor: number): Region {
  return { ...region, latDelta: region.latDelta * factor, lngDelta: region.lngDelta * factor };
}

export function containsPoint(region: Region, point: Coordinates): boolean {
  return (
    Math.abs(point.lat - region.lat) <= region.latDelta / 2 &&
    getLngDistance(point.lng, region.lng) <= region.lngDelta / 2
  );
}

export function containsRegion(outer: Region, inner: Region): boolean {
  const allowedCenters = {
    ...outer,
    latDelta: outer.latDelta - inner.latDelta,
    lngDelta: outer.lngDelta - inner.lngDelta,
  };
  return containsPoint(allowedCenters, inner);
}

/** The shorter arc between two longitudes, which may cross the antimeridian. */
function getLngDistance(first: number, second: number): number {
  const difference = Math.abs(first - second) % 360;
  return Math.min(difference, 360 - difference);
}
