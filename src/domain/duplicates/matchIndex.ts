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

/**
 * Bounds a lookup when thousands of contacts share a number. A contact that a full bucket omits is
 * still found through the keys that contain its name.
 */
const MAX_BUCKET_SIZE = 20;

export function createMatchIndex<Value>(): MatchIndex<Value> {
  const buckets = new Map<string, { fields: MatchFields; value: Value }[]>();

  function addContact(contact: ContactDetails, value: Value): void {
    const entry = { fields: buildMatchFields(contact), value };
    for (const key of listBucketKeys(entry.fields)) {
      const bucket = buckets.get(key);
      if (!bucket) {
        buckets.set(key, [entry]);
      } else if (bucket.length < MAX_BUCKET_SIZE) {
        bucket.push(entry);
      }
    }
  }

  function findMatch(contact: ContactDetails): Match<Value> | null {
    const fields = buildMatchFields(contact);
    for (const key of listBucketKeys(fields)) {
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

/** Lists the most specific key first. */
function listBucketKeys(fields: MatchFields): string[] {
  const { name, company, street, city, postalCode, emails, phones } = fields;
  const displayName = name || company;
  const channels = [...emails, ...phones.map((phone) => phone.slice(-MIN_PHONE_DIGIT_COUNT))];
  const qualifiers = [...channels, street + (city || postalCode), name && company].filter(Boolean);
  return [
    ...qualifiers.map((qualifier) => `${displayName}|${qualifier}`),
    ...channels,
    displayName,
  ];
}
