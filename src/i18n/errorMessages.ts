import { ApiError } from '@/services/api/apiError';
import { errors } from './locales/en/errors';
import type { Translate } from './messages';

function isKnownCode(code: string): code is keyof typeof errors.codes {
  return code in errors.codes;
}

export function translateError(t: Translate, error: unknown): string {
  return error instanceof ApiError && isKnownCode(error.code)
    ? t(`errors.codes.${error.code}`)
    : t('errors.unexpected');
}
