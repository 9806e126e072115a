import { countBy, sortBy } from 'es-toolkit';
import { buildSortKey } from '@/domain/sortKey';
import type { Tag } from '@/domain/tags/tag';
import { findTagByName, pickLeastUsedColor, setTagId } from '@/domain/tags/tagRules';
import { hasAnyTag, isActiveRecord } from '../conditions';
import { ENTITY_TABLES, getSortLanguage } from '../entityTables';
import { listActiveRecords, listRecords } from '../recordReads';
import { createRecord, deleteRecords, updateRecords } from '../recordWrites';
import { contacts } from '../schema/contacts';
import { runTransaction, type WorkspaceStore } from '../workspaceStore';

const TAGGED_ENTITIES = ['contact', 'deal'] as const;

export interface TagAssignment {
  entity: (typeof TAGGED_ENTITIES)[number];
  ids: string[];
  tagId: string;
  isAttached: boolean;
}

export async function listTags(store: WorkspaceStore): Promise<Tag[]> {
  const language = await getSortLanguage(store.database);
  return sortBy(await listActiveRecords(store, 'tag'), [
    (tag): string => buildSortKey(tag.name, language),
  ]);
}

export async function countContactsByTag(store: WorkspaceStore): Promise<Record<string, number>> {
  const rows = await store.database.orm
    .select({ tagIds: contacts.tagIds })
    .from(contacts)
    .where(isActiveRecord(store, contacts));
  return countBy(
    rows.flatMap((row) => row.tagIds),
    (tagId) => tagId,
  );
}

export function findOrCreateTag(store: WorkspaceStore, name: string): Promise<Tag> {
  return runTransaction(store, async (transaction) => {
    const tags = await listActiveRecords(transaction, 'tag');
    return (
      findTagByName(tags, name) ??
      createRecord(transaction, 'tag', { name: name.trim(), color: pickLeastUsedColor(tags) })
    );
  });
}

export function assignTag(
  store: WorkspaceStore,
  { entity, ids, tagId, isAttached }: TagAssignment,
): Promise<void> {
  return updateRecords(store, entity, ids, (record) => ({
    tagIds: setTagId(record.tagIds, tagId, isAttached),
  }));
}

/** Also removes the tag from every record, deleted ones included. */
export function deleteTag(store: WorkspaceStore, tagId: string): Promise<void> {
  return runTransaction(store, async (transaction) => {
    for (const entity of TAGGED_ENTITIES) {
      const records = await listRecords(
        transaction,
        entity,
        hasAnyTag(ENTITY_TABLES[entity].tagIds, [tagId]),
      );
      const ids = records.map((record) => record.id);
      await assignTag(transaction, { entity, ids, tagId, isAttached: false });
    }
    await deleteRecords(transaction, 'tag', [tagId]);
  });
}
