import { findWriteBackLink } from '../database/repositories/deviceLinks';
import { applyWriteBack, planWriteBack, type WriteBackContext } from './writeBack';
import type { LinkedField } from '@/domain/deviceContacts/deviceLink';

/** Writes the `editedFields` of a linked contact, unless that takes a decision by the user. */
export async function writeBackEditedFields(
  context: WriteBackContext,
  contactId: string,
  editedFields: LinkedField[],
): Promise<'skipped' | 'written' | 'needsReview'> {
  const link = await findWriteBackLink(context.store, contactId);
  if (!link || editedFields.length === 0) {
    return 'skipped';
  }
  const plan = await planWriteBack(context, contactId, editedFields);
  const isWritten =
    plan?.deviceContact?.id === link.deviceContactId &&
    !plan.changes.some((change) => change.isConflict) &&
    (await applyWriteBack(context, plan));
  return isWritten ? 'written' : 'needsReview';
}
