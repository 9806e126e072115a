import { SYNC_STATUS_STYLES, type SyncStatusStyle } from '@/components/sync/syncStatusStyles';
import { useI18n } from '@/context/I18nContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import {
  calculateProgress,
  countPendingChanges,
  deriveSyncStatus,
  type SyncStatus,
} from '@/domain/sync/syncStatus';
import { joinNonEmpty } from '@/domain/text';
import { useSyncActivity, useSyncSummary } from './useSync';

export interface SyncIndicator extends SyncStatusStyle {
  status: SyncStatus;
  label: string;
}

/** The sync status in short, for the sidebar, the More menu and Settings. */
export function useSyncIndicator(labelSeparator?: string): SyncIndicator {
  const { t, formatPercent } = useI18n();
  const { isSolo } = useWorkspace();
  const summary = useSyncSummary().data;
  const activity = useSyncActivity();

  function buildIndicator(status: SyncStatus, detail?: string): SyncIndicator {
    const label = joinNonEmpty([t(`sync.status.${status}`), detail], labelSeparator);
    return { ...SYNC_STATUS_STYLES[status], status, label };
  }

  if (!summary) {
    return buildIndicator(isSolo ? 'local' : 'syncing');
  }
  const status = deriveSyncStatus(summary, activity);
  const progress = calculateProgress(summary, activity);
  const pendingCount = countPendingChanges(summary);
  if (status === 'offline' && pendingCount > 0) {
    return buildIndicator(status, t('sync.unsentCount', { count: pendingCount }));
  }
  if (status === 'syncing' && progress !== null) {
    return buildIndicator(status, formatPercent(progress * 100));
  }
  return buildIndicator(status);
}
