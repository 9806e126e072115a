import { v7 as createUuid } from 'uuid';
import {
  applyEntryEdits,
  type DeviceContact,
  type DeviceContactEdit,
  type DeviceEntry,
  type EntryEdit,
} from '@/domain/deviceContacts/deviceContact';
import type { AddressBook, AddressBookAccess } from '@/services/device/addressBook';

export interface FakeAddressBookState {
  contacts: DeviceContact[];
  /** The access that the permission prompt yields. */
  promptAnswer: AddressBookAccess;
  hasPrompted: boolean;
  isReadOnly: boolean;
}

export function buildDeviceContact(fields: Partial<DeviceContact> = {}): DeviceContact {
  const emptyName = { firstName: '', lastName: '', company: '' };
  return { id: createUuid(), ...emptyName, phones: [], emails: [], addresses: [], ...fields };
}

/** Builds a list from values by label. The label also serves as the entry's id. */
export function buildEntries<Value>(valuesByLabel: Record<string, Value>): DeviceEntry<Value>[] {
  return Object.entries(valuesByLabel).map(([label, value]) => ({ id: label, label, value }));
}

/** Reads and writes `state` on every call, so a test can inspect and change it at any time. */
export function createFakeAddressBook(state: FakeAddressBookState): AddressBook {
  const getAccess = (): AddressBookAccess =>
    state.hasPrompted ? state.promptAnswer : 'undetermined';

  function readContacts(): DeviceContact[] {
    const access = getAccess();
    if (access !== 'full' && access !== 'limited') {
      throw new Error(`access must be full or limited, got ${access}`);
    }
    return state.contacts;
  }

  function writeContacts(contacts: DeviceContact[]): void {
    if (state.isReadOnly) {
      throw new Error('the address book is read-only');
    }
    state.contacts = contacts;
  }

  return {
    getAccess: async () => getAccess(),
    async requestAccess() {
      state.hasPrompted = true;
      return getAccess();
    },
    presentAccessPicker: async () => console.info('open contact-access-picker:'),
    listContacts: async () => readContacts(),
    findContact: async (id) => readContacts().find((contact) => contact.id === id) ?? null,
    async updateContact(id, edit) {
      writeContacts(
        readContacts().map((contact) => (contact.id === id ? applyEdit(contact, edit) : contact)),
      );
    },
    async createContact(edit) {
      const contact = applyEdit(buildDeviceContact(), edit);
      writeContacts([...readContacts(), contact]);
      return contact.id;
    },
  };
}

function applyEdit(contact: DeviceContact, edit: DeviceContactEdit): DeviceContact {
  return {
    ...contact,
    ...edit,
    phones: editEntries(contact.phones, edit.phones),
    emails: editEntries(contact.emails, edit.emails),
    addresses: editEntries(contact.addresses, edit.addresses),
  };
}

function editEntries<Value>(
  entries: DeviceEntry<Value>[],
  edits: EntryEdit<Value>[] = [],
): DeviceEntry<Value>[] {
  return applyEntryEdits(entries, edits).map((entry) => ({
    id: createUuid(),
    label: 'work',
    ...entry,
  }));
}
