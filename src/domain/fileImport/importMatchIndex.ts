import type { ContactFields } from '../contacts/contact';
import { formatContactName, formatPersonName } from '../contacts/names';
import { createMatchIndex } from '../duplicates/matchIndex';
import { calculateDistanceMeters, getCoordinates } from '../geo/coordinates';

const SAME_SITE_RADIUS_METERS = 100;

export interface MatchableContact {
  /** Empty until the contact's batch is stored. */
  id: string;
  fields: ContactFields;
}

export interface ImportMatchIndex {
  /** Add a contact again after its fields change. */
  addContact(contact: MatchableContact): void;
  findContact(row: ContactFields): MatchableContact | null;
}

/** Extends the duplicate rules to files in which only coordinates tell a chain's branches apart. */
export function createImportMatchIndex(): ImportMatchIndex {
  const detailsIndex = createMatchIndex<MatchableContact>();
  const contactsByPin = new Map<string, MatchableContact>();
  const getPinKey = (fields: ContactFields): string =>
    `${formatContactName(fields)}|${fields.lat}|${fields.lng}`;

  return {
    addContact(contact) {
      detailsIndex.addContact(contact.fields, contact);
      if (contact.fields.geocodeStatus === 'manual') {
        contactsByPin.set(getPinKey(contact.fields), contact);
      }
    },
    findContact(row) {
      const match = detailsIndex.findMatch(row);
      if (!match) {
        return null;
      }
      const mayBeOtherBranch =
        !row.address?.line1 && (match.reason === 'name' || !formatPersonName(row));
      return mayBeOtherBranch && arePinsApart(row, match.value.fields)
        ? (contactsByPin.get(getPinKey(row)) ?? null)
        : match.value;
    },
  };
}

function arePinsApart(first: ContactFields, second: ContactFields): boolean {
  const firstPin = getCoordinates(first);
  const secondPin = getCoordinates(second);
  return (
    firstPin !== null &&
    secondPin !== null &&
    calculateDistanceMeters(firstPin, secondPin) > SAME_SITE_RADIUS_METERS
  );
}
