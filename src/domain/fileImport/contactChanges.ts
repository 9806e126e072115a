import { difference, isEqual, omit, pick, pickBy, union } from 'es-toolkit';
import type { ContactFields } from '../contacts/contact';
import { formatContactName } from '../contacts/names';
import {
  buildInitialPosition,
  buildManualPosition,
  getPositionChanges,
  POSITION_FIELDS,
} from '../contacts/position';
import { fillEmptyFields } from '../duplicates/fillEmptyFields';
import { getCoordinates } from '../geo/coordinates';
import { pickChangedFields } from '../records';
import { MAX_TAGS_PER_RECORD } from '../tags/tag';

/** The fields of a stored contact that an import has changed. */
export interface ContactChange {
  before: Partial<ContactFields>;
  after: Partial<ContactFields>;
}

/** Adds the values that `stored` lacks, and overwrites nothing. */
export function completeContact(stored: ContactFields, imported: ContactFields): ContactFields {
  const details = fillEmptyFields(stored, imported);
  const coordinates = stored.lat === null ? getCoordinates(imported) : null;
  return {
    ...stored,
    ...details,
    ...(coordinates
      ? buildManualPosition(details.address, coordinates)
      : getPositionChanges(stored, details.address)),
    tagIds: union(stored.tagIds, imported.tagIds).slice(0, MAX_TAGS_PER_RECORD),
    visitIntervalWeeks: stored.visitIntervalWeeks ?? imported.visitIntervalWeeks,
  };
}

export function buildContactChange(stored: ContactFields, completed: ContactFields): ContactChange {
  const after = pickChangedFields(stored, completed);
  return { before: pick(stored, Object.keys(after) as (keyof ContactFields)[]), after };
}

/** Returns the edit that reverts `change`, except for fields that have been edited since. */
export function revertContactChange(
  contact: ContactFields,
  { before, after }: ContactChange,
): Partial<ContactFields> {
  const uneditedDetails = pickBy(omit(before, [...POSITION_FIELDS, 'tagIds']), (_value, field) =>
    isEqual(contact[field], after[field]),
  );
  // The imported name or company may be the only one that the contact has left.
  const details = formatContactName({ ...contact, ...uneditedDetails })
    ? uneditedDetails
    : omit(uneditedDetails, ['firstName', 'lastName', 'company']);
  const { address } = { ...contact, ...details };
  const hasImportedPin =
    after.geocodeStatus === 'manual' && contact.lat === after.lat && contact.lng === after.lng;
  return {
    ...details,
    ...(hasImportedPin ? buildInitialPosition(address) : getPositionChanges(contact, address)),
    ...('address' in details &&
      contact.geocodeStatus !== 'manual' &&
      pick(before, POSITION_FIELDS)),
    tagIds: difference(contact.tagIds, difference(after.tagIds ?? [], before.tagIds ?? [])),
  };
}
