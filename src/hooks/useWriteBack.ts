import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { useAdapters } from '@/context/ServicesContext';
import { useWorkspaceStore } from '@/context/WorkspaceContext';
import type { WriteBackChange } from '@/domain/deviceContacts/writeBackChanges';
import {
  isWriteBackPending,
  saveDeviceLinks,
  unlinkContact,
} from '@/services/database/repositories/deviceLinks';
import {
  type ContactEdit,
  writeBackEditedFields,
} from '@/services/deviceContacts/automaticWriteBack';
import {
  applyWriteBack,
  planWriteBack,
  type WriteBackContext,
  type WriteBackPlan,
} from '@/services/deviceContacts/writeBack';
import { addressBookQueryKeys } from './useAddressBook';
import { useSettings } from './useSettings';
import { type StoreMutation, useStoreMutation } from './useStoreMutation';
import { useStoreQuery } from './useStoreQuery';
import { useUndoToast } from './useUndoToast';

function useWriteBackContext(): WriteBackContext {
  const { language } = useI18n();
  const { addressBook } = useAdapters();
  return { store: useWorkspaceStore(), addressBook, language };
}

export function useIsWriteBackPending(contactId: string): boolean {
  const query = useStoreQuery({
    queryKey: ['deviceLinks', 'writeBackPending', contactId],
    topics: ['deviceLink', 'contact'],
    queryFn: (store) => isWriteBackPending(store, contactId),
  });
  return query.data ?? false;
}

export function useWriteBackPlan(contactId: string): UseQueryResult<WriteBackPlan | null> {
  const context = useWriteBackContext();
  return useQuery({
    queryKey: addressBookQueryKeys.writeBackPlan(context.store.workspaceId, contactId),
    queryFn: () => planWriteBack(context, contactId),
    gcTime: 0,
  });
}

/** Takes the declined changes. Resolves to false, and plans again, when `plan` is outdated. */
export function useApplyWriteBack(
  plan: WriteBackPlan,
): UseMutationResult<boolean, Error, WriteBackChange[]> {
  const { t } = useI18n();
  const context = useWriteBackContext();
  const queryClient = useQueryClient();
  return useMutation({
    // One at a time, so a double tap cannot create the device contact twice.
    scope: { id: 'writeBack' },
    mutationFn: (declinedChanges) => applyWriteBack(context, plan, declinedChanges),
    async onSuccess(isApplied, declinedChanges) {
      if (!isApplied) {
        showErrorToast(t('deviceContacts.writeBack.outdated'));
        await queryClient.invalidateQueries({ queryKey: addressBookQueryKeys.all });
      } else if (plan.changes.length > declinedChanges.length) {
        showToast(t('deviceContacts.writeBack.done'));
      }
    },
  });
}

/** Removes a contact's link to the address book and offers Undo. */
export function useUnlinkContact(): StoreMutation<string> {
  const { t } = useI18n();
  const showUndoToast = useUndoToast();
  const restoreLinks = useStoreMutation(saveDeviceLinks);
  return useStoreMutation(async (store, contactId: string) => {
    const links = await unlinkContact(store, contactId);
    showUndoToast(t('deviceContacts.writeBack.unlinked'), () => restoreLinks.mutate(links));
  });
}

/** Returns the function to call after the user has saved an edit. It never rejects. */
export function useAutomaticWriteBack(): (edit: ContactEdit) => Promise<void> {
  const { t } = useI18n();
  const [{ writeBackDefault }] = useSettings();
  const context = useWriteBackContext();
  const inspector = useInspector();

  return async (edit) => {
    if (!writeBackDefault) {
      return;
    }
    const result = await writeBackEditedFields(context, edit).catch(() => 'needsReview' as const);
    if (result === 'written') {
      showToast(t('deviceContacts.writeBack.done'));
    } else if (result === 'needsReview') {
      showErrorToast(t('deviceContacts.writeBack.notWritten'), {
        label: t('deviceContacts.writeBack.review'),
        onPress: () => inspector.pushPanel('WriteBack', { contactId: edit.contactId }),
      });
    }
  };
}
