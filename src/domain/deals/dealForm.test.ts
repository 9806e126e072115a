import { createTranslator } from '@/i18n/translator';
import { buildDealFormSchema } from './dealForm';

const schema = buildDealFormSchema(createTranslator('en', 'en-US'), '.');
const VALID_VALUES = { title: 'Scanners', contactId: 'contact-1', value: '10', probability: '10' };

test.each([
  [{ title: '  ' }, 'Give the deal a title.'],
  [{ contactId: '' }, 'Choose a contact for this deal.'],
  [{ value: '-1' }, 'Enter an amount of 0 or more, like 1250.50.'],
  [{ value: '1000000000000' }, 'This amount is too large.'],
  [{ probability: '101' }, 'Enter a whole number from 0 to 100.'],
  [{ probability: '12.5' }, 'Enter a whole number from 0 to 100.'],
  [{ probability: '' }, 'Enter a whole number from 0 to 100.'],
])('rejects %j', (values, message) => {
  expect(() => schema.validateSync({ ...VALID_VALUES, ...values })).toThrow(message);
});

test.each([{ value: '' }, { value: '0' }, { probability: '0' }, { probability: '100%' }])(
  'accepts %j',
  (values) => {
    expect(schema.isValidSync({ ...VALID_VALUES, ...values })).toBe(true);
  },
);
