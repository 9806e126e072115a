import { calculateDistanceMeters, type Coordinates } from '../geo/coordinates';

/** The least distance between two markers, as a fraction of the route's extent. */
const MIN_SPACING_FRACTION = 0.08;

/**
 * Takes up to `maxCount` of `points` in order, omitting those whose marker would overlap another
 * on a map that shows all `waypoints`.
 */
export function selectSpacedPoints<Point extends Coordinates>(
  points: Point[],
  waypoints: Coordinates[],
  maxCount: number,
): Point[] {
  const extentMeters = Math.max(
    ...waypoints.flatMap((from) => waypoints.map((to) => calculateDistanceMeters(from, to))),
  );
  const selectedPoints: Point[] = [];
  for (const point of points) {
    const isClearOf = (other: Coordinates): boolean =>
      calculateDistanceMeters(point, other) > extentMeters * MIN_SPACING_FRACTION;
    if (selectedPoints.length < maxCount && [...waypoints, ...selectedPoints].every(isClearOf)) {
      selectedPoints.push(point);
    }
  }
  return selectedPoints;
}
