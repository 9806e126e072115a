import type { Contact, ContactFields } from '@/domain/contacts/contact';
import type { DeviceAddress, DeviceContact } from '@/domain/deviceContacts/deviceContact';
import { LINKED_FIELDS, type LinkedField } from '@/domain/deviceContacts/deviceLink';
import { listImportCandidates } from '@/domain/deviceContacts/importCandidates';
import { listActiveRecords } from '@/services/database/recordReads';
import { updateContact } from '@/services/database/repositories/contacts';
import { isWriteBackPending } from '@/services/database/repositories/deviceLinks';
import {
  type DeviceImportSummary,
  importDeviceContacts,
} from '@/services/deviceContacts/importDeviceContacts';
import type { WriteBackContext } from '@/services/deviceContacts/writeBack';
import {
  buildDeviceContact,
  buildEntries,
  createFakeAddressBook,
  type FakeAddressBookState,
} from '../fakes/fakeAddressBook';
import { createTestStore } from './testStore';

export const MOBILE_PHONE = '+49 171 5550101';
export const WORK_PHONE = '030 2594000';

export const WORK_ADDRESS: DeviceAddress = {
  street: 'Lindenstraße 14',
  city: 'Berlin',
  region: '',
  postcode: '10969',
  country: 'Deutschland',
};

export const DEVICE_DANA = buildDeviceContact({
  id: '17',
  firstName: 'Dana',
  lastName: 'Reyes',
  company: 'Acme',
  phones: buildEntries({ mobile: MOBILE_PHONE, work: WORK_PHONE }),
  emails: buildEntries({ work: 'dana@acme.example' }),
  addresses: buildEntries({ home: { ...WORK_ADDRESS, street: 'Mühlweg 3' }, work: WORK_ADDRESS }),
});

/** A workspace and an address book. The contact functions refer to the workspace's only contact. */
export interface TestDevice extends WriteBackContext {
  state: FakeAddressBookState;
  importAll: (appMasterFields?: LinkedField[]) => Promise<DeviceImportSummary>;
  getContact: () => Promise<Contact>;
  editContact: (changes: Partial<ContactFields>) => Promise<void>;
  isPending: () => Promise<boolean>;
}

export async function createTestDevice(
  contacts: DeviceContact[] = [DEVICE_DANA],
): Promise<TestDevice> {
  const store = await createTestStore();
  const state: FakeAddressBookState = {
    contacts,
    promptAnswer: 'full',
    hasPrompted: true,
    isReadOnly: false,
  };

  async function getContact(): Promise<Contact> {
    const records = await listActiveRecords(store, 'contact');
    if (!records[0] || records.length > 1) {
      throw new Error(`the workspace must have 1 contact, got ${records.length}`);
    }
    return records[0];
  }

  return {
    store,
    state,
    addressBook: createFakeAddressBook(state),
    language: 'en',
    importAll: (appMasterFields = [...LINKED_FIELDS]) =>
      importDeviceContacts(store, {
        candidates: listImportCandidates(state.contacts),
        appMasterFields,
      }),
    getContact,
    editContact: async (changes) => updateContact(store, { id: (await getContact()).id, changes }),
    isPending: async () => isWriteBackPending(store, (await getContact()).id),
  };
}
