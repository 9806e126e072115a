import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useI18n } from '@/context/I18nContext';
import { useRestoreBackup } from '@/hooks/useBackup';

/** For the screens that are shown before any workspace is open. */
export function RestoreBackupButton(): ReactNode {
  const { t } = useI18n();
  const restoreBackup = useRestoreBackup();
  return (
    <Button
      label={t('backup.restoreTitle')}
      variant="text"
      isCompact
      isLoading={restoreBackup.isPending}
      onPress={restoreBackup.mutate}
    />
  );
}
