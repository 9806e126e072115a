import { useConfirmation } from '@/context/ConfirmContext';
import { useI18n } from '@/context/I18nContext';
import { useWorkspaceStore } from '@/context/WorkspaceContext';
import { countDependentRecords } from '@/services/database/repositories/contacts';
import { useDeleteContacts, useRestoreContacts } from './useContacts';
import { useUndoToast } from './useUndoToast';

interface DeletionRequest {
  ids: string[];
  title: string;
  onDeleted: () => void;
}

/** Returns a function that asks for confirmation, deletes contacts and offers Undo. */
export function useContactDeletion(): (request: DeletionRequest) => Promise<void> {
  const { t } = useI18n();
  const showUndoToast = useUndoToast();
  const store = useWorkspaceStore();
  const requestConfirmation = useConfirmation();
  const deleteContacts = useDeleteContacts();
  const restoreContacts = useRestoreContacts();

  async function buildMessage(ids: string[]): Promise<string> {
    const { dealCount, activityCount } = await countDependentRecords(store, ids);
    if (dealCount + activityCount === 0) {
      return t('contacts.deletion.message');
    }
    return t('contacts.deletion.messageWithRecords', {
      deals: t('contacts.deletion.dealCount', { count: dealCount }),
      activities: t('contacts.deletion.activityCount', { count: activityCount }),
    });
  }

  return async ({ ids, title, onDeleted }) => {
    const message = await buildMessage(ids);
    if (
      !(await requestConfirmation({
        title,
        message,
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }))
    ) {
      return;
    }
    deleteContacts.mutate(ids, {
      onSuccess: () => {
        onDeleted();
        showUndoToast(t('contacts.deletion.done', { count: ids.length }), () =>
          restoreContacts.mutate(ids),
        );
      },
    });
  };
}
