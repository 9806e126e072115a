/**
 * Covers the join that hides the deals and activities of a deleted contact. SQLite prefers it to
 * the primary key only if it is unique.
 */
export const CREATE_CONTACT_JOIN_INDEX: string[] = [
  'CREATE UNIQUE INDEX contacts_by_id ON contacts (workspace_id, deleted, id)',
];
