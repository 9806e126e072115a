import { eq, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { ENTITY_TABLES } from '../entityTables';
import { findRecord, listActiveRecords, listRecords } from '../recordReads';
import { deleteRecords, restoreRecords, updateRecords } from '../recordWrites';
import { routes } from '../schema/routes';
import { runTransaction, type WorkspaceStore } from '../workspaceStore';
import { listDeviceLinks, saveDeviceLinks } from './deviceLinks';
import type { Contact, ContactFields } from '@/domain/contacts/contact';
import type { DeviceLink } from '@/domain/deviceContacts/deviceLink';
import { buildMergedFields, type MergeField, mergeStops } from '@/domain/duplicates/mergeRules';
import type { EntityFields, EntityName } from '@/domain/entities';
import type { Route } from '@/domain/routes/route';

type ChildEntityName = {
  [Name in EntityName]: EntityFields[Name] extends { contactId: string } ? Name : never;
}[EntityName];

export interface MergePreview {
  /** The contact that remains. */
  target: Contact;
  /** The contact that the merge deletes. */
  source: Contact;
  /** The teammates' routes that stop at `source`. Only a route's owner can change it. */
  teammateRouteCount: number;
}

export interface MergeRequest {
  targetId: string;
  sourceId: string;
  sourceFields: MergeField[];
}

/** The state before a merge, as far as the merge changed it. */
export interface MergeReceipt extends Omit<MergeRequest, 'sourceFields'> {
  targetFields: Partial<ContactFields>;
  movedIds: Record<ChildEntityName, string[]>;
  routes: Route[];
  deviceLinks: DeviceLink[];
}

/** Returns null when one of the contacts is deleted. */
export async function previewMerge(
  store: WorkspaceStore,
  originalId: string,
  duplicateId: string,
): Promise<MergePreview | null> {
  const original = await findRecord(store, 'contact', originalId);
  const duplicate = await findRecord(store, 'contact', duplicateId);
  if (!original || !duplicate) {
    return null;
  }
  const originalRouteCount = await countTeammateRoutes(store, originalId);
  const duplicateRouteCount = await countTeammateRoutes(store, duplicateId);
  return duplicateRouteCount > originalRouteCount
    ? { target: duplicate, source: original, teammateRouteCount: originalRouteCount }
    : { target: original, source: duplicate, teammateRouteCount: duplicateRouteCount };
}

export function mergeContacts(
  store: WorkspaceStore,
  { targetId, sourceId, sourceFields }: MergeRequest,
): Promise<MergeReceipt> {
  return runTransaction(store, async (transaction) => {
    const target = await findRecord(transaction, 'contact', targetId);
    const source = await findRecord(transaction, 'contact', sourceId);
    if (!target || !source) {
      throw new Error(`contacts ${targetId} and ${sourceId} must both exist`);
    }
    const mergedFields = buildMergedFields(target, source, sourceFields);
    await updateRecords(transaction, 'contact', [targetId], mergedFields);
    const receipt: MergeReceipt = {
      targetId,
      sourceId,
      targetFields: pick(target, Object.keys(mergedFields) as (keyof ContactFields)[]),
      movedIds: {
        deal: await moveChildRecords(transaction, 'deal', targetId, sourceId),
        activity: await moveChildRecords(transaction, 'activity', targetId, sourceId),
      },
      routes: await moveStops(transaction, targetId, sourceId),
      deviceLinks: await moveDeviceLinks(transaction, targetId, sourceId),
    };
    await deleteRecords(transaction, 'contact', [sourceId]);
    return receipt;
  });
}

export function undoMerge(store: WorkspaceStore, receipt: MergeReceipt): Promise<void> {
  return runTransaction(store, async (transaction) => {
    await restoreRecords(transaction, 'contact', [receipt.sourceId]);
    await updateRecords(transaction, 'contact', [receipt.targetId], receipt.targetFields);
    for (const [entity, ids] of Object.entries(receipt.movedIds)) {
      const edit = { contactId: receipt.sourceId };
      await updateRecords(transaction, entity as ChildEntityName, ids, edit);
    }
    for (const { id, stops } of receipt.routes) {
      await updateRecords(transaction, 'route', [id], { stops });
    }
    await saveDeviceLinks(transaction, receipt.deviceLinks);
  });
}

async function moveChildRecords(
  store: WorkspaceStore,
  entity: ChildEntityName,
  targetId: string,
  sourceId: string,
): Promise<string[]> {
  const records = await listRecords(store, entity, eq(ENTITY_TABLES[entity].contactId, sourceId));
  const ids = records.map((record) => record.id);
  await updateRecords(store, entity, ids, { contactId: targetId });
  return ids;
}

async function moveStops(
  store: WorkspaceStore,
  targetId: string,
  sourceId: string,
): Promise<Route[]> {
  const allRoutes = await listRoutesWithStop(store, sourceId);
  const ownRoutes = allRoutes.filter((route) => route.ownerId === store.userId);
  for (const { id, stops } of ownRoutes) {
    await updateRecords(store, 'route', [id], { stops: mergeStops(stops, targetId, sourceId) });
  }
  return ownRoutes;
}

async function moveDeviceLinks(
  store: WorkspaceStore,
  targetId: string,
  sourceId: string,
): Promise<DeviceLink[]> {
  const links = await listDeviceLinks(store, sourceId);
  const changes = { contactId: targetId, linkedAt: store.getDeviceTime() };
  await saveDeviceLinks(
    store,
    links.map((link) => ({ ...link, ...changes })),
  );
  return links;
}

async function countTeammateRoutes(store: WorkspaceStore, contactId: string): Promise<number> {
  const allRoutes = await listRoutesWithStop(store, contactId);
  return allRoutes.filter((route) => route.ownerId !== store.userId).length;
}

function listRoutesWithStop(store: WorkspaceStore, contactId: string): Promise<Route[]> {
  const hasStop = sql`EXISTS (
    SELECT 1 FROM json_each(${routes.stops}) WHERE value ->> 'contactId' = ${contactId}
  )`;
  return listActiveRecords(store, 'route', hasStop);
}
