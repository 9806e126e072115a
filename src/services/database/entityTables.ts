import { formatContactName } from '@/domain/contacts/names';
import { buildSearchText } from '@/domain/contacts/search';
import type { EntityName, EntityRecord } from '@/domain/entities';
import { DEFAULT_LANGUAGE, type Language } from '@/domain/languages';
import { buildSortKey } from '@/domain/sortKey';
import { normalizeText } from '@/domain/text';
import type { Database } from './database';
import { prepareQuery } from './preparedQuery';
import { type ConflictResolution, insertRows } from './replaceRows';
import { activities } from './schema/activities';
import { collation } from './schema/collation';
import { contacts } from './schema/contacts';
import { deals } from './schema/deals';
import { photos } from './schema/photos';
import { routes } from './schema/routes';
import { stages } from './schema/stages';
import { tags } from './schema/tags';

/** Each entity follows the entities that it references. */
export const ENTITY_TABLES = {
  stage: stages,
  tag: tags,
  contact: contacts,
  deal: deals,
  activity: activities,
  route: routes,
  photo: photos,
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

const COLUMN_DERIVERS: {
  [Name in EntityName]?: (record: EntityRecord<Name>, language: Language) => DerivedValues;
} = {
  contact: (contact, language) => ({
    searchText: buildSearchText(contact),
    nameSortKey: buildSortKey(formatContactName(contact), language),
    companySortKey: buildSortKey(contact.company ?? '', language) || null,
    citySortKey: buildSortKey(contact.address?.city ?? '', language) || null,
  }),
  deal: (deal) => ({ searchText: normalizeText(deal.title) }),
};

/** Stores whole records and queues no SyncOp. A local edit goes through `recordWrites` instead. */
export async function storeRecords<Name extends EntityName>(
  database: Database,
  entity: Name,
  records: EntityRecord<Name>[],
  onConflict: ConflictResolution = 'REPLACE',
): Promise<void> {
  if (records.length === 0) {
    return;
  }
  const deriveColumns = COLUMN_DERIVERS[entity];
  const language = await getSortLanguage(database);
  await insertRows(
    database,
    ENTITY_TABLES[entity],
    records,
    onConflict,
    deriveColumns && ((record) => deriveColumns(record, language)),
  );
  database.publishChange(entity);
}

const getCollationQuery = prepareQuery((orm) => orm.select().from(collation));

export async function getSortLanguage(database: Database): Promise<Language> {
  return (await getCollationQuery(database).get())?.language ?? DEFAULT_LANGUAGE;
}
