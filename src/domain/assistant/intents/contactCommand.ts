import type { Address } from '@/domain/contacts/address';
import { EMAIL_PATTERN } from '@/domain/contacts/email';
import { findCountryCode } from '@/domain/fileImport/values/countries';
import { splitAddress } from '@/domain/fileImport/values/splitAddress';
import { splitFullName } from '@/domain/fileImport/values/splitFullName';
import { MAX_TEXT_LENGTH } from '@/domain/records';
import { truncateText } from '@/domain/text';
import type { Analysis } from '../analysis';
import type { Command } from '../command';
import { findConcepts } from '../concepts/findConcepts';
import { type CommandText, getOriginalText } from '../text/commandText';
import { findSpans, maskSpans, type Span } from '../text/spans';
import { findChannels, findEmails, findPhones } from '../values/channels';
import { findContactFields } from '../values/contactFields';

export function buildCreateContact({ text, vocabulary }: Analysis): Command<'createContact'> {
  const { familyNamePattern, givenNamePattern } = vocabulary;
  const channels = findChannels(text.normalized);
  const givenNames = givenNamePattern ? findSpans(text.normalized, givenNamePattern) : [];
  // The contact is new, so the names of existing records must not hide any term.
  const concepts = findConcepts(
    maskSpans(text.normalized, [...channels, ...givenNames]),
    vocabulary,
  );
  const fields = findContactFields({ text, concepts }, channels);
  const fullName = readField(text, fields.name);
  const address = readField(text, fields.address);
  return {
    intent: 'createContact',
    ...splitFullName(familyNamePattern ? fullName.replace(familyNamePattern, '$& ') : fullName),
    company: readField(text, fields.company) || null,
    address: address ? parseAddress(address) : null,
    phones: findPhones(text.normalized).map((phone) => readField(text, phone)),
    emails: findEmails(text.normalized)
      .map((email) => readField(text, email))
      .filter((email) => EMAIL_PATTERN.test(email)),
  };
}

/** Folds character width, because the name, address and e-mail formats expect the standard forms. */
function readField(text: CommandText, span: Span | undefined): string {
  const value = span ? getOriginalText(text, span).normalize('NFKC').trim() : '';
  return truncateText(value, MAX_TEXT_LENGTH);
}

function parseAddress(text: string): Address {
  const { street = '', city = '', postalCode = '', region = null, country } = splitAddress(text);
  const countryCode = (country && findCountryCode(country)) ?? '';
  return { line1: street, line2: null, city, postalCode, region, countryCode };
}
