import type { ReactNode } from 'react';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import {
  calculateProgress,
  countPendingChanges,
  deriveSyncCondition,
  type SyncSummary,
} from '@/domain/sync/syncStatus';
import { useSyncActivity } from '@/hooks/useSync';
import { SyncActionButton } from './SyncActionButton';
import { SyncStatusCard } from './SyncStatusCard';

export function SyncOverview({ summary }: { summary: SyncSummary }): ReactNode {
  const { t, formatDateTime, formatNumber } = useI18n();
  const activity = useSyncActivity();
  const condition = deriveSyncCondition(summary, activity);
  const progress = calculateProgress(summary, activity);
  const { lastSyncAt } = summary;
  return (
    <Column gap={16}>
      <SyncStatusCard condition={condition}>
        {progress !== null && <ProgressBar label={t('sync.status.syncing')} progress={progress} />}
        {(progress === null || activity.failure) && <SyncActionButton />}
      </SyncStatusCard>
      <ListGroup>
        <ListRow
          title={t('sync.lastSynced')}
          icon="time-outline"
          value={lastSyncAt ? formatDateTime(new Date(lastSyncAt)) : t('sync.never')}
        />
        <ListRow
          title={t('sync.waitingChanges')}
          icon="cloud-upload-outline"
          value={formatNumber(countPendingChanges(summary))}
        />
      </ListGroup>
    </Column>
  );
}
