import { type LocalDate, toLocalDate } from '@/domain/dates';
import type { Database } from './database';

/** The database as one user sees one workspace. Every repository function takes it first. */
export type WorkspaceStore = {
  database: Database;
  workspaceId: string;
  userId: string;
  /** The device clock, in milliseconds since the epoch. */
  getDeviceTime: () => number;
};

export function createWorkspaceStore(
  database: Database,
  workspaceId: string,
  userId: string,
): WorkspaceStore {
  return { database, workspaceId, userId, getDeviceTime: () => Date.now() };
}

export function getCurrentDate(store: WorkspaceStore): LocalDate {
  return toLocalDate(new Date(store.getDeviceTime()));
}

/** Runs `work` atomically. `work` must use `transaction`, because `store` waits for it to end. */
export function runTransaction<Result>(
  store: WorkspaceStore,
  work: (transaction: WorkspaceStore) => Promise<Result>,
): Promise<Result> {
  return store.database.runTransaction((database) => work({ ...store, database }));
}
