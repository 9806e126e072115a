import { toRad } from 'geolib';
import type { Coordinates } from '../geo/coordinates';
import { containsPoint, type Region } from '../geo/region';

/** A finger that is held still drifts by less than this many points. */
const TOUCH_SLOP = 12;

/** True when a drag ended where it started, which makes the gesture a long press. */
export function isStationaryDrag(
  { start, end }: { start: Coordinates; end: Coordinates },
  viewport: Region,
  viewportWidth: number,
): boolean {
  const lngDelta = (2 * TOUCH_SLOP * viewport.lngDelta) / viewportWidth;
  const latDelta = lngDelta * Math.cos(toRad(start.lat));
  return containsPoint({ ...start, latDelta, lngDelta }, end);
}
