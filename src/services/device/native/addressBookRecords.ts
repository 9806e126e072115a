import { isUndefined, omitBy } from 'es-toolkit';
import type { ContactDetails, CreateContactRecord } from 'expo-contacts';
import {
  applyEntryEdits,
  type DeviceContact,
  type DeviceContactEdit,
  type DeviceEntry,
  type EntryEdit,
} from '@/domain/deviceContacts/deviceContact';

type StoredContact = { id: string } & Partial<ContactDetails>;

const NEW_ENTRY_LABEL = 'work';

export function toDeviceContact(contact: StoredContact): DeviceContact {
  return {
    id: contact.id,
    firstName: contact.givenName ?? '',
    lastName: contact.familyName ?? '',
    company: contact.company ?? '',
    phones: (contact.phones ?? []).map((phone) => toEntry(phone, phone.number ?? '')),
    emails: (contact.emails ?? []).map((email) => toEntry(email, email.address ?? '')),
    addresses: (contact.addresses ?? []).map((address) =>
      toEntry(address, {
        street: address.street ?? '',
        city: address.city ?? '',
        region: address.region ?? '',
        postcode: address.postcode ?? '',
        country: address.country ?? '',
      }),
    ),
  };
}

/** Builds the argument of `patch`, or without `storedContact` that of `create`. */
export function buildContactRecord(
  edit: DeviceContactEdit,
  storedContact?: DeviceContact,
): CreateContactRecord {
  const record: CreateContactRecord = {
    givenName: edit.firstName,
    familyName: edit.lastName,
    company: edit.company,
    phones: buildList(storedContact?.phones, edit.phones, (number) => ({ number })),
    emails: buildList(storedContact?.emails, edit.emails, (address) => ({ address })),
    addresses: buildList(storedContact?.addresses, edit.addresses, (address) => address),
  };
  return omitBy(record, isUndefined);
}

/**
 * `patch` deletes the entries that a list omits, so every stored one is repeated: with its value,
 * because Android rejects an empty update, and without its label, which then stays as it is.
 */
function buildList<Value, Fields>(
  entries: DeviceEntry<Value>[] | undefined,
  edits: EntryEdit<Value>[] | undefined,
  toFields: (value: Value) => Fields,
): Fields[] | undefined {
  if (!edits?.length) {
    return undefined;
  }
  return applyEntryEdits(entries ?? [], edits).map(({ id, value }) => ({
    ...(id === undefined ? { label: NEW_ENTRY_LABEL } : { id }),
    ...toFields(value),
  }));
}

function toEntry<Value>(entry: { id: string; label?: string }, value: Value): DeviceEntry<Value> {
  return { id: entry.id, label: entry.label ?? '', value };
}
