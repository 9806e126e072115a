import { createTranslator } from '@/i18n/translator';
import { buildAccountFormSchema } from './accountForms';

const t = createTranslator('en', 'en-US');

test.each([
  ['name', 'Nora', true],
  ['name', '   ', false],
  ['name', 'x'.repeat(101), false],
  ['email', ' nora@acme.test ', true],
  ['email', 'nora@acme', false],
  ['newPassword', '1234567', false],
  ['newPassword', '1234567 ', true],
  ['newPassword', '🔑🔑🔑🔑', false],
] as const)('%s "%s" is valid: %s', (fieldName, value, expected) => {
  const schema = buildAccountFormSchema(t, [fieldName]);

  expect(schema.isValidSync({ [fieldName]: value })).toBe(expected);
});
