import { compact } from 'es-toolkit';
import { findCountryCode } from './countries';

export type AddressParts = Partial<
  Record<'street' | 'city' | 'postalCode' | 'region' | 'country', string>
>;

const POSTAL_CODE = String.raw`(?<postalCode>\d{4} ?[A-Z]{2}|\d{4,6}(?:-\d{3,4})?|[A-Z]\d[A-Z] ?\d[A-Z]\d|[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2})`;
const STREET = '(?:(?<street>.+), )?';
const CITY = String.raw`(?<city>[^,\d]+?)`;
const REGION_CODE = '(?<region>[A-Z]{2,3})';

/** Tells the street `1200 Harbor Road` from the postal code and city `1200 Wien`. */
const STREET_SUFFIX =
  / (street|st|road|rd|avenue|ave|boulevard|blvd|drive|dr|lane|ln|way|court|ct|place|highway|hwy|parkway|pkwy)\.?$/i;

/** In Portuguese and Spanish, the number after a street's name is its house number. */
const NUMBER_AFTER_STREET_NAME =
  /(?:^|, )(?:rua|r|avenida|avda|av|alameda|estrada|rodovia|travessa|praça|calle)\.? [^,]*[^\d, ]{2},? (\d{4})(?![\d-])/i;

const ADDRESS_FORMATS = [
  `${STREET}${CITY}(?:,| -)? ${REGION_CODE},? ${POSTAL_CODE}`,
  String.raw`(?<street>\d.*), ${CITY}, (?<region>[^,\d]+) (?<postalCode>\d{5}(?:-\d{4})?)`,
  String.raw`(?<street>.+?),? (?:[A-Z]{1,2}-)?${POSTAL_CODE},? ${CITY}(?:,? \(?${REGION_CODE}\)?)?`,
  `(?<street>.+), ${CITY},? ${POSTAL_CODE}`,
  `${STREET}${CITY}(?:,| -) ${REGION_CODE}`,
  `(?<street>.+), ${CITY}`,
  String.raw`〒? ?(?<postalCode>\d{3}-\d{4}),? ?(?<street>.+)`,
].map((format) => new RegExp(`^${format}$`));

/** Splits an address that is in one cell. Text in no known format is returned as the street. */
export function splitAddress(text: string): AddressParts {
  const segments = compact(text.split(/[,\n]/).map((segment) => segment.trim()));
  const country = endsWithCountry(segments) ? segments.pop() : undefined;
  const address = segments.join(', ');
  const parts = matchAddressFormat(address);
  return parts && !STREET_SUFFIX.test(parts.city ?? '')
    ? { ...parts, country }
    : { street: address, country };
}

function matchAddressFormat(address: string): AddressParts | null {
  const houseNumber = NUMBER_AFTER_STREET_NAME.exec(address)?.[1] ?? null;
  for (const format of ADDRESS_FORMATS) {
    const parts = format.exec(address)?.groups;
    if (parts && parts.postalCode !== houseNumber) {
      return parts;
    }
  }
  return null;
}

function endsWithCountry(segments: string[]): boolean {
  const [previousSegment = '', lastSegment = ''] = segments.slice(-2);
  // These are also names of US states, which never follow the postal code.
  const isAmbiguous = /^([A-Z]{2}|Georgia)$/i.test(lastSegment);
  const followsPostalCode = segments.length > 2 && /\d/.test(previousSegment);
  return findCountryCode(lastSegment) !== null && (!isAmbiguous || followsPostalCode);
}
