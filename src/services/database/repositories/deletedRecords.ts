import { and, desc, eq, gte, type SQL, sql } from 'drizzle-orm';
import { type SQLiteColumn, unionAll } from 'drizzle-orm/sqlite-core';
import type { ActivityType } from '@/domain/activities/activity';
import type { ContactName } from '@/domain/contacts/contact';
import { countRemainingDays, getRetentionCutoff } from '@/domain/retention';
import { getCorrectedTime } from '../commitChanges';
import { isActiveRecord, isInWorkspace } from '../conditions';
import { ENTITY_TABLES } from '../entityTables';
import { FIRST_PAGE, type Page } from '../paging';
import type { WorkspaceStore } from '../workspaceStore';

export type RestorableEntity = 'contact' | 'deal' | 'activity' | 'route';

export interface DeletedRecord extends ContactName {
  entity: RestorableEntity;
  id: string;
  /** A deal's title, an activity's note or a route's date. */
  summary: string;
  activityType: ActivityType | null;
  remainingDays: number;
}

type DeletedRow = Omit<DeletedRecord, 'remainingDays'> & { deletedAt: string };

const { contact: contacts, deal: deals, activity: activities, route: routes } = ENTITY_TABLES;

/** Lists what the user can restore, latest first. A deleted contact stands for all its records. */
export async function listDeletedRecords(
  store: WorkspaceStore,
  page: Page = FIRST_PAGE,
): Promise<DeletedRecord[]> {
  const { orm } = store.database;
  const cutoff = getRetentionCutoff(await getCorrectedTime(store));
  const isRestorable = (table: (typeof ENTITY_TABLES)[RestorableEntity]): SQL | undefined =>
    and(isInWorkspace(store, table), eq(table.deleted, true), gte(table.deletedAt, cutoff));
  const isActiveContact = (contactId: SQLiteColumn): SQL | undefined =>
    and(isActiveRecord(store, contacts), eq(contacts.id, contactId));

  const rows = await unionAll(
    orm
      .select(selectColumns('contact', sql`''`))
      .from(contacts)
      .where(isRestorable(contacts)),
    orm
      .select(selectColumns('deal', deals.title))
      .from(deals)
      .innerJoin(contacts, isActiveContact(deals.contactId))
      .where(isRestorable(deals)),
    orm
      .select(selectColumns('activity', activities.note))
      .from(activities)
      .innerJoin(contacts, isActiveContact(activities.contactId))
      .where(isRestorable(activities)),
    orm
      .select(selectColumns('route', routes.date))
      .from(routes)
      .where(
        and(
          isRestorable(routes),
          eq(routes.ownerId, store.userId),
          sql`${routes.status} != 'draft'`,
        ),
      ),
  )
    .orderBy(desc(sql`deleted_at`), sql`id`)
    .limit(page.limit)
    .offset(page.offset);

  return rows.map(({ deletedAt, ...row }) => ({
    ...row,
    remainingDays: countRemainingDays(deletedAt, cutoff),
  }));
}

function selectColumns(
  entity: RestorableEntity,
  summary: SQL | SQLiteColumn,
): { [Field in keyof DeletedRow]: SQL.Aliased<DeletedRow[Field]> } {
  const table = ENTITY_TABLES[entity];
  const selectName = (column: SQLiteColumn): SQL.Aliased<string> =>
    sql<string>`${entity === 'route' ? '' : column}`.as(column.name);
  return {
    entity: sql<RestorableEntity>`${entity}`.as('entity'),
    id: sql<string>`${table.id}`.as('id'),
    deletedAt: sql<string>`${table.deletedAt}`.as('deleted_at'),
    summary: sql<string>`${summary}`.as('summary'),
    activityType: sql<ActivityType | null>`${entity === 'activity' ? activities.type : null}`.as(
      'type',
    ),
    firstName: selectName(contacts.firstName),
    lastName: selectName(contacts.lastName),
    company: selectName(contacts.company),
  };
}
