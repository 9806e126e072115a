import type { ReactNode } from 'react';
import { DeletedRecordRow } from '@/components/settings/DeletedRecordRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { ReadableColumn, Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { useDeletedRecords, useRestoreRecord } from '@/hooks/useDeletedRecords';

export function RecentlyDeletedScreen(): ReactNode {
  const { t } = useI18n();
  const deletedRecords = useDeletedRecords();
  const restoreRecord = useRestoreRecord();
  return (
    <Screen
      kind="detail"
      title={t('settings.deleted.title')}
      subtitle={t('settings.deleted.subtitle')}
    >
      <ReadableColumn>
        <PagedList
          query={deletedRecords}
          emptyState={
            <EmptyState
              icon="trash-outline"
              title={t('settings.deleted.emptyTitle')}
              message={t('settings.deleted.emptyMessage')}
            />
          }
          renderItem={(record) => (
            <DeletedRecordRow
              record={record}
              onRestore={() =>
                restoreRecord.mutate(record, {
                  onSuccess: () => showToast(t('settings.deleted.restored')),
                })
              }
            />
          )}
        />
      </ReadableColumn>
    </Screen>
  );
}
