import { intersection, isEqual, pick, xor } from 'es-toolkit';
import type { ContactDetails } from '../contacts/contact';
import { formatContactName } from '../contacts/names';

/** The only fields that are read from the address book or written to it. */
export const LINKED_FIELDS = [
  'firstName',
  'lastName',
  'company',
  'phones',
  'emails',
  'address',
] as const satisfies (keyof ContactDetails)[];

export type LinkedField = (typeof LINKED_FIELDS)[number];

/** Never syncs: on another device, the same `deviceContactId` is a different person. */
export interface DeviceLink {
  deviceContactId: string;
  contactId: string;
  /** The fields that a re-import leaves unchanged. */
  appMasterFields: LinkedField[];
  /** Each field's value when it was last imported or written back. */
  snapshot: ContactDetails;
  /** In milliseconds since the epoch. Of a contact's links, write-back uses the oldest. */
  linkedAt: number;
}

/** Returns the fields that were edited, here or by a teammate, since `snapshot`. */
export function listPendingFields(
  contact: ContactDetails,
  snapshot: ContactDetails,
): LinkedField[] {
  return LINKED_FIELDS.filter((field) => !hasSameValue(contact, snapshot, field));
}

/** Android numbers its contacts anew on a restored device, so an id alone proves nothing. */
export function isLinkValid({ snapshot }: DeviceLink, deviceDetails: ContactDetails): boolean {
  return intersection(listIdentifiers(snapshot), listIdentifiers(deviceDetails)).length > 0;
}

/** Applies a re-import: only device-master fields without a pending edit take the device's value. */
export function refreshFromDevice(
  contact: ContactDetails,
  { snapshot, appMasterFields }: Pick<DeviceLink, 'snapshot' | 'appMasterFields'>,
  deviceDetails: ContactDetails,
): { details: ContactDetails; snapshot: ContactDetails } {
  const refreshedFields = LINKED_FIELDS.filter(
    (field) =>
      hasSameValue(contact, deviceDetails, field) ||
      (!appMasterFields.includes(field) && hasSameValue(contact, snapshot, field)),
  );
  const changedFields = intersection(refreshedFields, listPendingFields(contact, deviceDetails));
  const details = { ...contact, ...pick(deviceDetails, changedFields) };
  return formatContactName(details)
    ? { details, snapshot: { ...snapshot, ...pick(deviceDetails, refreshedFields) } }
    : { details: contact, snapshot };
}

/** Ignores the order of phones and e-mails, which is never written back. */
function hasSameValue(first: ContactDetails, second: ContactDetails, field: LinkedField): boolean {
  return field === 'phones' || field === 'emails'
    ? xor(first[field], second[field]).length === 0
    : isEqual(first[field], second[field]);
}

function listIdentifiers(details: ContactDetails): string[] {
  return [formatContactName(details), ...details.phones, ...details.emails];
}
