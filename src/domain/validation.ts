import { string, type StringSchema } from 'yup';
import type { Translate } from '@/i18n/messages';
import { EMAIL_PATTERN } from './contacts/email';
import { MAX_TEXT_LENGTH } from './records';

export function buildTextSchema(t: Translate, max = MAX_TEXT_LENGTH): StringSchema {
  return string().trim().max(max, t('common.validation.tooLong', { max }));
}

export function buildEmailSchema(t: Translate): StringSchema {
  return buildTextSchema(t).matches(EMAIL_PATTERN, {
    message: t('common.validation.email'),
    excludeEmptyString: true,
  });
}
