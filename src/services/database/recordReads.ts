import { and, getTableColumns, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { omit } from 'es-toolkit';
import type { EntityName, EntityRecord } from '@/domain/entities';
import { isActiveRecord, isInWorkspace, isOneOf } from './conditions';
import { DERIVED_COLUMNS, ENTITY_TABLES } from './entityTables';
import type { WorkspaceStore } from './workspaceStore';

/** Returns the workspace's records that match `condition`, deleted ones included. */
export async function listRecords<Name extends EntityName>(
  store: WorkspaceStore,
  entity: Name,
  condition?: SQL,
): Promise<EntityRecord<Name>[]> {
  const table: SQLiteTable = ENTITY_TABLES[entity];
  const columns: Record<string, SQLiteColumn> = omit(getTableColumns(table), DERIVED_COLUMNS);
  const rows = await store.database.orm
    .select(columns)
    .from(table)
    .where(and(isInWorkspace(store, ENTITY_TABLES[entity]), condition))
    .values();
  // ENTITY_TABLES is checked against EntityRecord, but Drizzle cannot infer a generic table's row.
  return decodeRows(columns, rows) as EntityRecord<Name>[];
}

/** Drizzle's own mapping looks up the column's class for every value, which dominates a bulk read. */
function decodeRows(columns: Record<string, SQLiteColumn>, rows: unknown[][]): unknown[] {
  const fields = Object.entries(columns).map(([name, column], index) => ({ name, column, index }));
  return rows.map((row) => {
    const record: Record<string, unknown> = {};
    for (const { name, column, index } of fields) {
      record[name] = row[index] === null ? null : column.mapFromDriverValue(row[index]);
    }
    return record;
  });
}

export function listActiveRecords<Name extends EntityName>(
  store: WorkspaceStore,
  entity: Name,
  condition?: SQL,
): Promise<EntityRecord<Name>[]> {
  return listRecords(store, entity, and(isActiveRecord(store, ENTITY_TABLES[entity]), condition));
}

/** Returns the stored records among `ids`, deleted ones included. */
export async function getRecordsById<Name extends EntityName>(
  store: WorkspaceStore,
  entity: Name,
  ids: string[],
): Promise<Map<string, EntityRecord<Name>>> {
  if (ids.length === 0) {
    return new Map();
  }
  const records = await listRecords(store, entity, isOneOf(ENTITY_TABLES[entity].id, ids));
  return new Map(records.map((record) => [record.id, record]));
}

/** Returns null when the record is missing or deleted. */
export async function findRecord<Name extends EntityName>(
  store: WorkspaceStore,
  entity: Name,
  id: string,
): Promise<EntityRecord<Name> | null> {
  const record = (await getRecordsById(store, entity, [id])).get(id);
  return record && !record.deleted ? record : null;
}
