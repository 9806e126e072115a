import { useDailyPurge } from '@/hooks/useDeletedRecords';
import { useGeocodeQueue } from '@/hooks/useGeocodeQueue';
import { useReminderScheduler, useReminderTaps } from '@/hooks/useReminders';

/** The work that runs while a workspace is open, on whichever screen. */
export function BackgroundTasks(): null {
  useGeocodeQueue();
  useDailyPurge();
  useReminderScheduler();
  useReminderTaps();
  return null;
}
