export const CREATE_DEAL_INDEXES: string[] = [
  // Covers the pipeline's totals, search and filters and Today's idle deals, so they read no
  // table row of a deal.
  `CREATE INDEX deals_by_status ON deals (workspace_id, status, deleted, stage_id,
    currency, probability, contact_id, id, value_cents, search_text,
    owner_id, tag_ids, expected_close, created_at)`,
];
