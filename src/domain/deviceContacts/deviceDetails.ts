import { compact, memoize, uniq, uniqWith } from 'es-toolkit';
import type { Address } from '../contacts/address';
import { type ContactDetails, MAX_EMAIL_COUNT, MAX_PHONE_COUNT } from '../contacts/contact';
import { EMAIL_PATTERN } from '../contacts/email';
import { isSamePhone } from '../duplicates/phones';
import { cleanText } from '../fileImport/cellText';
import { findCountryCode } from '../fileImport/values/countries';
import { splitAddress } from '../fileImport/values/splitAddress';
import { MAX_TEXT_LENGTH } from '../records';
import { truncateText } from '../text';
import type { DeviceAddress, DeviceContact, DeviceEntry } from './deviceContact';

const findCachedCountryCode = memoize(findCountryCode);

/** Converts `contact` to values that the server accepts. The work address is preferred. */
export function toContactDetails(contact: DeviceContact): ContactDetails {
  const { addresses } = contact;
  const addressEntry = addresses.find((entry) => entry.label === 'work') ?? addresses[0];
  return {
    firstName: toFieldText(contact.firstName),
    lastName: toFieldText(contact.lastName),
    company: toFieldText(contact.company) || null,
    address: addressEntry ? toAddress(addressEntry.value) : null,
    // Android lists a number once for each account that knows it.
    phones: uniqWith(toFieldTexts(contact.phones), isSamePhone).slice(0, MAX_PHONE_COUNT),
    emails: toFieldTexts(contact.emails)
      .filter((email) => EMAIL_PATTERN.test(email))
      .slice(0, MAX_EMAIL_COUNT),
  };
}

export function toAddress(address: DeviceAddress): Address | null {
  const parts =
    address.city || address.postcode ? { street: address.street } : splitAddress(address.street);
  const lines = {
    ...splitStreet(parts.street ?? ''),
    city: toFieldText(parts.city ?? address.city),
    postalCode: toFieldText(parts.postalCode ?? address.postcode),
    region: toFieldText(parts.region || address.region) || null,
  };
  const countryCode = findCachedCountryCode(parts.country || address.country) ?? '';
  return Object.values(lines).some(Boolean) ? { ...lines, countryCode } : null;
}

export function splitStreet(street: string): Pick<Address, 'line1' | 'line2'> {
  const [line1 = '', ...otherLines] = compact(street.split('\n').map(toFieldText));
  return { line1, line2: toFieldText(otherLines.join(', ')) || null };
}

export function toFieldText(text: string): string {
  const line = cleanText(text).replaceAll('\n', ' ');
  return truncateText(line, MAX_TEXT_LENGTH).trim();
}

function toFieldTexts(entries: DeviceEntry<string>[]): string[] {
  return uniq(compact(entries.map((entry) => toFieldText(entry.value))));
}
