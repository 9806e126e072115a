import { compact } from 'es-toolkit';
import { type Address, formatAddress } from '../contacts/address';
import type { ContactDetails } from '../contacts/contact';
import { isSamePhone } from '../duplicates/phones';
import { joinNonEmpty } from '../text';
import type { DeviceContact, DeviceEntry } from './deviceContact';
import { toAddress, toFieldText } from './deviceDetails';
import type { LinkedField } from './deviceLink';

/** The fields that the address book stores as a list of labeled entries. */
export type ListField = 'phones' | 'emails' | 'address';

export function isListField(field: LinkedField): field is ListField {
  return field === 'phones' || field === 'emails' || field === 'address';
}

/** Returns the values of `field` as the texts that write-back compares and shows. */
export function listTexts(details: ContactDetails, field: ListField): string[] {
  return field === 'address' ? compact([formatFullAddress(details.address)]) : details[field];
}

/** Like `listTexts`, for every entry of `field` on the device. */
export function listEntryTexts(contact: DeviceContact, field: ListField): DeviceEntry<string>[] {
  return field === 'address'
    ? contact.addresses.map((entry) => ({
        ...entry,
        value: formatFullAddress(toAddress(entry.value)),
      }))
    : contact[field].map((entry) => ({ ...entry, value: toFieldText(entry.value) }));
}

export function isSameEntryText(field: ListField, first: string, second: string): boolean {
  return field === 'phones' ? isSamePhone(first, second) : first === second;
}

export function formatFullAddress(address: Address | null): string {
  return address ? joinNonEmpty([formatAddress(address), address.countryCode], ', ') : '';
}
