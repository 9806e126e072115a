import { compact, range, sortBy, uniq } from 'es-toolkit';
import type { Contact, ContactName } from '@/domain/contacts/contact';
import type { Deal } from '@/domain/deals/deal';
import type { Stage } from '@/domain/stages/stage';
import type { Tag } from '@/domain/tags/tag';
import { normalizeText } from '@/domain/text';
import { isCjk, splitWords } from '../text/words';

export type IndexedContact = ContactName & Pick<Contact, 'id'>;
export type IndexedDeal = Pick<Deal, 'id' | 'contactId' | 'title' | 'stageId' | 'status'>;
export type IndexedStage = Pick<Stage, 'id' | 'name' | 'order'>;
export type IndexedTag = Pick<Tag, 'id' | 'name'>;

export interface IndexedName {
  kind: 'person' | 'company' | 'deal' | 'stage' | 'tag';
  id: string;
  /** Null for a stage or a tag. */
  contactId: string | null;
  /** The normalized parts of the name, in written order. */
  keys: string[];
}

/** The workspace's records, searchable by any part of their names. */
export interface RecordIndex {
  contacts: Map<string, IndexedContact>;
  deals: Map<string, IndexedDeal>;
  stages: IndexedStage[];
  tags: IndexedTag[];
  dealIdsByContact: Map<string, string[]>;
  namesByKey: Map<string, IndexedName[]>;
  /** The keys to compare a misspelled word with. */
  keysByLength: Map<number, string[]>;
}

/** Contacts and deals are added one at a time, so that a caller can yield in between. */
export function createRecordIndex(stages: IndexedStage[], tags: IndexedTag[]): RecordIndex {
  const index: RecordIndex = {
    contacts: new Map(),
    deals: new Map(),
    stages: sortBy(stages, ['order']),
    tags,
    dealIdsByContact: new Map(),
    namesByKey: new Map(),
    keysByLength: new Map(),
  };
  for (const { id, name } of stages) {
    indexName(index, { kind: 'stage', id, contactId: null, keys: listKeys(name) });
  }
  for (const { id, name } of tags) {
    indexName(index, { kind: 'tag', id, contactId: null, keys: listKeys(name) });
  }
  return index;
}

export function indexContact(index: RecordIndex, contact: IndexedContact): void {
  const { id, firstName, lastName, company } = contact;
  const nameParts = isCjk(lastName) ? [lastName, firstName] : [firstName, lastName];
  index.contacts.set(id, contact);
  indexName(index, {
    kind: 'person',
    id,
    contactId: id,
    keys: compact(nameParts).flatMap(listWords),
  });
  indexName(index, { kind: 'company', id, contactId: id, keys: listKeys(company ?? '') });
}

/** Skips a deal whose contact is not in the index, as the deals of a deleted contact are hidden. */
export function indexDeal(index: RecordIndex, deal: IndexedDeal): void {
  const { id, contactId, title } = deal;
  if (index.contacts.has(contactId)) {
    index.deals.set(id, deal);
    appendValue(index.dealIdsByContact, contactId, id);
    indexName(index, { kind: 'deal', id, contactId, keys: listKeys(title) });
  }
}

export function listOpenDeals(index: RecordIndex): IndexedDeal[] {
  return [...index.deals.values()].filter((deal) => deal.status === 'open');
}

export function appendValue<Key, Value>(map: Map<Key, Value[]>, key: Key, value: Value): void {
  const values = map.get(key) ?? [];
  values.push(value);
  map.set(key, values);
}

function indexName(index: RecordIndex, name: IndexedName): void {
  for (const key of uniq(name.keys)) {
    if (!index.namesByKey.has(key) && !isCjk(key)) {
      appendValue(index.keysByLength, key.length, key);
    }
    appendValue(index.namesByKey, key, name);
  }
}

function listWords(name: string): string[] {
  return splitWords(normalizeText(name)).map((word) => word.text);
}

/** CJK text has no word boundaries, so its keys are the overlapping pairs of characters. */
function listKeys(name: string): string[] {
  return listWords(name).flatMap((word) =>
    isCjk(word) && word.length > 2
      ? range(word.length - 1).map((start) => word.slice(start, start + 2))
      : [word],
  );
}
