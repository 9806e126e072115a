export const CREATE_DEAL_INDEXES: string[] = [
  'CREATE INDEX deals_by_status ON deals (workspace_id, status, deleted, stage_id)',
];
