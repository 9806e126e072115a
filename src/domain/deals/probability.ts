import { string, type StringSchema } from 'yup';
import type { Translate } from '@/i18n/messages';

/** Parses a whole percentage from 0 to 100, or returns null. */
export function parseProbability(text: string): number | null {
  const digits = /^(\d{1,3}) ?%?$/.exec(text.normalize('NFKC').trim())?.[1];
  return digits !== undefined && Number(digits) <= 100 ? Number(digits) : null;
}

export function buildProbabilitySchema(t: Translate): StringSchema {
  return string().test(
    'probability',
    t('deals.form.invalidProbability'),
    (text = '') => parseProbability(text) !== null,
  );
}
