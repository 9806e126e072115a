import { difference } from 'es-toolkit';
import { isPointInPolygon } from 'geolib';
import type { Coordinates } from '../geo/coordinates';
import { containsPoint, fitRegion } from '../geo/region';
import type { RecordReference } from './pins';

const MIN_VERTEX_COUNT = 3;
const MAX_VERTEX_COUNT = 48;

/** Reduces a touch path, which has a point per frame, to evenly spaced vertices. */
export function samplePath<Point>(path: Point[]): Point[] {
  const step = Math.ceil(path.length / MAX_VERTEX_COUNT);
  return path.filter((_, index) => index % step === 0);
}

/** `outline` is closed by a straight line from its last vertex to its first. */
export function filterPointsInOutline<Point extends Coordinates>(
  points: Point[],
  outline: Coordinates[],
): Point[] {
  if (outline.length < MIN_VERTEX_COUNT) {
    return [];
  }
  const bounds = fitRegion(outline);
  return points.filter((point) => containsPoint(bounds, point) && isPointInPolygon(point, outline));
}

/** Removes the contacts of `records` if any of them is selected, and otherwise adds them. */
export function toggleSelection(
  selectedIds: ReadonlySet<string>,
  records: RecordReference[],
): Set<string> {
  const contactIds = records.map((record) => record.contactId);
  return contactIds.some((id) => selectedIds.has(id))
    ? new Set(difference([...selectedIds], contactIds))
    : new Set([...selectedIds, ...contactIds]);
}
