import { compact, isEqual, uniq } from 'es-toolkit';
import type { Address } from '../contacts/address';
import type { ContactDetails } from '../contacts/contact';
import { EMAIL_PATTERN } from '../contacts/email';
import { formatContactName } from '../contacts/names';
import { joinNonEmpty } from '../text';
import type { DeviceAddress, DeviceContact, DeviceContactEdit } from './deviceContact';
import { splitStreet, toAddress } from './deviceDetails';
import {
  formatFullAddress,
  isListField,
  isSameEntryText,
  listEntryTexts,
  type ListField,
} from './fieldTexts';
import type { ContactVersions, WriteBackChange } from './writeBackChanges';

/** `countryNames` maps ISO 3166-1 codes to the names that are written to the address book. */
export function buildDeviceEdit(
  changes: WriteBackChange[],
  { contact, deviceContact }: ContactVersions,
  countryNames: Record<string, string>,
): DeviceContactEdit {
  const edit: DeviceContactEdit = {};
  for (const { field, deviceValue, appValue } of changes) {
    if (!isListField(field)) {
      edit[field] = appValue;
      continue;
    }
    for (const entryId of listEntryIds(deviceContact, field, deviceValue)) {
      if (field === 'address') {
        const storedAddress = deviceContact?.addresses.find(({ id }) => id === entryId)?.value;
        const value =
          contact.address && toDeviceAddress(contact.address, countryNames, storedAddress);
        (edit.addresses ??= []).push({ entryId, value });
      } else {
        (edit[field] ??= []).push({ entryId, value: appValue || null });
      }
    }
  }
  return edit;
}

/** Returns the contact with the device's value for each of `conflicts`. */
export function adoptDeviceValues(
  conflicts: WriteBackChange[],
  { contact, deviceContact }: ContactVersions,
): ContactDetails {
  const details = { ...contact };
  for (const { field, deviceValue, appValue } of conflicts) {
    if (field === 'address') {
      const addresses = deviceContact?.addresses.map((entry) => toAddress(entry.value));
      details.address =
        addresses?.find((address) => formatFullAddress(address) === deviceValue) ?? null;
    } else if (isListField(field)) {
      const isValid = field === 'phones' || EMAIL_PATTERN.test(deviceValue);
      const replacement = isValid ? deviceValue : '';
      details[field] = uniq(
        compact(details[field].map((text) => (text === appValue ? replacement : text))),
      );
    } else if (field === 'company') {
      details.company = deviceValue || null;
    } else {
      details[field] = deviceValue;
    }
  }
  return formatContactName(details) ? details : contact;
}

/** Returns the ids of the entries that hold `text`, or a single null for a new entry. */
function listEntryIds(
  contact: DeviceContact | null,
  field: ListField,
  text: string,
): (string | null)[] {
  if (!contact || !text) {
    return [null];
  }
  return listEntryTexts(contact, field)
    .filter((entry) => isSameEntryText(field, entry.value, text))
    .map((entry) => entry.id);
}

/** Keeps the device's spelling of a street or a country that was not edited. */
function toDeviceAddress(
  { line1, line2, city, postalCode, region, countryCode }: Address,
  countryNames: Record<string, string>,
  stored?: DeviceAddress,
): DeviceAddress {
  const keepsStreet = stored && isEqual(splitStreet(stored.street), { line1, line2 });
  const keepsCountry = stored?.country && toAddress(stored)?.countryCode === countryCode;
  return {
    street: keepsStreet ? stored.street : joinNonEmpty([line1, line2], '\n'),
    city,
    region: region ?? '',
    postcode: postalCode,
    country: keepsCountry ? stored.country : (countryNames[countryCode] ?? ''),
  };
}
