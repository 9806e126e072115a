import { isEqual, pickBy } from 'es-toolkit';

/** An ISO 8601 instant in UTC with milliseconds, as `Date.prototype.toISOString` returns it. */
export type Instant = string;

export const MAX_TEXT_LENGTH = 200;

/** The fields that the write path maintains on every synced record. */
export interface RecordMetadata {
  id: string;
  workspaceId: string;
  createdAt: Instant;
  updatedAt: Instant;
  updatedBy: string;
  deleted: boolean;
  deletedAt: Instant | null;
}

export function pickChangedFields<Fields extends object>(
  original: Fields,
  edited: Partial<Fields>,
): Partial<Fields> {
  return pickBy(
    edited,
    (value, name) => value !== undefined && !isEqual(value, original[name as keyof Fields]),
  );
}
