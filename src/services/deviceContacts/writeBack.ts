import { isEqual, partition, pick } from 'es-toolkit';
import type { Contact, ContactDetails } from '@/domain/contacts/contact';
import { getCountryNames } from '@/domain/countryNames';
import {
  type DeviceLink,
  LINKED_FIELDS,
  type LinkedField,
} from '@/domain/deviceContacts/deviceLink';
import {
  type ContactVersions,
  listWriteBackChanges,
  type WriteBackChange,
} from '@/domain/deviceContacts/writeBackChanges';
import { adoptDeviceValues, buildDeviceEdit } from '@/domain/deviceContacts/writeBackEdits';
import type { Language } from '@/domain/languages';
import { pickChangedFields } from '@/domain/records';
import { findRecord } from '../database/recordReads';
import { updateContact } from '../database/repositories/contacts';
import {
  deleteDeviceLink,
  findWriteBackLink,
  saveDeviceLinks,
} from '../database/repositories/deviceLinks';
import { runTransaction, type WorkspaceStore } from '../database/workspaceStore';
import type { AddressBook } from '../device/addressBook';
import { locateDeviceContact } from './locateDeviceContact';

export interface WriteBackContext {
  store: WorkspaceStore;
  addressBook: AddressBook;
  /** The language in which a country's name is written. */
  language: Language;
}

export interface WriteBackPlan extends ContactVersions {
  contact: Contact;
  link: DeviceLink | null;
  fields: readonly LinkedField[];
  changes: WriteBackChange[];
  /** False when limited access may hide the contact, so creating it could duplicate it. */
  isWritable: boolean;
}

const EMPTY_DETAILS: ContactDetails = {
  firstName: '',
  lastName: '',
  company: null,
  address: null,
  phones: [],
  emails: [],
};

/** Determines what writing `fields` would change. Returns null for a deleted contact. */
export async function planWriteBack(
  { store, addressBook }: WriteBackContext,
  contactId: string,
  fields: readonly LinkedField[] = LINKED_FIELDS,
): Promise<WriteBackPlan | null> {
  const contact = await findRecord(store, 'contact', contactId);
  if (!contact) {
    return null;
  }
  const link = await findWriteBackLink(store, contactId);
  const deviceContact = await locateDeviceContact(addressBook, contact, link);
  const snapshot = link && deviceContact ? link.snapshot : EMPTY_DETAILS;
  const versions = { contact, snapshot, deviceContact };
  const changes = listWriteBackChanges(versions).filter(({ field }) => fields.includes(field));
  const isWritable = deviceContact !== null || (await addressBook.getAccess()) === 'full';
  return { ...versions, link, fields, changes, isWritable };
}

/**
 * Writes the changes of `approvedPlan`, except `declinedChanges`, for which the contact takes the
 * device's value. Returns false and writes nothing if either side has changed since the plan.
 */
export async function applyWriteBack(
  context: WriteBackContext,
  approvedPlan: WriteBackPlan,
  declinedChanges: WriteBackChange[] = [],
): Promise<boolean> {
  const plan = await planWriteBack(context, approvedPlan.contact.id, approvedPlan.fields);
  if (
    !plan?.isWritable ||
    plan.deviceContact?.id !== approvedPlan.deviceContact?.id ||
    !isEqual(plan.changes, approvedPlan.changes)
  ) {
    return false;
  }
  const [declined, accepted] = partition(plan.changes, (change) =>
    declinedChanges.some((declinedChange) => isEqual(change, declinedChange)),
  );
  const deviceContactId = await writeChanges(context, plan, accepted);
  await saveResult(context.store, plan, deviceContactId, adoptDeviceValues(declined, plan));
  return true;
}

async function writeChanges(
  { addressBook, language }: WriteBackContext,
  plan: WriteBackPlan,
  changes: WriteBackChange[],
): Promise<string> {
  const edit = buildDeviceEdit(changes, plan, getCountryNames(language));
  if (!plan.deviceContact) {
    return addressBook.createContact(edit);
  }
  if (changes.length > 0) {
    await addressBook.updateContact(plan.deviceContact.id, edit);
  }
  return plan.deviceContact.id;
}

function saveResult(
  store: WorkspaceStore,
  { contact, link, snapshot, fields }: WriteBackPlan,
  deviceContactId: string,
  details: ContactDetails,
): Promise<void> {
  return runTransaction(store, async (transaction) => {
    const changes = pickChangedFields<ContactDetails>(contact, details);
    await updateContact(transaction, { id: contact.id, changes });
    if (link) {
      await deleteDeviceLink(transaction, link.deviceContactId);
    }
    await saveDeviceLinks(transaction, [
      {
        deviceContactId,
        contactId: contact.id,
        appMasterFields: link?.appMasterFields ?? [...LINKED_FIELDS],
        snapshot: { ...snapshot, ...pick(details, fields) },
        linkedAt: link?.linkedAt ?? store.getDeviceTime(),
      },
    ]);
  });
}
