import { sql } from 'drizzle-orm';
import type { Language } from '@/domain/languages';
import { getSortLanguage, storeRecords } from '../entityTables';
import { collation } from '../schema/collation';
import { contacts } from '../schema/contacts';
import type { WorkspaceStore } from '../workspaceStore';

// ASCII text has the same sort key in every language.
const HAS_NON_ASCII_TEXT = sql`concat(${contacts.firstName}, ${contacts.lastName},
  ${contacts.company}, ${contacts.address}) GLOB '*[^ -~]*'`;

/** Rebuilds the sort keys of every workspace, unless they were built for `language`. */
export function setSortLanguage(store: WorkspaceStore, language: Language): Promise<void> {
  return store.database.runTransaction(async (database) => {
    if ((await getSortLanguage(database)) !== language) {
      await database.orm.update(collation).set({ language });
      await storeRecords(
        database,
        'contact',
        await database.orm.select().from(contacts).where(HAS_NON_ASCII_TEXT),
      );
      // Tags are sorted when they are read.
      database.publishChange('tag');
    }
  });
}
