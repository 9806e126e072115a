export const CREATE_IMPORT_TABLES: string[] = [
  `CREATE TABLE import_runs (
    id TEXT PRIMARY KEY,
    workspace_id TEXT NOT NULL,
    file_name TEXT NOT NULL,
    record_type TEXT NOT NULL,
    started_at TEXT NOT NULL,
    record_count INTEGER NOT NULL,
    created_count INTEGER NOT NULL,
    updated_count INTEGER NOT NULL,
    unchanged_count INTEGER NOT NULL,
    skipped_count INTEGER NOT NULL,
    is_undone INTEGER NOT NULL,
    issues TEXT NOT NULL
  )`,
  `CREATE TABLE import_changes (
    sequence INTEGER PRIMARY KEY,
    workspace_id TEXT NOT NULL,
    run_id TEXT NOT NULL,
    entity TEXT NOT NULL,
    entity_id TEXT NOT NULL,
    contact_change TEXT
  )`,
  'CREATE INDEX import_changes_by_run ON import_changes (run_id)',
];
