import type { ContactDetails } from '@/domain/contacts/contact';
import { listPendingFields } from '@/domain/deviceContacts/deviceLink';
import { findWriteBackLink } from '../database/repositories/deviceLinks';
import { applyWriteBack, planWriteBack, type WriteBackContext } from './writeBack';

/** One save of the contact form. */
export interface ContactEdit {
  contactId: string;
  original: ContactDetails;
  edited: ContactDetails;
}

/** Writes the edited fields of a linked contact, unless that takes a decision by the user. */
export async function writeBackEditedFields(
  context: WriteBackContext,
  { contactId, original, edited }: ContactEdit,
): Promise<'skipped' | 'written' | 'needsReview'> {
  const link = await findWriteBackLink(context.store, contactId);
  const editedFields = listPendingFields(edited, original);
  if (!link || editedFields.length === 0) {
    return 'skipped';
  }
  // Writing such a field would also write its earlier change, which may be a teammate's.
  if (listPendingFields(original, link.snapshot).some((field) => editedFields.includes(field))) {
    return 'needsReview';
  }
  const plan = await planWriteBack(context, contactId, editedFields);
  const isWritten =
    plan?.deviceContact?.id === link.deviceContactId &&
    !plan.changes.some((change) => change.isConflict) &&
    (await applyWriteBack(context, plan));
  return isWritten ? 'written' : 'needsReview';
}
