import type { DeviceAddress, DeviceContact } from '@/domain/deviceContacts/deviceContact';
import { normalizeText } from '@/domain/text';
import { buildDeviceContact, buildEntries } from '../fakes/fakeAddressBook';

const CUSTOMERS = [
  ['Dana', 'Reyes', 'Acme Logistics', '1 Market Street', 'San Francisco', '94105'],
  ['Amara', 'Okoro', 'Bayline Foods', '1 Ferry Building', 'San Francisco', '94111'],
  ['Inés', 'Muñoz', 'Alameda Dental', '1 Frank H. Ogawa Plaza', 'Oakland', '94612'],
  ['Ben', 'Whitaker', 'Summit Roofing', '600 Montgomery Street', 'San Francisco', '94111'],
  ['Chloé', 'Durand', 'Atelier Nord', '415 Mission Street', 'San Francisco', '94105'],
  ['Priya', 'Raman', 'Valley Optics', '200 East Santa Clara Street', 'San Jose', '95113'],
  ['Kenji', 'Sato', 'Sato Import', '1600 Amphitheatre Parkway', 'Mountain View', '94043'],
  ['Grace', 'Lindqvist', 'Orchard Labs', '1 Infinite Loop', 'Cupertino', '95014'],
  ['Marcus', 'Bell', 'Acme Logistics', '1 Market Street', 'San Francisco', '94105'],
] as const;

/** Customers, and what else a real address book holds: family, a business and a bare number. */
export function buildDemoAddressBook(): DeviceContact[] {
  const contacts: Partial<DeviceContact>[] = [
    ...CUSTOMERS.map(([firstName, lastName, company, street, city, postcode], index) => ({
      firstName,
      lastName,
      company,
      phones: buildEntries({ mobile: `(415) 555-011${index}`, work: `(628) 555-015${index}` }),
      emails: buildEntries({
        work: normalizeText(`${firstName}@${company}.example`).replaceAll(' ', ''),
      }),
      addresses: buildEntries({ work: buildCaliforniaAddress(street, city, postcode) }),
    })),
    {
      company: 'Harbor Tools',
      phones: buildEntries({ main: '(510) 555-0170' }),
      emails: buildEntries({ work: 'info@harbortools.example' }),
      addresses: buildEntries({
        work: buildCaliforniaAddress('100 Example Street\nSuite 210', 'San Francisco', '94103'),
      }),
    },
    { firstName: '小明', lastName: '王', phones: buildEntries({ mobile: '+1 408 555 0181' }) },
    { firstName: 'Mom', phones: buildEntries({ home: '(707) 555-0192' }) },
    { phones: buildEntries({ mobile: '(925) 555-0163' }) },
  ];
  return contacts.map((fields, index) => buildDeviceContact({ id: String(index + 1), ...fields }));
}

function buildCaliforniaAddress(street: string, city: string, postcode: string): DeviceAddress {
  return { street, city, region: 'CA', postcode, country: 'United States' };
}
