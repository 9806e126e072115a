import { useDailyPurge } from '@/hooks/useDeletedRecords';
import { useGeocodeQueue } from '@/hooks/useGeocodeQueue';

/** The work that runs while a workspace is open, on whichever screen. */
export function BackgroundTasks(): null {
  useGeocodeQueue();
  useDailyPurge();
  return null;
}
