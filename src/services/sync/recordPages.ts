import { chunk } from 'es-toolkit';
import { isInWorkspace } from '../database/conditions';
import { ENTITY_TABLES } from '../database/entityTables';
import { listRecords } from '../database/recordReads';
import type { WorkspaceStore } from '../database/workspaceStore';
import { hasIdOf } from './opQueue';
import type { EntityName, EntityRecord } from '@/domain/entities';

const RECORDS_PER_PAGE = 1000;

/** Visits the records and tombstones of `entity` without holding all of them in memory. */
export async function visitRecordPages(
  store: WorkspaceStore,
  entity: EntityName,
  visitPage: (records: EntityRecord<EntityName>[]) => Promise<void>,
): Promise<void> {
  const table = ENTITY_TABLES[entity];
  const keys = await store.database.orm
    .select({ id: table.id })
    .from(table)
    .where(isInWorkspace(store, table))
    .orderBy(table.id);
  for (const pageKeys of chunk(keys, RECORDS_PER_PAGE)) {
    await visitPage(await listRecords(store, entity, hasIdOf(table, pageKeys)));
  }
}
