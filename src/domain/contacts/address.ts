import { joinNonEmpty } from '../text';

export interface Address {
  line1: string;
  line2: string | null;
  city: string;
  postalCode: string;
  region: string | null;
  /** ISO 3166-1 alpha-2, or empty when unknown. */
  countryCode: string;
}

const GEOCODED_FIELDS = ['line1', 'city', 'postalCode', 'region', 'countryCode'] as const;
const POSTAL_CODE_LAST_COUNTRIES = new Set(['US', 'CA', 'GB', 'IE', 'AU', 'NZ', 'IN', 'BR', 'ZA']);
const LARGEST_UNIT_FIRST_COUNTRIES = new Set(['JP', 'CN', 'KR', 'TW']);

/** Compares the fields that determine a position, so a change of `line2` keeps the pin. */
export function isSameLocation(first: Address | null, second: Address | null): boolean {
  return GEOCODED_FIELDS.every((field) => (first?.[field] ?? '') === (second?.[field] ?? ''));
}

export function isGeocodable(address: Address | null): boolean {
  return Boolean(address && (address.line1 || address.city || address.postalCode));
}

/** Formats `address` on one line, in its country's order and without the country. */
export function formatAddress(address: Address): string {
  const { line1, line2, city, postalCode, region, countryCode } = address;
  if (LARGEST_UNIT_FIRST_COUNTRIES.has(countryCode)) {
    return joinNonEmpty([postalCode, region, city, line1, line2], ' ');
  }
  if (POSTAL_CODE_LAST_COUNTRIES.has(countryCode)) {
    return joinNonEmpty([line1, line2, city, joinNonEmpty([region, postalCode], ' ')], ', ');
  }
  return joinNonEmpty([line1, line2, joinNonEmpty([postalCode, city], ' '), region], ', ');
}
