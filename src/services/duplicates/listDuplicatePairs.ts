import type { Contact } from '@/domain/contacts/contact';
import { createMatchIndex } from '@/domain/duplicates/matchIndex';
import type { MatchReason } from '@/domain/duplicates/matchRules';
import { readRecordBatches } from '../database/recordBatches';
import type { WorkspaceStore } from '../database/workspaceStore';

export interface DuplicatePair {
  id: string;
  original: Contact;
  duplicate: Contact;
  reason: MatchReason;
}

/** Pairs each contact with an older one that it matches. */
export async function listDuplicatePairs(store: WorkspaceStore): Promise<DuplicatePair[]> {
  const index = createMatchIndex<Contact>();
  const pairs: DuplicatePair[] = [];
  await readRecordBatches(store, 'contact', (contacts) => {
    for (const contact of contacts) {
      const match = index.findMatch(contact);
      if (match) {
        const { value: original, reason } = match;
        pairs.push({ id: `${original.id}/${contact.id}`, original, duplicate: contact, reason });
      }
      index.addContact(contact, contact);
    }
  });
  return pairs;
}
