import { and, count, desc, eq } from 'drizzle-orm';
import type { ContactReference } from '@/domain/fileExport/csvColumns';
import { isActiveRecord } from '../conditions';
import { ENTITY_TABLES } from '../entityTables';
import { contacts } from '../schema/contacts';
import type { WorkspaceStore } from '../workspaceStore';

/** Returns the fields by which a file refers to each contact, the newest contact first. */
export function listContactReferences(
  store: WorkspaceStore,
): Promise<(ContactReference & { id: string })[]> {
  const { id, firstName, lastName, company, emails } = contacts;
  return store.database.orm
    .select({ id, firstName, lastName, company, emails })
    .from(contacts)
    .where(isActiveRecord(store, contacts))
    .orderBy(desc(id));
}

/** Counts the records that refer to a contact that is not deleted. */
export async function countReferringRecords(
  store: WorkspaceStore,
  entity: 'deal' | 'activity',
): Promise<number> {
  const table = ENTITY_TABLES[entity];
  const row = await store.database.orm
    .select({ recordCount: count() })
    .from(contacts)
    .crossJoin(table)
    .where(
      and(
        isActiveRecord(store, contacts),
        isActiveRecord(store, table),
        eq(table.contactId, contacts.id),
      ),
    )
    .get();
  return row?.recordCount ?? 0;
}
