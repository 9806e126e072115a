import type { IconName } from '@/components/ui/Icon';
import type { PhotoStatus } from '@/domain/photos/photo';

export const PHOTO_STATUS_ICONS: Record<Exclude<PhotoStatus, 'ready'>, IconName> = {
  waiting: 'cloud-upload-outline',
  failed: 'warning-outline',
  notUploaded: 'time-outline',
  notDownloaded: 'cloud-download-outline',
  missing: 'image-outline',
};
