import { sortBy } from 'es-toolkit';
import type { Coordinates } from '../geo/coordinates';

/** The least distance between two markers, as a fraction of the route's extent. */
const MIN_SPACING_FRACTION = 0.08;

/**
 * Selects up to `maxCount` of `points`, nearest to a waypoint first. It omits those whose marker
 * would overlap another on a map that shows all `waypoints`.
 */
export function selectSpacedPoints<Point extends Coordinates>(
  points: Point[],
  waypoints: Coordinates[],
  maxCount: number,
): Point[] {
  const extent = Math.max(...waypoints.flatMap((waypoint) => listDistances(waypoint, waypoints)));
  const selectedPoints: Point[] = [];
  const entries = points.map((point) => ({
    point,
    distance: Math.min(...listDistances(point, waypoints)),
  }));
  for (const { point } of sortBy(entries, ['distance'])) {
    const spacing = Math.min(...listDistances(point, [...waypoints, ...selectedPoints]));
    if (selectedPoints.length < maxCount && spacing > extent * MIN_SPACING_FRACTION) {
      selectedPoints.push(point);
    }
  }
  return selectedPoints;
}

/** A planar approximation in degrees of latitude, which is enough for comparing. */
function listDistances(from: Coordinates, points: Coordinates[]): number[] {
  const lngScale = Math.cos((from.lat * Math.PI) / 180);
  return points.map(({ lat, lng }) => Math.hypot(lat - from.lat, (lng - from.lng) * lngScale));
}
