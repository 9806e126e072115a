import type { DeviceContact, DeviceContactEdit } from '@/domain/deviceContacts/deviceContact';

/** With `limited` access, which only iOS has, the app sees the contacts that the user chose. */
export type AddressBookAccess = 'undetermined' | 'denied' | 'limited' | 'full';

export interface AddressBook {
  getAccess: () => Promise<AddressBookAccess>;
  /** Shows the system prompt, if the system still allows one. */
  requestAccess: () => Promise<AddressBookAccess>;
  /** Lets the user change which contacts limited access covers. */
  presentAccessPicker: () => Promise<void>;
  listContacts: () => Promise<DeviceContact[]>;
  findContact: (id: string) => Promise<DeviceContact | null>;
  /** Applies all of `edit`, or rejects. */
  updateContact: (id: string, edit: DeviceContactEdit) => Promise<void>;
  /** Resolves with the new contact's id. */
  createContact: (edit: DeviceContactEdit) => Promise<string>;
}
