import { buildDetails } from '@dev/testing/contactDetails';
import { buildAddress } from '@dev/testing/testStore';
import { fillEmptyFields } from './fillEmptyFields';

it('fills the empty fields', () => {
  const incoming = buildDetails({ company: 'Acme', address: buildAddress(), phones: ['110'] });

  expect(fillEmptyFields(buildDetails({ lastName: '' }), incoming)).toEqual(incoming);
});

it('overwrites no value', () => {
  const existing = buildDetails({ company: 'Acme', address: buildAddress() });
  const incoming = buildDetails({
    firstName: 'D.',
    company: 'Globex',
    address: buildAddress({ city: 'Köln' }),
  });

  expect(fillEmptyFields(existing, incoming)).toEqual(existing);
});

it('appends only the phones that are new', () => {
  const existing = buildDetails({ phones: ['+49 30 2594000'] });
  const incoming = buildDetails({ phones: ['030 2594000', '0171 5550101'] });

  expect(fillEmptyFields(existing, incoming).phones).toEqual(['+49 30 2594000', '0171 5550101']);
});

it('takes no postal code from a different address', () => {
  const existing = buildDetails({ address: buildAddress({ line1: 'Mühlweg 3', postalCode: '' }) });

  expect(fillEmptyFields(existing, buildDetails({ address: buildAddress() }))).toEqual(existing);
});

it('adds no last name to a first name that contains it', () => {
  const existing = buildDetails({ firstName: 'Dana Reyes', lastName: '' });

  expect(fillEmptyFields(existing, buildDetails())).toEqual(existing);
});
