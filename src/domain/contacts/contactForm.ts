import { compact, uniq } from 'es-toolkit';
import { type AnyObjectSchema, array, object } from 'yup';
import type { Translate } from '@/i18n/messages';
import { trimToNull } from '../text';
import { buildEmailSchema, buildTextSchema } from '../validation';
import type { Address } from './address';
import type { ContactDetails, ContactName } from './contact';

export type ContactFormValues = Record<keyof ContactName | keyof Address, string> &
  Pick<ContactDetails, 'phones' | 'emails'>;

export function buildContactFormSchema(t: Translate): AnyObjectSchema {
  const text = buildTextSchema(t);
  return object({
    firstName: text.test(
      'name-or-company',
      t('contacts.form.nameRequired'),
      (firstName, { parent }) => Boolean(firstName || parent.lastName || parent.company),
    ),
    lastName: text,
    company: text,
    line1: text,
    line2: text,
    city: text,
    postalCode: text,
    region: text,
    phones: array(text),
    emails: array(buildEmailSchema(t)),
  });
}

export function toContactFormValues(
  contact: Partial<ContactDetails>,
  defaultCountryCode: string,
): ContactFormValues {
  const { address, phones, emails } = contact;
  return {
    firstName: contact.firstName ?? '',
    lastName: contact.lastName ?? '',
    company: contact.company ?? '',
    line1: address?.line1 ?? '',
    line2: address?.line2 ?? '',
    city: address?.city ?? '',
    postalCode: address?.postalCode ?? '',
    region: address?.region ?? '',
    countryCode: address?.countryCode ?? defaultCountryCode,
    phones: phones?.length ? phones : [''],
    emails: emails?.length ? emails : [''],
  };
}

export function fromContactFormValues(values: ContactFormValues): ContactDetails {
  const addressParts = {
    line1: values.line1.trim(),
    line2: trimToNull(values.line2),
    city: values.city.trim(),
    postalCode: values.postalCode.trim(),
    region: trimToNull(values.region),
  };
  // The country is preselected, so on its own it is not an address.
  const hasAddress = Object.values(addressParts).some(Boolean);
  return {
    firstName: values.firstName.trim(),
    lastName: values.lastName.trim(),
    company: trimToNull(values.company),
    address: hasAddress ? { ...addressParts, countryCode: values.countryCode } : null,
    phones: uniq(compact(values.phones.map(trimToNull))),
    emails: uniq(compact(values.emails.map(trimToNull))),
  };
}
