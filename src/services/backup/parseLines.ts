import { getTableColumns } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { isPlainObject, isString, memoize, omit } from 'es-toolkit';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  BackupError,
  type BackupHeader,
} from '@/domain/backup/backupFormat';
import { FIELD_VALIDATORS, isCurrencyCode } from '@/domain/backup/fieldValidators';
import type { EntityName, EntityRecord } from '@/domain/entities';
import { DERIVED_COLUMNS, ENTITY_NAMES, ENTITY_TABLES } from '../database/entityTables';
import type { WorkspaceStore } from '../database/workspaceStore';

type JsonObject = Record<string, unknown>;

export interface RestoredRecord {
  entity: EntityName;
  record: EntityRecord<EntityName>;
}

const listStoredColumns = memoize((entity: EntityName) => {
  const columns: Record<string, SQLiteColumn> = getTableColumns(ENTITY_TABLES[entity]);
  return Object.entries(omit(columns, DERIVED_COLUMNS));
});

export function parseHeader({ format, version, workspace }: JsonObject): BackupHeader['workspace'] {
  if (format !== BACKUP_FORMAT || typeof version !== 'number') {
    throw new BackupError('not_a_backup', `the first line must be a ${BACKUP_FORMAT} header`);
  }
  if (version > BACKUP_VERSION) {
    const message = `version must be at most ${BACKUP_VERSION}, got ${version}`;
    throw new BackupError('newer_version', message);
  }
  if (
    !isPlainObject(workspace) ||
    !isString(workspace.name) ||
    !isCurrencyCode(workspace.currency)
  ) {
    throw new BackupError('damaged', 'workspace must have a name and a currency code');
  }
  return { name: workspace.name, currency: workspace.currency };
}

/** Validates a record line, and assigns the record to the workspace and user of `store`. */
export function parseRecord(line: JsonObject, store: WorkspaceStore): RestoredRecord {
  if (!isString(line.entity) || !isPlainObject(line.record)) {
    throw new BackupError('damaged', 'a record line must have an entity and a record');
  }
  const entity = ENTITY_NAMES.find((name) => name === line.entity);
  if (!entity) {
    throw new BackupError('newer_version', `entity ${line.entity} is unknown`);
  }
  const { workspaceId, userId } = store;
  const localIds: JsonObject = {
    workspaceId,
    ownerId: userId,
    authorId: userId,
    updatedBy: userId,
  };
  const record: JsonObject = {};
  for (const [field, column] of listStoredColumns(entity)) {
    // A field that is newer than the backup takes its column's default.
    const value = localIds[field] ?? line.record[field] ?? column.default ?? null;
    if (!isValidValue(value, field, column)) {
      throw new BackupError('damaged', `${entity} ${line.record.id} has an invalid ${field}`);
    }
    record[field] = value;
  }
  return { entity, record: record as object as EntityRecord<EntityName> };
}

function isValidValue(value: unknown, field: string, column: SQLiteColumn): boolean {
  if (value === null) {
    return !column.notNull;
  }
  return FIELD_VALIDATORS[field]?.(value) ?? typeof value === getValueType(column);
}

function getValueType(column: SQLiteColumn): string {
  if (column.dataType === 'custom') {
    return column.getSQLType() === 'text' ? 'string' : 'number';
  }
  return column.dataType === 'json' ? 'object' : column.dataType;
}
