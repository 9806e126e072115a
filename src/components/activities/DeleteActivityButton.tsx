import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useI18n } from '@/context/I18nContext';
import { useDeleteActivity, useRestoreActivity } from '@/hooks/useActivities';
import { useUndoToast } from '@/hooks/useUndoToast';

interface Props {
  activityId: string;
  onDeleted: () => void;
}

export function DeleteActivityButton({ activityId, onDeleted }: Props): ReactNode {
  const { t } = useI18n();
  const showUndoToast = useUndoToast();
  const deleteActivity = useDeleteActivity();
  const restoreActivity = useRestoreActivity();

  function handleDeleted(): void {
    onDeleted();
    showUndoToast(t('activities.deleted'), () => restoreActivity.mutate(activityId));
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
