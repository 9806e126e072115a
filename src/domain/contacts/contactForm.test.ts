import { createTranslator } from '@/i18n/translator';
import { buildContactFormSchema, fromContactFormValues, toContactFormValues } from './contactForm';

const schema = buildContactFormSchema(createTranslator('en'));
const emptyValues = toContactFormValues({}, 'DE');

test.each(['firstName', 'lastName', 'company'])('%s alone is valid', (field) => {
  expect(schema.isValidSync({ ...emptyValues, [field]: 'Vogel' })).toBe(true);
});

test('a name of only spaces is refused', () => {
  expect(() => schema.validateSync({ ...emptyValues, lastName: '  ' })).toThrow(
    'Enter a name or a company.',
  );
});

test.each(['dana', 'dana@acme', 'dana@acme.', 'da na@acme.example'])(
  'the e-mail %s is refused',
  (email) => {
    expect(schema.isValidSync({ ...emptyValues, company: 'Acme', emails: [email] })).toBe(false);
  },
);

test('a country alone is no address', () => {
  expect(fromContactFormValues(emptyValues).address).toBeNull();
});

test('blank and repeated phones are dropped', () => {
  expect(fromContactFormValues({ ...emptyValues, phones: [' 123', '', '123'] }).phones).toEqual([
    '123',
  ]);
});
