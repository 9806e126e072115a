import { usePhotoCleanup, usePhotoQueues } from '@/hooks/usePhotoQueues';

/** Runs above the open workspace, because it must outlive a workspace that is closed or wiped. */
export function PhotoTasks(): null {
  usePhotoCleanup();
  usePhotoQueues();
  return null;
}
