import type { RouteLeg } from '@/domain/routes/route';
import { joinNonEmpty } from '@/domain/text';
import type { Formatters } from '@/i18n/formatters';

/** "12 min · 4.1 km", or an empty string while `travel` is unknown. */
export function describeTravel(
  travel: RouteLeg | null | undefined,
  { formatDistance, formatDuration }: Formatters,
): string {
  return travel
    ? joinNonEmpty([formatDuration(travel.durationSeconds), formatDistance(travel.distanceMeters)])
    : '';
}
