import { isPlainObject } from 'es-toolkit';
import type { EntityName } from '../entities';
import type { Instant } from '../records';
import type { Workspace } from '../workspaces/workspace';

export const BACKUP_FORMAT = 'pinroute-backup';
/** Increase it when an older app would misread a backup. A new field or entity needs no increase. */
export const BACKUP_VERSION = 1;

export interface BackupHeader {
  format: typeof BACKUP_FORMAT;
  version: number;
  createdAt: Instant;
  workspace: Pick<Workspace, 'name' | 'currency'>;
}

/** A backup is JSON Lines: the header, one line per record and per JPEG, and their number. */
export type BackupLine =
  | BackupHeader
  | { entity: EntityName; record: object }
  | { photoId: string; jpeg: string }
  | { recordCount: number };

export type BackupErrorCode = 'not_a_backup' | 'newer_version' | 'damaged';

export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'BackupError';
  }
}

export function formatBackupLine(line: BackupLine): string {
  return `${JSON.stringify(line)}\n`;
}

/** Returns an empty object for a line that is not a JSON object. */
export function parseBackupLine(text: string): Record<string, unknown> {
  try {
    const value: unknown = JSON.parse(text);
    return isPlainObject(value) ? value : {};
  } catch {
    return {};
  }
}
