import { compact, uniq, uniqBy } from 'es-toolkit';
import { RECORD_COLORS } from '@/constants/colors';
import { listActiveRecords } from '@/services/database/recordReads';
import { createImportedRecords } from '@/services/database/repositories/importChanges';
import type { WorkspaceStore } from '@/services/database/workspaceStore';

const TAG_COLORS = Object.values(RECORD_COLORS);

export interface TagImporter {
  createMissingTags: (transaction: WorkspaceStore, rows: { tagNames: string[] }[]) => Promise<void>;
  getTagIds: (names: string[]) => string[];
}

export async function createTagImporter(
  store: WorkspaceStore,
  runId: string,
): Promise<TagImporter> {
  const getKey = (name: string): string => name.normalize('NFC').toLowerCase();
  const storedTags = await listActiveRecords(store, 'tag');
  const idsByKey = new Map(storedTags.map(({ id, name }) => [getKey(name), id]));

  return {
    async createMissingTags(transaction, rows) {
      const newTags = uniqBy(
        rows.flatMap(({ tagNames }) => tagNames),
        getKey,
      )
        .filter((name) => !idsByKey.has(getKey(name)))
        .map((name, index) => ({
          name,
          color: TAG_COLORS[(idsByKey.size + index) % TAG_COLORS.length] ?? RECORD_COLORS.blue,
        }));
      for (const { id, name } of await createImportedRecords(transaction, runId, 'tag', newTags)) {
        idsByKey.set(getKey(name), id);
      }
    },
    getTagIds: (names) => uniq(compact(names.map((name) => idsByKey.get(getKey(name))))),
  };
}
