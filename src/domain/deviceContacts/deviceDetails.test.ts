import { range } from 'es-toolkit';
import { buildDeviceContact, buildEntries } from '@dev/fakes/fakeAddressBook';
import { WORK_ADDRESS } from '@dev/testing/testDevice';
import { buildAddress } from '@dev/testing/testStore';
import type { DeviceContact } from './deviceContact';
import { toContactDetails } from './deviceDetails';

function convertContact(fields: Partial<DeviceContact>) {
  return toContactDetails(buildDeviceContact(fields));
}

it('reads a second street line as line2', () => {
  const addresses = buildEntries({ home: { ...WORK_ADDRESS, street: 'Lindenstraße 14\r\n3. OG' } });

  expect(convertContact({ addresses }).address).toEqual(buildAddress({ line2: '3. OG' }));
});

it('splits an address that Android stores in the street field', () => {
  const street = 'Lindenstraße 14, 10969 Berlin, Germany';
  const addresses = buildEntries({
    home: { street, city: '', region: '', postcode: '', country: '' },
  });

  expect(convertContact({ addresses }).address).toEqual(buildAddress());
});

it('lists a number once when two accounts store it', () => {
  const phones = buildEntries({ mobile: '0171 5550101', other: '+491715550101' });

  expect(convertContact({ phones }).phones).toEqual(['0171 5550101']);
});

it('omits an invalid e-mail address', () => {
  const emails = buildEntries({ home: 'ask her', work: ' dana@acme.example ' });

  expect(convertContact({ emails }).emails).toEqual(['dana@acme.example']);
});

it('keeps at most 20 phones', () => {
  const phones = range(10, 40).map((index) => ({
    id: `${index}`,
    label: '',
    value: `55501${index}`,
  }));

  expect(convertContact({ phones }).phones).toHaveLength(20);
});

it('truncates a text to 200 characters without splitting an emoji', () => {
  expect(convertContact({ company: `${'a'.repeat(199)}😀` }).company).toBe('a'.repeat(199));
});

it('removes NUL from a text', () => {
  expect(convertContact({ firstName: 'Da\0na' }).firstName).toBe('Dana');
});
