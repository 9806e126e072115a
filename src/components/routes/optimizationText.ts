import type { I18n } from '@/context/I18nContext';
import { isReordered, type Optimization } from '@/domain/routes/optimization';

/** Smaller savings would be displayed as zero. */
const MIN_SAVED_SECONDS = 30;
const MIN_SAVED_METERS = 100;

export function describeOptimization(
  optimization: Optimization,
  { t, formatDistance, formatDuration }: Pick<I18n, 't' | 'formatDistance' | 'formatDuration'>,
): string {
  if (!isReordered(optimization)) {
    return t('routes.optimization.unchanged');
  }
  const { distanceMeters, durationSeconds } = optimization.saving;
  if (durationSeconds < MIN_SAVED_SECONDS) {
    return optimization.after.stops.some((stop) => stop.appointmentTime !== null)
      ? t('routes.optimization.fitsAppointments')
      : t('routes.optimization.reordered');
  }
  const duration = formatDuration(durationSeconds);
  return distanceMeters < MIN_SAVED_METERS
    ? t('routes.optimization.savesTime', { duration })
    : t('routes.optimization.savesTimeAndDistance', {
        duration,
        distance: formatDistance(distanceMeters),
      });
}
