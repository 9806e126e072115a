import { and, count, inArray, type SQLWrapper } from 'drizzle-orm';
import type { GeocodeStatus } from '@/domain/contacts/position';
import { isActiveRecord } from '../conditions';
import { contacts } from '../schema/contacts';
import type { WorkspaceStore } from '../workspaceStore';

export interface GeocodeProgress {
  placedCount: number;
  pendingCount: number;
  failedCount: number;
}

/** Counts the contacts whose ids the subquery `contactIds` selects. */
export async function countGeocodeProgress(
  store: WorkspaceStore,
  contactIds: SQLWrapper,
): Promise<GeocodeProgress> {
  const rows = await store.database.orm
    .select({ status: contacts.geocodeStatus, contactCount: count() })
    .from(contacts)
    .where(and(isActiveRecord(store, contacts), inArray(contacts.id, contactIds)))
    .groupBy(contacts.geocodeStatus);
  const getCount = (status: GeocodeStatus): number =>
    rows.find((row) => row.status === status)?.contactCount ?? 0;
  return {
    placedCount: getCount('ok') + getCount('manual'),
    pendingCount: getCount('pending'),
    failedCount: getCount('failed'),
  };
}
