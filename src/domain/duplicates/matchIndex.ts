import type { ContactDetails } from '../contacts/contact';
import { buildMatchFields, type MatchFields } from './matchFields';
import { findMatchReason, type MatchReason } from './matchRules';
import { MIN_PHONE_DIGIT_COUNT } from './phones';

export interface Match<Value> {
  value: Value;
  reason: MatchReason;
}

export interface MatchIndex<Value> {
  /** Stores `value` under the details of `contact`. Add it again after those details change. */
  addContact(contact: ContactDetails, value: Value): void;
  findMatch(contact: ContactDetails): Match<Value> | null;
}

interface ContactKeys {
  fields: MatchFields;
  /** The name with each other value, and last the name alone. */
  nameKeys: string[];
  /** Each e-mail address and phone number, for a contact whose name is spelled differently. */
  channelKeys: string[];
}

/** Bounds a lookup when thousands of contacts share a number or a name. */
const MAX_BUCKET_SIZE = 20;

export function createMatchIndex<Value>(): MatchIndex<Value> {
  const buckets = new Map<string, { fields: MatchFields; value: Value }[]>();
  // Callers add the contact that they have just looked up, so it is normalized only once.
  let lastLookup: { contact: ContactDetails; keys: ContactKeys } | undefined;

  function addContact(contact: ContactDetails, value: Value): void {
    const { fields, nameKeys, channelKeys } =
      lastLookup?.contact === contact ? lastLookup.keys : buildContactKeys(contact);
    const entry = { fields, value };
    for (const key of nameKeys.concat(channelKeys)) {
      const bucket = buckets.get(key);
      if (!bucket) {
        buckets.set(key, [entry]);
      } else if (bucket.length < MAX_BUCKET_SIZE) {
        bucket.push(entry);
      }
    }
  }

  function findMatch(contact: ContactDetails): Match<Value> | null {
    lastLookup = { contact, keys: buildContactKeys(contact) };
    const { fields, nameKeys, channelKeys } = lastLookup.keys;
    // A full bucket is a switchboard or a shared mailbox, which identifies nobody on its own.
    const personalKeys = channelKeys.filter((key) => buckets.get(key)?.length !== MAX_BUCKET_SIZE);
    for (const key of nameKeys.concat(personalKeys)) {
      for (const entry of buckets.get(key) ?? []) {
        const reason = findMatchReason(fields, entry.fields);
        if (reason) {
          return { value: entry.value, reason };
        }
      }
    }
    return null;
  }

  return { addContact, findMatch };
}

function buildContactKeys(contact: ContactDetails): ContactKeys {
  const fields = buildMatchFields(contact);
  const { name, company, street, city, postalCode, emails, phones } = fields;
  const displayName = name || company;
  const channelKeys = emails.concat(phones.map((phone) => phone.slice(-MIN_PHONE_DIGIT_COUNT)));
  const qualifiers = channelKeys
    .concat(street + (city || postalCode), name && company)
    .filter(Boolean);
  const nameKeys = qualifiers.map((qualifier) => `${displayName}|${qualifier}`).concat(displayName);
  return { fields, nameKeys, channelKeys };
}
