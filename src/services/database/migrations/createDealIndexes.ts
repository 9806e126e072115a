export const CREATE_DEAL_INDEXES: string[] = [
  // Covers the pipeline's totals and search, so they read no table row of a deal.
  `CREATE INDEX deals_by_status ON deals (workspace_id, status, deleted, stage_id,
    currency, probability, contact_id, id, value_cents, search_text)`,
];
