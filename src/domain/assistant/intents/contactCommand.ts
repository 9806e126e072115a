import type { Address } from '@/domain/contacts/address';
import { findCountryCode } from '@/domain/fileImport/values/countries';
import { splitAddress } from '@/domain/fileImport/values/splitAddress';
import { splitFullName } from '@/domain/fileImport/values/splitFullName';
import { MAX_TEXT_LENGTH } from '@/domain/records';
import type { Analysis } from '../analysis';
import type { Command } from '../command';
import { findConcepts } from '../concepts/findConcepts';
import { getOriginalText } from '../text/commandText';
import { maskSpans } from '../text/spans';
import { findEmails, findPhones } from '../values/channels';
import { findContactFields } from '../values/contactFields';
import { readSpan } from '../values/freeText';

export function buildCreateContact({ text, vocabulary }: Analysis): Command<'createContact'> {
  const emails = findEmails(text.normalized);
  const phones = findPhones(text.normalized);
  const channels = [...emails, ...phones];
  // The contact is new, so the names of existing records must not hide any term.
  const analysis = {
    text,
    concepts: findConcepts(maskSpans(text.normalized, channels), vocabulary),
  };
  const fields = findContactFields(analysis, channels);
  const fullName = readSpan(analysis, fields.name, MAX_TEXT_LENGTH) ?? '';
  const { familyNamePattern } = vocabulary;
  const address = readSpan(analysis, fields.address, MAX_TEXT_LENGTH);
  return {
    intent: 'createContact',
    ...splitFullName(familyNamePattern ? fullName.replace(familyNamePattern, '$& ') : fullName),
    company: readSpan(analysis, fields.company, MAX_TEXT_LENGTH),
    address: address === null ? null : parseAddress(address),
    phones: phones.map((phone) => getOriginalText(text, phone)),
    emails: emails.map((email) => getOriginalText(text, email)),
  };
}

function parseAddress(text: string): Address {
  const { street = '', city = '', postalCode = '', region = null, country } = splitAddress(text);
  const countryCode = (country && findCountryCode(country)) ?? '';
  return { line1: street, line2: null, city, postalCode, region, countryCode };
}
