import { buildRecordTableSql } from './createRecordTables';

export const CREATE_PHOTO_TABLES: string[] = [
  buildRecordTableSql('photos', 'activity_id TEXT NOT NULL, is_uploaded INTEGER NOT NULL'),
  'CREATE INDEX photos_by_activity ON photos (workspace_id, activity_id, deleted, id)',
  'CREATE INDEX photos_by_upload ON photos (workspace_id, is_uploaded, deleted, id)',
  `CREATE TABLE photo_files (
    workspace_id TEXT NOT NULL,
    photo_id TEXT NOT NULL,
    file_name TEXT NOT NULL,
    error_code TEXT,
    PRIMARY KEY (workspace_id, photo_id)
  )`,
];
