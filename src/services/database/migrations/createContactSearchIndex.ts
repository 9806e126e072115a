/**
 * Covers a search, which then scans a third of the bytes of the table. It is ordered by id, so that
 * a bulk insert appends to it.
 */
export const CREATE_CONTACT_SEARCH_INDEX: string[] = [
  `CREATE INDEX contacts_for_search
    ON contacts (workspace_id, deleted, id, search_text, name_sort_key, tag_ids, lat, lng)`,
];
