import { eq, sql } from 'drizzle-orm';
import type { DeviceLink } from '@/domain/deviceContacts/deviceLink';
import { mergeStops } from '@/domain/duplicates/mergeRules';
import type { EntityFields, EntityName } from '@/domain/entities';
import type { Route } from '@/domain/routes/route';
import { ENTITY_TABLES } from '../entityTables';
import { listRecords } from '../recordReads';
import { updateRecords } from '../recordWrites';
import { routes } from '../schema/routes';
import type { WorkspaceStore } from '../workspaceStore';
import { listDeviceLinks, saveDeviceLinks } from './deviceLinks';

/** The entities with a `contactId`. A new one fails to compile until a merge moves it too. */
export type ChildEntityName = {
  [Name in EntityName]: EntityFields[Name] extends { contactId: string } ? Name : never;
}[EntityName];

export async function moveChildRecords(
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

export async function moveStops(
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

export async function moveDeviceLinks(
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

export async function countTeammateRoutes(
  store: WorkspaceStore,
  contactId: string,
): Promise<number> {
  const allRoutes = await listRoutesWithStop(store, contactId);
  return allRoutes.filter((route) => !route.deleted && route.ownerId !== store.userId).length;
}

/** Includes deleted routes, which can be restored. */
function listRoutesWithStop(store: WorkspaceStore, contactId: string): Promise<Route[]> {
  const hasStop = sql`EXISTS (
    SELECT 1 FROM json_each(${routes.stops}) WHERE value ->> 'contactId' = ${contactId}
  )`;
  return listRecords(store, 'route', hasStop);
}
