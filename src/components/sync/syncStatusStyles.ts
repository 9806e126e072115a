import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/IconBadge';
import type { ColorName } from '@/constants/colors';
import type { SyncStatus } from '@/domain/sync/syncStatus';

export interface SyncStatusStyle {
  icon: IconName;
  tone: Tone;
  /** The color on the dark sidebar and tab bar. */
  navigationColor: ColorName;
}

export const SYNC_STATUS_STYLES: Record<SyncStatus, SyncStatusStyle> = {
  local: { icon: 'phone-portrait-outline', tone: 'neutral', navigationColor: 'navigationInactive' },
  synced: { icon: 'cloud-done-outline', tone: 'success', navigationColor: 'navigationAccent' },
  syncing: { icon: 'sync-outline', tone: 'primary', navigationColor: 'navigationAccent' },
  offline: { icon: 'cloud-offline-outline', tone: 'neutral', navigationColor: 'onNavigation' },
  attention: { icon: 'warning-outline', tone: 'warning', navigationColor: 'navigationWarning' },
};
