import { findSpans, maskSpans, type TextSpan } from '../text/spans';

const EMAIL = /[a-z0-9][\w.%+-]*@[a-z0-9-]+(?:\.[a-z0-9-]+)+/g;
const PHONE = /[+(]{0,2}\d[\d ()./-]{5,}\d/g;
/** Postal codes of the US, Brazil and Japan, and a house number before a postal code. */
const ADDRESS_NUMBER = /^(\d{5}-\d{3}|[1-9]\d{0,2} \d{4,5})$/;
const MIN_PHONE_DIGIT_COUNT = 7;

export function findEmails(text: string): TextSpan[] {
  return findSpans(text, EMAIL);
}

export function findPhones(text: string): TextSpan[] {
  return findSpans(maskSpans(text, findEmails(text)), PHONE).filter(
    (phone) =>
      phone.text.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT &&
      !ADDRESS_NUMBER.test(phone.text) &&
      text[phone.start - 1] !== '〒',
  );
}
