import type { UseMutationResult } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { ListRow } from '@/components/ui/ListRow';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { useRestoreBackup, useShareBackup } from '@/hooks/useBackup';

export function CreateBackupRow(): ReactNode {
  const { t } = useI18n();
  const shareBackup = useShareBackup();
  return (
    <TaskRow
      icon="archive-outline"
      title={t('backup.createTitle')}
      subtitle={t('backup.createSubtitle')}
      isPending={shareBackup.isPending}
      onPress={shareBackup.mutate}
    />
  );
}

export function RestoreBackupRow(): ReactNode {
  const { t } = useI18n();
  const inspector = useInspector();
  const restoreBackup = useRestoreBackup();

  async function startRestore(): Promise<void> {
    // The restored workspace replaces the open one, and with it any unsaved form.
    if (await inspector.closeAllPanels()) {
      restoreBackup.mutate();
    }
  }

  return (
    <TaskRow
      icon="time-outline"
      title={t('backup.restoreTitle')}
      subtitle={t('backup.restoreSubtitle')}
      isPending={restoreBackup.isPending}
      onPress={startRestore}
    />
  );
}

type TaskRowProps = ComponentProps<typeof ListRow> & Pick<UseMutationResult, 'isPending'>;

function TaskRow({ isPending, onPress, ...row }: TaskRowProps): ReactNode {
  const { t } = useI18n();
  return (
    <ListRow
      {...row}
      trailing={isPending && <ActivityIndicator aria-label={t('common.loading')} size={18} />}
      hasChevron={!isPending}
      onPress={isPending ? undefined : onPress}
    />
  );
}
