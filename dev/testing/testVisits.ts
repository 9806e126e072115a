import type { Activity } from '@/domain/activities/activity';
import type { Contact, ContactFields } from '@/domain/contacts/contact';
import { addLocalDays, parseLocalDate } from '@/domain/dates';
import type { WorkspaceStore } from '@/services/database/workspaceStore';
import { buildRoadPoint, ROUTE_DATE } from './testRoutes';
import { addActivity, addContact, createTestStore } from './testStore';

/** Creates a store whose clock stands at 08:00 on `ROUTE_DATE`, a Tuesday. */
export async function createMorningStore(): Promise<WorkspaceStore> {
  const getDeviceTime = (): number => parseLocalDate(ROUTE_DATE, '08:00').getTime();
  return { ...(await createTestStore()), getDeviceTime };
}

/** Adds a contact with an interval of two weeks. It is due until it has a visit. */
export function addRegularContact(
  store: WorkspaceStore,
  kilometer = 1,
  fields: Partial<ContactFields> = {},
): Promise<Contact> {
  return addContact(store, {
    ...buildRoadPoint(kilometer),
    geocodeStatus: 'manual',
    visitIntervalWeeks: 2,
    ...fields,
  });
}

/** Adds a visit at 15:00, `dayOffset` days from `ROUTE_DATE`. */
export function addVisit(
  store: WorkspaceStore,
  contactId: string,
  dayOffset: number,
): Promise<Activity> {
  const at = parseLocalDate(addLocalDays(ROUTE_DATE, dayOffset), '15:00').toISOString();
  return addActivity(store, { contactId, type: 'visit', at });
}
