import { normalizeText } from '../text';

/** A shorter number is an extension or a short code, and identifies nobody. */
export const MIN_PHONE_DIGIT_COUNT = 7;

/** Returns the digits of `phone` without the international or trunk prefix. */
export function normalizePhone(phone: string): string {
  return normalizeText(phone).replace('(0)', '').replace(/\D/g, '').replace(/^0+/, '');
}

/** Compares normalized numbers by suffix, because one of them may lack the country code. */
export function isSameNormalizedPhone(first: string, second: string): boolean {
  const [shorter, longer] = first.length < second.length ? [first, second] : [second, first];
  return shorter.length >= MIN_PHONE_DIGIT_COUNT && longer.endsWith(shorter);
}

export function isSamePhone(first: string, second: string): boolean {
  return first === second || isSameNormalizedPhone(normalizePhone(first), normalizePhone(second));
}
