import type { MatchFields } from './matchFields';
import { isSameNormalizedPhone } from './phones';

export type MatchReason = 'email' | 'phone' | 'company' | 'address' | 'name';

/** Returns why two contacts are the same person or business, or null if they are not. */
export function findMatchReason(first: MatchFields, second: MatchFields): MatchReason | null {
  // Colleagues share a switchboard number or an info@ address, so the names must agree too.
  const isCompatible = areIdentitiesCompatible(first, second);
  const hasIdentifyingEmail = first.emails.some(
    (email) =>
      second.emails.includes(email) &&
      (isCompatible || isPersonalEmail(email, first) || isPersonalEmail(email, second)),
  );
  if (hasIdentifyingEmail) {
    return 'email';
  }
  if (!isCompatible) {
    return null;
  }
  if (haveCommonPhone(first, second)) {
    return 'phone';
  }
  return first.name === second.name ? findNameMatchReason(first, second) : null;
}

function findNameMatchReason(first: MatchFields, second: MatchFields): MatchReason | null {
  if (first.company && first.company === second.company) {
    return 'company';
  }
  if (haveCommonAddress(first, second)) {
    return 'address';
  }
  return hasOnlyName(first) || hasOnlyName(second) ? 'name' : null;
}

function areIdentitiesCompatible(first: MatchFields, second: MatchFields): boolean {
  if (first.name || second.name) {
    return areNamesCompatible(first.nameWords, second.nameWords);
  }
  // The branches of a chain share its name and its hotline, and differ in their addresses.
  return first.company === second.company && areAddressesCompatible(first, second);
}

/** "Dana Reyes" is compatible with "Dana", "D. Reyes" and "Dana M. Reyes". */
function areNamesCompatible(first: string[], second: string[]): boolean {
  if (!first.some((word) => second.includes(word))) {
    return false;
  }
  const firstOnly = first.filter((word) => !second.includes(word));
  const secondOnly = second.filter((word) => !first.includes(word));
  return areInitialsOf(firstOnly, secondOnly) || areInitialsOf(secondOnly, firstOnly);
}

function areInitialsOf(initials: string[], words: string[]): boolean {
  return initials.every(
    (initial) => /^[a-z]$/.test(initial) && words.some((word) => word.startsWith(initial)),
  );
}

/** True for dana@, dana.reyes@ and dreyes@; false for info@ and for a family's reyes@. */
function isPersonalEmail(email: string, { firstName, lastName }: MatchFields): boolean {
  if (!firstName) {
    return false;
  }
  const words = email.slice(0, email.indexOf('@')).split(/[^a-z]+/);
  const fullNames = [firstName + lastName, firstName.charAt(0) + lastName];
  return words.includes(firstName) || fullNames.includes(words.join(''));
}

function haveCommonPhone(first: MatchFields, second: MatchFields): boolean {
  return first.phones.some((phone) =>
    second.phones.some((otherPhone) => isSameNormalizedPhone(phone, otherPhone)),
  );
}

/** A city alone identifies a person only if the companies do not differ. */
function haveCommonAddress(first: MatchFields, second: MatchFields): boolean {
  const hasCommonValue = (field: 'street' | 'city' | 'postalCode'): boolean =>
    first[field] !== '' && first[field] === second[field];
  const hasCommonLocality = hasCommonValue('city') || hasCommonValue('postalCode');
  return (
    areAddressesCompatible(first, second) &&
    (hasCommonValue('street') ||
      (hasCommonLocality && areValuesCompatible(first.company, second.company)))
  );
}

/** Prefers the postal code, because a city has different names in different languages. */
function areAddressesCompatible(first: MatchFields, second: MatchFields): boolean {
  const localityField = first.postalCode && second.postalCode ? 'postalCode' : 'city';
  return (
    areValuesCompatible(first.street, second.street) &&
    areValuesCompatible(first[localityField], second[localityField])
  );
}

function areValuesCompatible(first: string, second: string): boolean {
  return !first || !second || first === second;
}

function hasOnlyName({ company, street, city, postalCode, phones, emails }: MatchFields): boolean {
  return ![company, street, city, postalCode, ...phones, ...emails].some(Boolean);
}
