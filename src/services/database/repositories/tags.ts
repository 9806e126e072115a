import { sortBy } from 'es-toolkit';
import { listActiveRecords } from '../recordReads';
import type { WorkspaceStore } from '../workspaceStore';
import type { Tag } from '@/domain/tags/tag';
import { normalizeText } from '@/domain/text';

export async function listTags(store: WorkspaceStore): Promise<Tag[]> {
  return sortBy(await listActiveRecords(store, 'tag'), [(tag): string => normalizeText(tag.name)]);
}
