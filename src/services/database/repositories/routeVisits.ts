import { and, eq, gte, lt } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { isActiveRecord } from '../conditions';
import { activities } from '../schema/activities';
import { contacts } from '../schema/contacts';
import type { WorkspaceStore } from '../workspaceStore';
import type { OwnerDateRange } from './routePlans';
import { formatCustomerName } from '@/domain/contacts/names';
import { addLocalDays, parseLocalDate } from '@/domain/dates';
import { getCoordinates } from '@/domain/geo/coordinates';
import type { Visit } from '@/domain/week/visit';

/** Lists one member's visits in order of time. The dates are in the device's time zone. */
export async function listVisits(
  store: WorkspaceStore,
  { ownerId, firstDate, lastDate }: OwnerDateRange,
): Promise<Visit[]> {
  const rows = await store.database.orm
    .select({
      activity: pick(activities, ['id', 'contactId', 'at']),
      contact: pick(contacts, ['firstName', 'lastName', 'company', 'lat', 'lng']),
    })
    .from(activities)
    .crossJoin(contacts)
    .where(
      and(
        isActiveRecord(store, activities),
        isActiveRecord(store, contacts),
        eq(contacts.id, activities.contactId),
        eq(activities.type, 'visit'),
        eq(activities.authorId, ownerId),
        gte(activities.at, parseLocalDate(firstDate).toISOString()),
        lt(activities.at, parseLocalDate(addLocalDays(lastDate, 1)).toISOString()),
      ),
    )
    .orderBy(activities.at);
  return rows.map(({ activity, contact }) => ({
    ...activity,
    name: formatCustomerName(contact),
    coordinates: getCoordinates(contact),
  }));
}
