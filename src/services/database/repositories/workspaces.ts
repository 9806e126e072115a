import { and, eq, inArray, or, sql } from 'drizzle-orm';
import { isEqual, omit, sortBy } from 'es-toolkit';
import { v7 as createUuid } from 'uuid';
import type { StageFields } from '@/domain/stages/stage';
import type { FormerMember, Workspace, WorkspaceFields } from '@/domain/workspaces/workspace';
import type { WorkspaceDetails } from '@/services/api/workspaces';
import { isInWorkspace } from '../conditions';
import type { Database } from '../database';
import { prepareQuery, STORE_PLACEHOLDERS } from '../preparedQuery';
import { createRecords } from '../recordWrites';
import { formerMembers, members, workspaceAccess, workspaces } from '../schema/workspaces';
import { createWorkspaceStore, runTransaction, type WorkspaceStore } from '../workspaceStore';
import { listFormerMembers, listMembers } from './members';

export interface NewWorkspace extends WorkspaceFields {
  stages: StageFields[];
}

/** Creates a workspace that exists only on this device, owned by a new local user id. */
export async function createSoloWorkspace(
  database: Database,
  { name, currency, stages }: NewWorkspace,
): Promise<WorkspaceStore> {
  const store = createWorkspaceStore(database, createUuid(), createUuid());
  await runTransaction(store, async (transaction) => {
    await transaction.database.orm.insert(workspaces).values({
      id: store.workspaceId,
      name,
      currency,
      ownerId: store.userId,
      createdAt: new Date(store.getDeviceTime()).toISOString(),
      isSolo: true,
    });
    await createRecords(transaction, 'stage', stages);
    transaction.database.publishChange('workspace');
  });
  return store;
}

const getWorkspaceQuery = prepareQuery((orm) =>
  orm
    .select()
    .from(workspaces)
    .where(eq(workspaces.id, sql.placeholder('id'))),
);

export async function findWorkspace(database: Database, id: string): Promise<Workspace | null> {
  const row = await getWorkspaceQuery(database).get({ id });
  return row ? omit(row, ['clockOffsetMs']) : null;
}

/** Returns the solo workspaces, which belong to the device, and the shared ones of `accountId`. */
export async function listVisibleWorkspaces(
  database: Database,
  accountId: string | null,
): Promise<Workspace[]> {
  const accessibleIds = database.orm
    .select({ id: workspaceAccess.workspaceId })
    .from(workspaceAccess)
    .where(eq(workspaceAccess.userId, accountId ?? ''));
  const rows = await database.orm
    .select()
    .from(workspaces)
    .where(or(eq(workspaces.isSolo, true), inArray(workspaces.id, accessibleIds)))
    .orderBy(workspaces.createdAt);
  return rows.map((row) => omit(row, ['clockOffsetMs']));
}

export async function updateSoloWorkspace(
  { database, workspaceId }: WorkspaceStore,
  changes: Partial<WorkspaceFields>,
): Promise<void> {
  await database.orm.update(workspaces).set(changes).where(eq(workspaces.id, workspaceId));
  database.publishChange('workspace');
}

/** Stores the server's description of a workspace, and makes it visible to `store.userId`. */
export function saveSharedWorkspace(
  store: WorkspaceStore,
  details: WorkspaceDetails,
): Promise<void> {
  return runTransaction(store, async (transaction) => {
    if (await isSaved(transaction, details)) {
      return;
    }
    const { database, workspaceId, userId } = transaction;
    const workspace = toSharedWorkspace(details);
    await database.orm
      .insert(workspaces)
      .values(workspace)
      .onConflictDoUpdate({ target: workspaces.id, set: workspace });
    await database.orm
      .insert(workspaceAccess)
      .values({ workspaceId, userId })
      .onConflictDoNothing();
    await deleteMembers(transaction);
    for (const member of details.members) {
      await database.orm.insert(members).values(member);
    }
    for (const formerMember of details.formerMembers) {
      await database.orm.insert(formerMembers).values({ ...formerMember, workspaceId });
    }
    database.publishChange('workspace');
    database.publishChange('member');
  });
}

/**
 * Hides the workspace from `store.userId`. Returns true, and deletes the workspace and its members,
 * when no other account on this device uses the copy. The caller then deletes the records.
 */
export function removeWorkspaceAccess(store: WorkspaceStore): Promise<boolean> {
  return runTransaction(store, async (transaction) => {
    const { orm, publishChange } = transaction.database;
    const isAccessToWorkspace = isInWorkspace(store, workspaceAccess);
    await orm
      .delete(workspaceAccess)
      .where(and(isAccessToWorkspace, eq(workspaceAccess.userId, store.userId)));
    const isUnused = (await listAccountIds(transaction)).length === 0;
    if (isUnused) {
      await orm.delete(workspaces).where(eq(workspaces.id, store.workspaceId));
      await deleteMembers(transaction);
    }
    publishChange('workspace');
    return isUnused;
  });
}

/** Every sync response repeats the details, and rewriting them would refetch every screen. */
async function isSaved(store: WorkspaceStore, details: WorkspaceDetails): Promise<boolean> {
  return (
    (await listAccountIds(store)).includes(store.userId) &&
    isEqual(await findWorkspace(store.database, details.id), toSharedWorkspace(details)) &&
    hasSameUsers(await listMembers(store), details.members) &&
    hasSameUsers(await listFormerMembers(store), details.formerMembers)
  );
}

function hasSameUsers(stored: FormerMember[], received: FormerMember[]): boolean {
  return isEqual(sortBy(stored, ['userId']), sortBy(received, ['userId']));
}

function toSharedWorkspace({
  id,
  name,
  ownerId,
  currency,
  createdAt,
}: WorkspaceDetails): Workspace {
  return { id, name, ownerId, currency, createdAt, isSolo: false };
}

const getAccessQuery = prepareQuery((orm) =>
  orm.select().from(workspaceAccess).where(isInWorkspace(STORE_PLACEHOLDERS, workspaceAccess)),
);

async function listAccountIds(store: WorkspaceStore): Promise<string[]> {
  const rows = await getAccessQuery(store.database).all(store);
  return rows.map((row) => row.userId);
}

async function deleteMembers(store: WorkspaceStore): Promise<void> {
  await store.database.orm.delete(members).where(isInWorkspace(store, members));
  await store.database.orm.delete(formerMembers).where(isInWorkspace(store, formerMembers));
}
