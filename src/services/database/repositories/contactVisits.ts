import { and, eq, sql } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import type { Contact } from '@/domain/contacts/contact';
import { type LocalDate, toLocalDate } from '@/domain/dates';
import type { Instant } from '@/domain/records';
import { isActiveRecord } from '../conditions';
import { getRecordsById } from '../recordReads';
import { updateRecords } from '../recordWrites';
import { activities } from '../schema/activities';
import { runTransaction, type WorkspaceStore } from '../workspaceStore';
import { selectPlannedStops } from './dueContacts';

export interface ContactVisits {
  lastVisitAt: Instant | null;
  /** The date of the next planned visit or route stop, by any member. */
  plannedDate: LocalDate | null;
}

export interface VisitIntervalChange {
  ids: string[];
  visitIntervalWeeks: number | null;
}

export async function getContactVisits(
  store: WorkspaceStore,
  contactId: string,
): Promise<ContactVisits> {
  const now = new Date(store.getDeviceTime()).toISOString();
  const [row] = await store.database.orm
    .select({
      lastVisitAt: sql<Instant | null>`max(at) FILTER (WHERE at <= ${now})`,
      nextVisitAt: sql<Instant | null>`min(at) FILTER (WHERE at > ${now})`,
      nextStopDate: sql<LocalDate | null>`(
        SELECT min(date) FROM (${selectPlannedStops(store)}) WHERE contact_id = ${contactId})`,
    })
    .from(activities)
    .where(
      and(
        isActiveRecord(store, activities),
        eq(activities.contactId, contactId),
        eq(activities.type, 'visit'),
      ),
    );
  const nextVisitDate = row?.nextVisitAt && toLocalDate(new Date(row.nextVisitAt));
  const [plannedDate = null] = compact([nextVisitDate, row?.nextStopDate]).sort();
  return { lastVisitAt: row?.lastVisitAt ?? null, plannedDate };
}

/** Returns the contacts as they were before, for `restoreVisitIntervals`. */
export function setVisitInterval(
  store: WorkspaceStore,
  { ids, visitIntervalWeeks }: VisitIntervalChange,
): Promise<Map<string, Contact>> {
  return runTransaction(store, async (transaction) => {
    const previousContacts = await getRecordsById(transaction, 'contact', ids);
    await updateRecords(transaction, 'contact', ids, { visitIntervalWeeks });
    return previousContacts;
  });
}

export function restoreVisitIntervals(
  store: WorkspaceStore,
  previousContacts: Map<string, Contact>,
): Promise<void> {
  return updateRecords(store, 'contact', [...previousContacts.keys()], ({ id }) => ({
    visitIntervalWeeks: previousContacts.get(id)?.visitIntervalWeeks,
  }));
}
