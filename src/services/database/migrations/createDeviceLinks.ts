export const CREATE_DEVICE_LINKS: string[] = [
  `CREATE TABLE device_links (
    workspace_id TEXT NOT NULL,
    device_contact_id TEXT NOT NULL,
    contact_id TEXT NOT NULL,
    app_master_fields TEXT NOT NULL,
    snapshot TEXT NOT NULL,
    linked_at INTEGER NOT NULL,
    PRIMARY KEY (workspace_id, device_contact_id)
  )`,
  'CREATE INDEX device_links_by_contact ON device_links (workspace_id, contact_id)',
];
