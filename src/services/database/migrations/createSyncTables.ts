export const CREATE_SYNC_TABLES: string[] = [
  'CREATE TABLE sync_device (id TEXT NOT NULL)',
  'INSERT INTO sync_device VALUES (lower(hex(randomblob(16))))',
  `CREATE TABLE sync_states (
    workspace_id TEXT PRIMARY KEY,
    user_id TEXT,
    cursor TEXT,
    schema_signature TEXT NOT NULL,
    needs_full_pull INTEGER NOT NULL,
    has_stale_records INTEGER NOT NULL,
    is_first_pull INTEGER NOT NULL,
    upload_op_count INTEGER,
    last_sync_at TEXT
  )`,
  `CREATE TABLE sync_stale_records (
    workspace_id TEXT NOT NULL,
    entity TEXT NOT NULL,
    id TEXT NOT NULL,
    PRIMARY KEY (workspace_id, entity, id)
  ) WITHOUT ROWID`,
  `CREATE TABLE sync_rejections (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    workspace_id TEXT NOT NULL,
    user_id TEXT NOT NULL,
    entity TEXT NOT NULL,
    entity_id TEXT NOT NULL,
    op TEXT NOT NULL,
    payload TEXT NOT NULL,
    created_at TEXT NOT NULL,
    attempts INTEGER NOT NULL,
    code TEXT NOT NULL,
    record TEXT,
    is_missing_on_server INTEGER NOT NULL
  )`,
  'CREATE INDEX sync_ops_by_id ON sync_ops (id)',
  'CREATE INDEX sync_ops_by_record ON sync_ops (workspace_id, user_id, entity_id)',
];
