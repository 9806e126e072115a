import { joinNonEmpty } from '../text';
import type { ContactName } from './contact';

/** Han, kana and Hangul: names in these scripts put the family name first, without a space. */
const CJK_TEXT =
  /^[\u1100-\u11ff\u3005\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\uf900-\ufaff\u{20000}-\u{2ffff}]+$/u;

export function formatPersonName({ firstName, lastName }: Omit<ContactName, 'company'>): string {
  const familyNameFirst = lastName + firstName;
  return CJK_TEXT.test(familyNameFirst)
    ? familyNameFirst
    : joinNonEmpty([firstName, lastName], ' ');
}

/** The person's name, or the company for a contact without one. */
export function formatContactName(contact: ContactName): string {
  return formatPersonName(contact) || (contact.company ?? '');
}

/** The company, or the person's name for a contact without one. */
export function formatCustomerName(contact: ContactName): string {
  return contact.company || formatPersonName(contact);
}

/** The company, unless `formatContactName` already returns it. */
export function getSecondaryName(contact: ContactName): string | null {
  return formatPersonName(contact) ? contact.company : null;
}

export function getInitials(name: string): string {
  const words = name.normalize('NFC').match(/[\p{L}\p{N}]\S*/gu) ?? [];
  const firstAndLastWord = words.filter((_, index) => index === 0 || index === words.length - 1);
  return firstAndLastWord
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
