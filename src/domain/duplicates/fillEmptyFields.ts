import { type Address } from '../contacts/address';
import { type ContactDetails, MAX_EMAIL_COUNT, MAX_PHONE_COUNT } from '../contacts/contact';
import { normalizeText } from '../text';
import { isSamePhone } from './phones';

/** Completes `existing` from `incoming` and overwrites nothing. New phones and e-mails are appended. */
export function fillEmptyFields(
  existing: ContactDetails,
  incoming: ContactDetails,
): ContactDetails {
  // A first name of "Dana Reyes" must not gain the last name "Reyes".
  const completesName =
    isEmptyOrSame(existing.firstName, incoming.firstName) &&
    isEmptyOrSame(existing.lastName, incoming.lastName);
  return {
    firstName: existing.firstName || (completesName ? incoming.firstName : ''),
    lastName: existing.lastName || (completesName ? incoming.lastName : ''),
    company: existing.company || incoming.company,
    address: fillAddress(existing.address, incoming.address),
    phones: appendNewValues(existing.phones, incoming.phones, isSamePhone).slice(
      0,
      MAX_PHONE_COUNT,
    ),
    emails: appendNewValues(existing.emails, incoming.emails, isSameText).slice(0, MAX_EMAIL_COUNT),
  };
}

/** Never combines the parts of two different addresses. */
function fillAddress(existing: Address | null, incoming: Address | null): Address | null {
  if (!existing || !incoming) {
    return existing ?? incoming;
  }
  const isSameAddress = (['line1', 'city', 'postalCode'] as const).every((field) =>
    isEmptyOrSame(existing[field], incoming[field]),
  );
  if (!isSameAddress) {
    return existing;
  }
  return {
    line1: existing.line1 || incoming.line1,
    line2: existing.line2 || incoming.line2,
    city: existing.city || incoming.city,
    postalCode: existing.postalCode || incoming.postalCode,
    region: existing.region || incoming.region,
    countryCode: existing.countryCode || incoming.countryCode,
  };
}

function appendNewValues(
  existing: string[],
  incoming: string[],
  isSame: (first: string, second: string) => boolean,
): string[] {
  const isNew = (value: string): boolean => !existing.some((other) => isSame(value, other));
  return [...existing, ...incoming.filter(isNew)];
}

function isEmptyOrSame(existing: string, incoming: string): boolean {
  return !existing || isSameText(existing, incoming);
}

function isSameText(first: string, second: string): boolean {
  return normalizeText(first) === normalizeText(second);
}
