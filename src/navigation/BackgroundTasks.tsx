import { useDailyPurge } from '@/hooks/useDeletedRecords';
import { useGeocodeQueue } from '@/hooks/useGeocodeQueue';
import { useLocalizedSorting } from '@/hooks/useLocalizedSorting';
import { useReminderScheduler, useReminderTaps } from '@/hooks/useReminders';
import { useSyncNotices } from '@/hooks/useSyncNotices';

/** The work that runs while a workspace is open, on whichever screen. */
export function BackgroundTasks(): null {
  useSyncNotices();
  useGeocodeQueue();
  useDailyPurge();
  useReminderScheduler();
  useReminderTaps();
  useLocalizedSorting();
  return null;
}
