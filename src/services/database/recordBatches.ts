import { chunk, compact } from 'es-toolkit';
import type { EntityName, EntityRecord } from '@/domain/entities';
import { isActiveRecord, isInWorkspace } from './conditions';
import { ENTITY_TABLES } from './entityTables';
import { getRecordsById } from './recordReads';
import { ROWS_PER_STATEMENT } from './replaceRows';
import type { WorkspaceStore } from './workspaceStore';

/** Passes the records to `handleBatch`, the oldest first, without loading them all at once. */
export async function readRecordBatches<Name extends EntityName>(
  store: WorkspaceStore,
  entity: Name,
  handleBatch: (records: EntityRecord<Name>[]) => void | Promise<void>,
  { includesDeleted = false } = {},
): Promise<void> {
  const table = ENTITY_TABLES[entity as EntityName];
  const rows = await store.database.orm
    .select({ id: table.id })
    .from(table)
    .where(includesDeleted ? isInWorkspace(store, table) : isActiveRecord(store, table))
    .orderBy(table.id);
  for (const ids of chunk(
    rows.map(({ id }) => id),
    ROWS_PER_STATEMENT,
  )) {
    const recordsById = await getRecordsById(store, entity, ids);
    await handleBatch(compact(ids.map((id) => recordsById.get(id))));
  }
}
