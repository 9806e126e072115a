import { MIN_PHONE_DIGIT_COUNT } from '@/domain/duplicates/phones';
import { findSpans, maskSpans, type TextSpan } from '../text/spans';

const EMAIL = /[a-z0-9][\w.%+-]*@[a-z0-9-]+(?:\.[a-z0-9-]+)+/g;
const PHONE = /[+(]{0,2}\d[\d ()./-]{5,}\d/g;
/** A Brazilian postal code, or a house number before a postal code. */
const ADDRESS_NUMBER = /^(\d{5}-\d{3}|[1-9]\d{0,2} \d{4,5})$/;
/** A Japanese postal code after its mark, or a ZIP+4 code after a state. */
const MARKED_POSTAL_CODE = /〒 ?\d{3}-?\d{4}|, [a-z]{2} \d{5}-\d{4}(?!\d)/g;

export function findEmails(text: string): TextSpan[] {
  return findSpans(text, EMAIL);
}

export function findPhones(text: string): TextSpan[] {
  const remainder = maskSpans(text, [...findEmails(text), ...findSpans(text, MARKED_POSTAL_CODE)]);
  return findSpans(remainder, PHONE).filter(
    (phone) =>
      phone.text.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT &&
      !ADDRESS_NUMBER.test(phone.text),
  );
}

export function findChannels(text: string): TextSpan[] {
  return [...findEmails(text), ...findPhones(text)];
}
