/** Covers the map's pins, its filters and Nearby, so that they never read the table. */
export const CREATE_POSITION_INDEX: string[] = [
  `CREATE INDEX contacts_by_position ON contacts (workspace_id, deleted, lat, lng,
    id, first_name, last_name, company, owner_id, tag_ids) WHERE lat IS NOT NULL`,
];
