/** The indexes cover the search for due contacts, so that it reads no table row. */
export const ADD_VISIT_INTERVAL: string[] = [
  'ALTER TABLE contacts ADD COLUMN visit_interval_weeks INTEGER',
  `CREATE INDEX contacts_with_visit_interval
    ON contacts (workspace_id, deleted, visit_interval_weeks, id, owner_id, created_at, lat, lng)
    WHERE visit_interval_weeks IS NOT NULL`,
  `CREATE INDEX visits_by_contact ON activities (workspace_id, contact_id, deleted, type, at)
    WHERE type = 'visit'`,
];
