import { isEqual } from 'es-toolkit';
import {
  Contact,
  ContactField,
  type ContactsPermissionResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-contacts';
import type { DeviceContact } from '@/domain/deviceContacts/deviceContact';
import type { AddressBook, AddressBookAccess } from '../addressBook';
import { buildContactRecord, toDeviceContact } from './addressBookRecords';

/** Listed explicitly, because the default includes the note, which needs an iOS entitlement. */
const READ_FIELDS = [
  ContactField.GIVEN_NAME,
  ContactField.FAMILY_NAME,
  ContactField.COMPANY,
  ContactField.PHONES,
  ContactField.EMAILS,
  ContactField.ADDRESSES,
] as const;

export const nativeAddressBook: AddressBook = {
  getAccess: async () => toAccess(await getPermissionsAsync()),
  requestAccess: async () => toAccess(await requestPermissionsAsync()),
  listContacts: async () => (await Contact.getAllDetails(READ_FIELDS)).map(toDeviceContact),
  findContact,

  async presentAccessPicker() {
    await Contact.presentAccessPicker();
  },

  async updateContact(id, edit) {
    const storedContact = await readContact(id);
    // `patch` is one transaction. `update` would erase the other fields, and `updatePhone` and
    // `updateAddress` rewrite the label and, on iOS, drop an address's district.
    await new Contact(id).patch(buildContactRecord(edit, storedContact));
    // Android ignores a write to a read-only account without an error.
    if (isEqual(await findContact(id), storedContact)) {
      throw new Error(`device contact ${id} is unchanged after the update`);
    }
  },

  async createContact(edit) {
    return (await Contact.create(buildContactRecord(edit))).id;
  },
};

async function readContact(id: string): Promise<DeviceContact> {
  return toDeviceContact(await new Contact(id).getDetails(READ_FIELDS));
}

async function findContact(id: string): Promise<DeviceContact | null> {
  try {
    return await readContact(id);
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_CONTACT_NOT_FOUND') {
      return null;
    }
    throw error;
  }
}

function toAccess(permission: ContactsPermissionResponse): AddressBookAccess {
  if (permission.granted) {
    return permission.accessPrivileges === 'limited' ? 'limited' : 'full';
  }
  return permission.status === 'undetermined' ? 'undetermined' : 'denied';
}
