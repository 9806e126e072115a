export interface DeviceAddress {
  /** May have several lines. On Android it often holds the whole address. */
  street: string;
  city: string;
  region: string;
  postcode: string;
  country: string;
}

/** One phone number, e-mail address or postal address of a device contact. */
export interface DeviceEntry<Value> {
  id: string;
  label: string;
  value: Value;
}

interface DeviceContactName {
  firstName: string;
  lastName: string;
  company: string;
}

/** The fields of an address book contact that the app reads. A missing text is empty. */
export interface DeviceContact extends DeviceContactName {
  id: string;
  phones: DeviceEntry<string>[];
  emails: DeviceEntry<string>[];
  addresses: DeviceEntry<DeviceAddress>[];
}

/** A null `entryId` adds an entry, and a null `value` removes one. */
export interface EntryEdit<Value> {
  entryId: string | null;
  value: Value | null;
}

/** Names only what changes. Every other field and entry stays as it is. */
export interface DeviceContactEdit extends Partial<DeviceContactName> {
  phones?: EntryEdit<string>[];
  emails?: EntryEdit<string>[];
  addresses?: EntryEdit<DeviceAddress>[];
}

/** An entry that is not stored yet has no id and no label. */
export type EditedEntry<Value> = Partial<DeviceEntry<Value>> & { value: Value };

export function applyEntryEdits<Value>(
  entries: DeviceEntry<Value>[],
  edits: EntryEdit<Value>[],
): EditedEntry<Value>[] {
  const editedEntries: EditedEntry<Value>[] = [...entries];
  for (const { entryId, value } of edits) {
    const index =
      entryId === null ? editedEntries.length : editedEntries.findIndex(({ id }) => id === entryId);
    if (index === -1) {
      throw new Error(`entryId must identify a stored entry, got ${entryId}`);
    }
    if (value === null) {
      editedEntries.splice(index, 1);
    } else {
      editedEntries[index] = { ...editedEntries[index], value };
    }
  }
  return editedEntries;
}
