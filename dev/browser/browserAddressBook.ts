import type { DeviceContact } from '@/domain/deviceContacts/deviceContact';
import type { AddressBookAccess } from '@/services/device/addressBook';
import { buildDemoAddressBook } from '../demo/demoAddressBook';
import { createFakeAddressBook } from '../fakes/fakeAddressBook';
import { getSimulatedPermission } from './simulatedPermissions';

const CONTACTS_KEY = 'addressBook.contacts';
const PROMPTED_KEY = 'addressBook.hasPrompted';
const ACCESS_BY_PERMISSION: Record<string, AddressBookAccess> = {
  granted: 'full',
  limited: 'limited',
};

/** Keeps its state in `localStorage`, where a developer or a test can read and change it. */
export const browserAddressBook = createFakeAddressBook({
  get contacts(): DeviceContact[] {
    localStorage[CONTACTS_KEY] ??= JSON.stringify(buildDemoAddressBook());
    return JSON.parse(localStorage[CONTACTS_KEY]);
  },
  set contacts(contacts) {
    localStorage.setItem(CONTACTS_KEY, JSON.stringify(contacts));
  },
  get hasPrompted(): boolean {
    return localStorage.getItem(PROMPTED_KEY) === 'true';
  },
  set hasPrompted(hasPrompted) {
    localStorage.setItem(PROMPTED_KEY, String(hasPrompted));
  },
  get promptAnswer(): AddressBookAccess {
    return ACCESS_BY_PERMISSION[getSimulatedPermission('contacts')] ?? 'denied';
  },
  get isReadOnly(): boolean {
    return localStorage.getItem('addressBook.isReadOnly') === 'true';
  },
});
