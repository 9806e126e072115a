import { compact, difference, intersection, sortBy } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import type { ContactDetails } from '../contacts/contact';
import type { DeviceContact } from './deviceContact';
import { toFieldText } from './deviceDetails';
import { type LinkedField, listPendingFields } from './deviceLink';
import {
  isListField,
  isSameEntryText,
  listEntryTexts,
  type ListField,
  listTexts,
} from './fieldTexts';

/** Replaces `deviceValue` with `appValue`. An empty one makes it an addition or a removal. */
export interface WriteBackChange {
  field: LinkedField;
  deviceValue: string;
  appValue: string;
  /** True when the device's value has changed since the snapshot. */
  isConflict: boolean;
}

/** The three versions of a contact that write-back compares. */
export interface ContactVersions {
  contact: ContactDetails;
  snapshot: ContactDetails;
  /** Null when the contact is not in the address book. */
  deviceContact: DeviceContact | null;
}

export function listWriteBackChanges(versions: ContactVersions): WriteBackChange[] {
  const { contact, snapshot, deviceContact } = versions;
  return listPendingFields(contact, snapshot).flatMap((field) => {
    if (isListField(field)) {
      return listEntryChanges(field, versions);
    }
    const deviceValue = toFieldText(deviceContact?.[field] ?? '');
    const appValue = contact[field] ?? '';
    const isConflict = deviceValue !== (snapshot[field] ?? '');
    return deviceValue === appValue ? [] : [{ field, deviceValue, appValue, isConflict }];
  });
}

/** Leaves alone the entries that were not edited in the app, whatever happened to them since. */
function listEntryChanges(
  field: ListField,
  { contact, snapshot, deviceContact }: ContactVersions,
): WriteBackChange[] {
  const findSame = (texts: string[], text: string): string | undefined =>
    texts.find((otherText) => isSameEntryText(field, text, otherText));
  const appTexts = listTexts(contact, field);
  const snapshotTexts = listTexts(snapshot, field);
  const entries = deviceContact ? listEntryTexts(deviceContact, field) : [];
  const deviceTexts = compact(entries.map((entry) => entry.value));

  const keptTexts = intersection(snapshotTexts, appTexts);
  const removedTexts = snapshotTexts.filter((text) => !findSame(keptTexts, text));
  const addedTexts = difference(appTexts, [...snapshotTexts, ...deviceTexts]);
  const appEdits = pairBySimilarity(removedTexts, addedTexts);
  const deviceEdits = pairBySimilarity(
    snapshotTexts.filter((text) => !findSame(deviceTexts, text)),
    difference(deviceTexts, appTexts).filter((text) => !findSame(snapshotTexts, text)),
  );

  const changes: WriteBackChange[] = [];
  for (const text of removedTexts) {
    const deviceValue = findSame(deviceTexts, text);
    const appValue = appEdits.get(text) ?? '';
    if (deviceValue && (appValue || !findSame(appTexts, text))) {
      changes.push({ field, deviceValue, appValue, isConflict: false });
    } else if (appValue) {
      changes.push({ field, deviceValue: deviceEdits.get(text) ?? '', appValue, isConflict: true });
    }
  }
  for (const appValue of difference(addedTexts, [...appEdits.values()])) {
    if (!findSame(deviceTexts, appValue)) {
      changes.push({ field, deviceValue: '', appValue, isConflict: false });
    }
  }
  return changes;
}

/** Infers which old text each new text replaces, so that an edited entry keeps its own label. */
function pairBySimilarity(oldTexts: string[], newTexts: string[]): Map<string, string> {
  const candidates = oldTexts.flatMap((oldText) =>
    newTexts.map((newText) => ({ oldText, newText })),
  );
  const pairs = new Map<string, string>();
  for (const { oldText, newText } of sortBy(candidates, [
    (pair): number => distance(pair.oldText, pair.newText),
  ])) {
    if (!pairs.has(oldText) && ![...pairs.values()].includes(newText)) {
      pairs.set(oldText, newText);
    }
  }
  return pairs;
}
