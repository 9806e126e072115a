import { pick, union } from 'es-toolkit';
import { formatAddress, isSameLocation } from '../contacts/address';
import type { ContactDetails, ContactFields } from '../contacts/contact';
import { formatPersonName } from '../contacts/names';
import { type ContactPosition, getPositionChanges, POSITION_FIELDS } from '../contacts/position';
import { type RouteStop, toStoredStops } from '../routes/route';
import { MAX_TAGS_PER_RECORD } from '../tags/tag';
import { fillEmptyFields } from './fillEmptyFields';

/** The fields of which a contact has only one, so a merge has to choose. */
const SINGLE_VALUE_FIELDS = ['name', 'company', 'address'] as const;

export type MergeField = (typeof SINGLE_VALUE_FIELDS)[number];

export interface MergeConflict {
  field: MergeField;
  targetValue: string;
  sourceValue: string;
}

export function listMergeConflicts(
  target: ContactDetails,
  source: ContactDetails,
): MergeConflict[] {
  const targetValues = formatSingleValues(fillEmptyFields(target, source));
  const sourceValues = formatSingleValues(fillEmptyFields(source, target));
  return SINGLE_VALUE_FIELDS.filter((field) => targetValues[field] !== sourceValues[field]).map(
    (field) => ({ field, targetValue: targetValues[field], sourceValue: sourceValues[field] }),
  );
}

/** Combines `source` into `target`. In a conflict `target` wins, except for `sourceFields`. */
export function buildMergedFields(
  target: ContactFields,
  source: ContactFields,
  sourceFields: MergeField[],
): ContactDetails & Partial<ContactFields> {
  const getPreferredDetails = (field: MergeField): ContactDetails =>
    sourceFields.includes(field)
      ? fillEmptyFields(source, target)
      : fillEmptyFields(target, source);
  const { address } = getPreferredDetails('address');
  return {
    ...fillEmptyFields(target, source),
    ...pick(getPreferredDetails('name'), ['firstName', 'lastName']),
    company: getPreferredDetails('company').company,
    address,
    ...getMergedPosition(target, source, address),
    tagIds: union(target.tagIds, source.tagIds).slice(0, MAX_TAGS_PER_RECORD),
    visitIntervalWeeks: target.visitIntervalWeeks ?? source.visitIntervalWeeks,
  };
}

/** Points the stop of `sourceId` at `targetId`. A route that stops at both keeps one of the two. */
export function mergeStops(stops: RouteStop[], targetId: string, sourceId: string): RouteStop[] {
  const pairStops = [targetId, sourceId].flatMap((id) =>
    stops.filter((stop) => stop.contactId === id),
  );
  const keptStop =
    pairStops.find((stop) => stop.status === 'pending' && stop.appointmentTime !== null) ??
    pairStops.find((stop) => stop.status === 'pending') ??
    pairStops.find((stop) => stop.status === 'visited') ??
    pairStops[0];
  return toStoredStops(
    stops
      .filter((stop) => stop === keptStop || !pairStops.includes(stop))
      .map((stop) => (stop === keptStop ? { ...stop, contactId: targetId } : stop)),
  );
}

function getMergedPosition(
  target: ContactFields,
  source: ContactFields,
  address: ContactDetails['address'],
): Partial<ContactPosition> {
  const usesSourcePin =
    target.geocodeStatus !== 'manual' &&
    source.lat !== null &&
    (source.address === null || isSameLocation(source.address, address));
  return usesSourcePin ? pick(source, POSITION_FIELDS) : getPositionChanges(target, address);
}

function formatSingleValues(contact: ContactDetails): Record<MergeField, string> {
  return {
    name: formatPersonName(contact),
    company: contact.company ?? '',
    address: contact.address ? formatAddress(contact.address) : '',
  };
}
