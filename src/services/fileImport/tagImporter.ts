import { compact, uniq, uniqBy } from 'es-toolkit';
import { RECORD_COLORS } from '@/constants/colors';
import { normalizeTagName } from '@/domain/tags/tagRules';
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
  const storedTags = await listActiveRecords(store, 'tag');
  const idsByKey = new Map(storedTags.map(({ id, name }) => [normalizeTagName(name), id]));

  return {
    async createMissingTags(transaction, rows) {
      const newTags = uniqBy(
        rows.flatMap(({ tagNames }) => tagNames),
        normalizeTagName,
      )
        .filter((name) => !idsByKey.has(normalizeTagName(name)))
        .map((name, index) => ({
          name,
          color: TAG_COLORS[(idsByKey.size + index) % TAG_COLORS.length] ?? RECORD_COLORS.blue,
        }));
      for (const { id, name } of await createImportedRecords(transaction, runId, 'tag', newTags)) {
        idsByKey.set(normalizeTagName(name), id);
      }
    },
    getTagIds: (names) => uniq(compact(names.map((name) => idsByKey.get(normalizeTagName(name))))),
  };
}
