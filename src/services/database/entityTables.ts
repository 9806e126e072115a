import type { Database } from './database';
import { replaceRows } from './replaceRows';
import { activities } from './schema/activities';
import { contacts } from './schema/contacts';
import { deals } from './schema/deals';
import { routes } from './schema/routes';
import { stages } from './schema/stages';
import { tags } from './schema/tags';
import { formatContactName } from '@/domain/contacts/names';
import { buildSearchText } from '@/domain/contacts/search';
import type { EntityName, EntityRecord } from '@/domain/entities';
import { normalizeText } from '@/domain/text';

/** Each entity follows the entities that it references. */
export const ENTITY_TABLES = {
  stage: stages,
  tag: tags,
  contact: contacts,
  deal: deals,
  activity: activities,
  route: routes,
} satisfies { [Name in EntityName]: { $inferSelect: EntityRecord<Name> } };

export const ENTITY_NAMES = Object.keys(ENTITY_TABLES) as EntityName[];

/** Local columns for searching and sorting, computed from a record on every write. */
export const DERIVED_COLUMNS = [
  'searchText',
  'nameSortKey',
  'companySortKey',
  'citySortKey',
] as const;

type DerivedValues = Partial<Record<(typeof DERIVED_COLUMNS)[number], string | null>>;

const COLUMN_DERIVERS: { [Name in EntityName]?: (record: EntityRecord<Name>) => DerivedValues } = {
  contact: (contact) => ({
    searchText: buildSearchText(contact),
    nameSortKey: normalizeText(formatContactName(contact)),
    companySortKey: normalizeText(contact.company ?? '') || null,
    citySortKey: normalizeText(contact.address?.city ?? '') || null,
  }),
  deal: (deal) => ({ searchText: normalizeText(deal.title) }),
};

/** Stores whole records and queues no SyncOp. A local edit goes through `recordWrites` instead. */
export async function storeRecords<Name extends EntityName>(
  database: Database,
  entity: Name,
  records: EntityRecord<Name>[],
): Promise<void> {
  if (records.length === 0) {
    return;
  }
  const deriveColumns = COLUMN_DERIVERS[entity];
  const rows = records.map((record) => ({ ...record, ...deriveColumns?.(record) }));
  await replaceRows(database, ENTITY_TABLES[entity], rows);
  database.publishChange(entity);
}
