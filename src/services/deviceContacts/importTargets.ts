import { uniq } from 'es-toolkit';
import type { DeviceLink } from '@/domain/deviceContacts/deviceLink';
import { findCandidateLink, type ImportCandidate } from '@/domain/deviceContacts/importCandidates';
import { createMatchIndex } from '@/domain/duplicates/matchIndex';
import { readRecordBatches } from '../database/recordBatches';
import { getLinksByDeviceContactId } from '../database/repositories/deviceLinks';
import type { WorkspaceStore } from '../database/workspaceStore';
import { mapInTimeSlices } from '../fileImport/timeSlices';

export interface ImportSource extends ImportCandidate {
  link: DeviceLink | null;
}

/** The device contacts that go into one contact. */
export interface ImportTarget {
  /** Null for a contact that the import creates. */
  contactId: string | null;
  sources: ImportSource[];
}

/** Assigns each candidate to its linked contact, else to a matching one, else to a new one. */
export async function listImportTargets(
  store: WorkspaceStore,
  candidates: ImportCandidate[],
): Promise<ImportTarget[]> {
  const links = await getLinksByDeviceContactId(store);
  const index = createMatchIndex<ImportTarget>();
  const targetsByContactId = new Map<string, ImportTarget>();
  await readRecordBatches(store, 'contact', (contacts) => {
    for (const contact of contacts) {
      const target: ImportTarget = { contactId: contact.id, sources: [] };
      index.addContact(contact, target);
      targetsByContactId.set(contact.id, target);
    }
  });

  const targets = await mapInTimeSlices(candidates, (candidate) => {
    const link = findCandidateLink(candidate, links);
    const existingTarget = link
      ? targetsByContactId.get(link.contactId)
      : index.findMatch(candidate.details)?.value;
    const target = existingTarget ?? { contactId: null, sources: [] };
    target.sources.push({ ...candidate, link });
    index.addContact(candidate.details, target);
    return target;
  });
  return uniq(targets);
}
