import { omit, pick } from 'es-toolkit';
import type { Contact, ContactFields } from '@/domain/contacts/contact';
import { POSITION_FIELDS } from '@/domain/contacts/position';
import type { DeviceLink } from '@/domain/deviceContacts/deviceLink';
import { buildMergedFields, type MergeField } from '@/domain/duplicates/mergeRules';
import type { Route } from '@/domain/routes/route';
import { findRecord } from '../recordReads';
import { deleteRecords, restoreRecords, updateRecords } from '../recordWrites';
import { runTransaction, type WorkspaceStore } from '../workspaceStore';
import { requestGeocode } from './contactPositions';
import { saveDeviceLinks } from './deviceLinks';
import {
  type ChildEntityName,
  countTeammateRoutes,
  moveChildRecords,
  moveDeviceLinks,
  moveStops,
} from './mergeReferences';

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
    await restoreFields(transaction, receipt.targetId, receipt.targetFields);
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

async function restoreFields(
  store: WorkspaceStore,
  id: string,
  fields: Partial<ContactFields>,
): Promise<void> {
  if ('geocodeStatus' in fields) {
    // The server removes a manual pin only for a reset that is sent without an address.
    await updateRecords(store, 'contact', [id], omit(fields, POSITION_FIELDS));
    await requestGeocode(store, id);
  }
  await updateRecords(store, 'contact', [id], fields);
}
