import { createTranslator } from '@/i18n/translator';
import { MAX_NOTE_LENGTH } from './activity';
import {
  type ActivityDetails,
  buildActivityFormSchema,
  fromActivityFormValues,
  toActivityFormValues,
} from './activityForm';

const NOW = new Date(2027, 0, 12, 14, 30, 45);
const schema = buildActivityFormSchema(createTranslator('en'));

test('starts a new activity as a call at the current local time', () => {
  expect(toActivityFormValues({}, NOW)).toMatchObject({
    type: 'call',
    date: '2027-01-12',
    time: '14:30',
  });
});

test('returns an unedited activity unchanged', () => {
  const details: ActivityDetails = {
    contactId: 'contact-1',
    dealId: 'deal-1',
    type: 'visit',
    at: '2027-03-01T23:45:00.000Z',
    note: 'Toured the depot.',
    followUpDue: '2027-03-01',
  };

  expect(fromActivityFormValues(toActivityFormValues(details, NOW))).toEqual(details);
});

test('requires a contact', () => {
  expect(() => schema.validateSync({ contactId: '', note: '' })).toThrow('Choose a contact.');
});

test.each([
  [MAX_NOTE_LENGTH, true],
  [MAX_NOTE_LENGTH + 1, false],
])('a note of %i characters is valid: %s', (length, expected) => {
  expect(schema.isValidSync({ contactId: 'contact-1', note: 'a'.repeat(length) })).toBe(expected);
});
