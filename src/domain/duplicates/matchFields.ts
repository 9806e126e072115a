import type { ContactDetails } from '../contacts/contact';
import { formatPersonName } from '../contacts/names';
import { normalizeText } from '../text';
import { MIN_PHONE_DIGIT_COUNT, normalizePhone } from './phones';

/** A contact's values in normalized form. A missing value is empty. */
export interface MatchFields {
  /** The words of the person's name, sorted, so swapped name columns still match. */
  nameWords: string[];
  name: string;
  firstName: string;
  lastName: string;
  company: string;
  street: string;
  city: string;
  postalCode: string;
  phones: string[];
  emails: string[];
}

const WORD_SEPARATOR = /[\s.,;:&'"()/·・-]+/;
const LEGAL_FORMS = new Set(
  'inc llc ltd limited corp co plc gmbh ag kg ug sa sas sarl srl spa sl bv nv ltda'.split(' '),
);

export function buildMatchFields(contact: ContactDetails): MatchFields {
  const nameWords = splitWords(formatPersonName(contact)).sort();
  return {
    nameWords,
    name: nameWords.join(' '),
    firstName: splitWords(contact.firstName)[0] ?? '',
    lastName: splitWords(contact.lastName).join(''),
    company: splitWords(contact.company)
      .filter((word, index) => index === 0 || !LEGAL_FORMS.has(word))
      .join(''),
    street: splitWords(contact.address?.line1).join(''),
    city: splitWords(contact.address?.city).join(''),
    postalCode: splitWords(contact.address?.postalCode).join(''),
    phones: contact.phones
      .map(normalizePhone)
      .filter((phone) => phone.length >= MIN_PHONE_DIGIT_COUNT),
    emails: contact.emails.map((email) => email.toLowerCase()),
  };
}

function splitWords(text: string | null | undefined): string[] {
  return text ? normalizeText(text).split(WORD_SEPARATOR).filter(Boolean) : [];
}
