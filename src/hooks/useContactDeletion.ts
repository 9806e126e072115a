import { useDeleteContacts, useRestoreContacts } from './useContacts';
import { showToast } from '@/components/ui/toast';
import { useConfirmation } from '@/context/ConfirmContext';
import { useI18n } from '@/context/I18nContext';
import { useWorkspaceStore } from '@/context/WorkspaceContext';
import type { Contact } from '@/domain/contacts/contact';
import { formatContactName } from '@/domain/contacts/names';
import { countDependentRecords } from '@/services/database/repositories/contacts';

/** Returns a function that asks for confirmation, deletes a contact and offers Undo. */
export function useContactDeletion(): (contact: Contact, onDeleted: () => void) => Promise<void> {
  const { t } = useI18n();
  const store = useWorkspaceStore();
  const requestConfirmation = useConfirmation();
  const deleteContacts = useDeleteContacts();
  const restoreContacts = useRestoreContacts();

  async function buildMessage(contactId: string): Promise<string> {
    const { dealCount, activityCount } = await countDependentRecords(store, contactId);
    if (dealCount + activityCount === 0) {
      return t('contacts.deletion.message');
    }
    return t('contacts.deletion.messageWithRecords', {
      deals: t('contacts.deletion.dealCount', { count: dealCount }),
      activities: t('contacts.deletion.activityCount', { count: activityCount }),
    });
  }

  return async (contact, onDeleted) => {
    const isConfirmed = await requestConfirmation({
      title: t('contacts.deletion.title', { name: formatContactName(contact) }),
      message: await buildMessage(contact.id),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    deleteContacts.mutate([contact.id], {
      onSuccess: () => {
        onDeleted();
        showToast(t('contacts.deletion.done'), {
          label: t('common.undo'),
          onPress: () => restoreContacts.mutate([contact.id]),
        });
      },
    });
  };
}
