import { noop } from 'es-toolkit';
import { useI18n } from '@/context/I18nContext';
import type { ActivityFields } from '@/domain/activities/activity';
import type { FollowUp } from '@/domain/activities/followUps';
import type { LocalDate } from '@/domain/dates';
import { useUpdateActivity } from './useActivities';
import { useUndoToast } from './useUndoToast';

/** Each action confirms with a toast that offers Undo. */
export interface FollowUpActions {
  completeFollowUp: () => Promise<void>;
  snoozeFollowUp: (dueDate: LocalDate) => Promise<void>;
}

export function useFollowUpActions({ id, followUpDue }: FollowUp): FollowUpActions {
  const { t, formatLongDate } = useI18n();
  const showUndoToast = useUndoToast();
  const updateActivity = useUpdateActivity();

  function updateFollowUp(changes: Partial<ActivityFields>, message: string): Promise<void> {
    const restoreFollowUp = (): void =>
      updateActivity.mutate({ id, changes: { followUpDue, followUpDone: false } });
    // The write can unmount the caller, and `mutate` skips its callbacks after an unmount.
    // A failure already shows a toast.
    return updateActivity
      .mutateAsync({ id, changes })
      .then(() => showUndoToast(message, restoreFollowUp), noop);
  }

  return {
    completeFollowUp: () => updateFollowUp({ followUpDone: true }, t('activities.followUp.done')),
    snoozeFollowUp: (dueDate) =>
      updateFollowUp(
        { followUpDue: dueDate },
        t('activities.followUp.snoozed', { date: formatLongDate(dueDate) }),
      ),
  };
}
