import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { useDeleteActivity, useRestoreActivity } from '@/hooks/useActivities';

interface Props {
  activityId: string;
  onDeleted: () => void;
}

export function DeleteActivityButton({ activityId, onDeleted }: Props): ReactNode {
  const { t } = useI18n();
  const deleteActivity = useDeleteActivity();
  const restoreActivity = useRestoreActivity();

  function handleDeleted(): void {
    onDeleted();
    showToast(t('activities.deleted'), {
      label: t('common.undo'),
      onPress: () => restoreActivity.mutate(activityId),
    });
  }

  return (
    <IconButton
      icon="trash-outline"
      label={t('activities.delete')}
      color="error"
      disabled={deleteActivity.isPending}
      onPress={() => deleteActivity.mutate(activityId, { onSuccess: handleDeleted })}
    />
  );
}
