export const CREATE_ACTIVITY_INDEXES: string[] = [
  'CREATE INDEX activities_by_deal ON activities (workspace_id, deal_id, deleted, at)',
  `CREATE INDEX activities_by_time
    ON activities (workspace_id, deleted, at, author_id, contact_id)`,
  `CREATE INDEX follow_ups_by_date
    ON activities (workspace_id, deleted, follow_up_done, follow_up_due, id, author_id, contact_id)
    WHERE follow_up_due IS NOT NULL`,
  `CREATE INDEX follow_ups_by_contact
    ON activities (workspace_id, contact_id, deleted, follow_up_done, follow_up_due, id)
    WHERE follow_up_due IS NOT NULL`,
  `CREATE INDEX follow_ups_by_deal
    ON activities (workspace_id, deal_id, deleted, follow_up_done, follow_up_due, id)
    WHERE follow_up_due IS NOT NULL`,
];
