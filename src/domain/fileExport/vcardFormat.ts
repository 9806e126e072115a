import ICAL from 'ical.js';
import { formatContactName } from '../contacts/names';
import type { ContactRow } from './csvColumns';

type PropertyValue = string | string[] | number[];

/** Formats a contact as vCard 3.0, the version that both iOS and Android read. */
export function formatVcard({ contact, tagNames }: ContactRow): string {
  const { firstName, lastName, company, address, lat, lng } = contact;
  const properties: unknown[] = [];
  const addProperty = (name: string, type: string, ...values: PropertyValue[]): void => {
    properties.push([name, {}, type, ...values]);
  };

  addProperty('version', 'text', '3.0');
  addProperty('n', 'text', [lastName, firstName, '', '', '']);
  addProperty('fn', 'text', formatContactName(contact));
  if (company) {
    addProperty('org', 'text', [company]);
  }
  contact.phones.forEach((phone) => addProperty('tel', 'phone-number', phone));
  contact.emails.forEach((email) => addProperty('email', 'text', email));
  if (address) {
    const { line1, line2, city, region, postalCode, countryCode } = address;
    addProperty('adr', 'text', [
      '',
      line2 ?? '',
      line1,
      city,
      region ?? '',
      postalCode,
      countryCode,
    ]);
  }
  if (lat !== null && lng !== null) {
    addProperty('geo', 'float', [lat, lng]);
  }
  if (tagNames.length > 0) {
    addProperty('categories', 'text', ...tagNames);
  }
  return ICAL.stringify(['vcard', properties, []]);
}
