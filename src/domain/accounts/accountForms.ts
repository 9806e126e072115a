import { type AnyObjectSchema, object, string, type StringSchema } from 'yup';
import type { Translate } from '@/i18n/messages';
import { buildEmailSchema, buildTextSchema } from '../validation';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_CREDENTIAL_LENGTH = 256;
const MAX_DISPLAY_NAME_LENGTH = 100;

function buildPasswordSchema(t: Translate): StringSchema {
  const max = MAX_CREDENTIAL_LENGTH;
  return string().max(max, t('common.validation.tooLong', { max }));
}

const FIELD_SCHEMAS = {
  name: (t) => buildTextSchema(t, MAX_DISPLAY_NAME_LENGTH),
  email: buildEmailSchema,
  code: (t) => buildTextSchema(t, MAX_CREDENTIAL_LENGTH),
  password: buildPasswordSchema,
  newPassword: (t) =>
    buildPasswordSchema(t).test({
      message: t('signIn.fields.passwordLength', { min: MIN_PASSWORD_LENGTH }),
      // The server counts code points, while `length` counts UTF-16 units.
      test: (password = '') => [...password].length >= MIN_PASSWORD_LENGTH,
    }),
} satisfies Record<string, (t: Translate) => StringSchema>;

/** Builds the schema of a form that requires `fieldNames`, with the server's limits. */
export function buildAccountFormSchema(
  t: Translate,
  fieldNames: (keyof typeof FIELD_SCHEMAS)[],
): AnyObjectSchema {
  const message = t('common.validation.required');
  return object(
    Object.fromEntries(fieldNames.map((name) => [name, FIELD_SCHEMAS[name](t).required(message)])),
  );
}
