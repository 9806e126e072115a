import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { joinNonEmpty, normalizeText } from '../text';
import { formatAddress } from './address';
import type { ContactDetails } from './contact';
import { formatPersonName } from './names';

const PHONE_QUERY = /^\+?[\d\s()./-]+$/;
const MIN_PHONE_DIGIT_COUNT = 3;

/** The normalized text that a contact search scans. */
export function buildSearchText(contact: ContactDetails): string {
  const parts = [
    formatPersonName(contact),
    contact.company,
    contact.address && formatAddress(contact.address),
    ...contact.emails,
    ...contact.phones.map(extractDigits),
  ];
  return normalizeText(joinNonEmpty(parts, ' '));
}

/**
 * Returns alternative term lists. A search text matches when it contains every term of one list.
 */
export function parseSearchQuery(query: string): string[][] {
  const text = normalizeText(query).trim();
  if (!text) {
    return [];
  }
  const words = text.split(/\s+/);
  const digits = PHONE_QUERY.test(text) ? extractNationalDigits(text) : '';
  return digits.length >= MIN_PHONE_DIGIT_COUNT ? [words, [digits]] : [words];
}

/** Drops the country code and trunk prefix, so national and international spellings match. */
function extractNationalDigits(phone: string): string {
  const parsedPhone = parsePhoneNumberFromString(phone.replace(/^00/, '+'));
  return parsedPhone?.nationalNumber ?? extractDigits(phone).replace(/^0/, '');
}

function extractDigits(phone: string): string {
  return normalizeText(phone).replace(/\D/g, '');
}
