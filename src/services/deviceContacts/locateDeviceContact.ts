import type { ContactDetails } from '@/domain/contacts/contact';
import type { DeviceContact } from '@/domain/deviceContacts/deviceContact';
import { toContactDetails } from '@/domain/deviceContacts/deviceDetails';
import { type DeviceLink, isLinkValid } from '@/domain/deviceContacts/deviceLink';
import { createMatchIndex } from '@/domain/duplicates/matchIndex';
import type { AddressBook } from '../device/addressBook';

/**
 * Finds `contact` in the address book. Without a valid link it searches by the contact's details,
 * because Android changes a contact's id when it joins or resyncs accounts.
 */
export async function locateDeviceContact(
  addressBook: AddressBook,
  contact: ContactDetails,
  link: DeviceLink | null,
): Promise<DeviceContact | null> {
  const linkedContact = link && (await addressBook.findContact(link.deviceContactId));
  if (linkedContact && isLinkValid(link, toContactDetails(linkedContact))) {
    return linkedContact;
  }
  const index = createMatchIndex<DeviceContact>();
  for (const deviceContact of await addressBook.listContacts()) {
    index.addContact(toContactDetails(deviceContact), deviceContact);
  }
  const match = (link && index.findMatch(link.snapshot)) ?? index.findMatch(contact);
  return match?.value ?? null;
}
