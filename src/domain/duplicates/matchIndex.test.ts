import { range } from 'es-toolkit';
import { buildDetails } from '@dev/testing/contactDetails';
import { buildAddress } from '@dev/testing/testStore';
import type { ContactDetails } from '../contacts/contact';
import { createMatchIndex } from './matchIndex';

type Fields = Partial<ContactDetails>;

const phones = ['+49 30 2594000'];
const address = buildAddress();
const MARCUS = { firstName: 'Marcus', lastName: 'Bell' };
const BUSINESS = { firstName: '', lastName: '', company: 'Harbor Tools' };

function findReason(stored: Fields, incoming: Fields) {
  const index = createMatchIndex<string>();
  index.addContact(buildDetails(stored), 'stored');
  return index.findMatch(buildDetails(incoming))?.reason ?? null;
}

it.each<[string, Fields, Fields, string]>([
  [
    'an e-mail in another case',
    { emails: ['Sales@Acme.example'] },
    { emails: ['sales@acme.example'] },
    'email',
  ],
  [
    'a personal e-mail under a nickname',
    { firstName: 'Bob', emails: ['bob@acme.example'] },
    { firstName: 'Robert', emails: ['bob@acme.example'] },
    'email',
  ],
  ['a phone without its country code', { phones }, { phones: ['030/259 40 00'] }, 'phone'],
  [
    'a phone with a bracketed trunk prefix',
    { phones },
    { phones: ['0049 (0)30 2594000'] },
    'phone',
  ],
  ['a phone under an abbreviated name', { phones }, { firstName: 'D.', phones }, 'phone'],
  ['a company with its legal form', { company: 'Acme' }, { company: 'ACME, Inc.' }, 'company'],
  [
    'an address in another spelling',
    { address },
    { address: buildAddress({ line1: 'Lindenstrasse 14' }) },
    'address',
  ],
  [
    'a city after the street was added',
    { address },
    { address: buildAddress({ line1: '' }) },
    'address',
  ],
  ['a name without accents', { firstName: 'Inés' }, { firstName: 'INES' }, 'name'],
  ['a name with swapped parts', {}, { firstName: 'Reyes', lastName: 'Dana' }, 'name'],
  [
    'a Chinese name in one field',
    { firstName: '小明', lastName: '王' },
    { firstName: '王小明', lastName: '' },
    'name',
  ],
  ['a business by its name', BUSINESS, { ...BUSINESS, address }, 'company'],
])('matches %s', (_description, stored, incoming, expectedReason) => {
  expect(findReason(stored, incoming)).toBe(expectedReason);
});

it.each<[string, Fields, Fields]>([
  [
    'colleagues with one switchboard number',
    { company: 'Acme', phones },
    { ...MARCUS, company: 'Acme', phones },
  ],
  [
    'colleagues with one info@ address',
    { emails: ['info@acme.example'] },
    { ...MARCUS, emails: ['info@acme.example'] },
  ],
  [
    'relatives with one family mailbox',
    { emails: ['reyes@mail.example'] },
    { firstName: 'Luis', emails: ['reyes@mail.example'] },
  ],
  ['a business and its employee', { ...BUSINESS, phones }, { company: BUSINESS.company, phones }],
  [
    'namesakes in one city',
    { company: 'Acme', address },
    { company: 'Globex', address: buildAddress({ line1: '' }) },
  ],
  ['namesakes at different companies', { company: 'Acme' }, { company: 'Globex' }],
  [
    'branches with one hotline',
    { ...BUSINESS, phones, address },
    { ...BUSINESS, phones, address: buildAddress({ line1: 'Mühlweg 3' }) },
  ],
])('keeps %s separate', (_description, stored, incoming) => {
  expect(findReason(stored, incoming)).toBeNull();
});

it('finds each of many colleagues who share a number', () => {
  const index = createMatchIndex<number>();
  const colleagues = range(200).map((number) => buildDetails({ lastName: `R${number}`, phones }));
  colleagues.forEach((colleague, number) => index.addContact(colleague, number));

  expect(colleagues.map((colleague) => index.findMatch(colleague)?.value)).toEqual(range(200));
});
