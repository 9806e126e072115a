import { groupBy, isEqual, zip } from 'es-toolkit';
import type { ContactFields } from '@/domain/contacts/contact';
import { buildManualPosition } from '@/domain/contacts/position';
import { buildContactChange, completeContact } from '@/domain/fileImport/contactChanges';
import {
  createImportMatchIndex,
  type ImportMatchIndex,
  type MatchableContact,
} from '@/domain/fileImport/importMatchIndex';
import type { RowOutcome } from '@/domain/fileImport/importRun';
import type { ImportedContact } from '@/domain/fileImport/records/readContact';
import { readRecordBatches } from '@/services/database/recordBatches';
import { updateRecords } from '@/services/database/recordWrites';
import { buildContactFields } from '@/services/database/repositories/contacts';
import {
  createImportedRecords,
  type ImportChange,
  logImportChanges,
} from '@/services/database/repositories/importChanges';
import type { WorkspaceStore } from '@/services/database/workspaceStore';
import type { TagImporter } from './tagImporter';

interface RowMatch {
  row: ContactFields;
  contact: MatchableContact;
  outcome: RowOutcome;
}

/** Stores one batch, and returns the contact that each row created or matched. */
export type ContactImporter = (
  transaction: WorkspaceStore,
  rows: ImportedContact[],
) => Promise<RowMatch[]>;

export async function createContactImporter(
  store: WorkspaceStore,
  runId: string,
  tagImporter: TagImporter,
): Promise<ContactImporter> {
  const index = createImportMatchIndex();
  await readRecordBatches(store, 'contact', (contacts) =>
    contacts.forEach((contact) => index.addContact({ id: contact.id, fields: contact })),
  );

  function buildFields(row: ImportedContact): ContactFields {
    const { firstName, lastName, company, address, phones, emails, coordinates } = row;
    const tagIds = tagImporter.getTagIds(row.tagNames);
    const position = coordinates && buildManualPosition(address, coordinates);
    return buildContactFields(store, {
      firstName,
      lastName,
      company,
      address,
      phones,
      emails,
      tagIds,
      visitIntervalWeeks: row.visitIntervalWeeks,
      ...position,
    });
  }

  return async (transaction, rows) => {
    await tagImporter.createMissingTags(transaction, rows);
    const matches = rows.map((row) => matchRow(index, buildFields(row)));
    await completeStoredContacts(
      transaction,
      runId,
      matches.filter(({ contact, outcome }) => outcome === 'updated' && contact.id),
    );
    await storeNewContacts(
      transaction,
      runId,
      matches.filter(({ outcome }) => outcome === 'created').map(({ contact }) => contact),
    );
    return matches;
  };
}

/** Adds the row to `index`, so that later rows of the file match it too. */
function matchRow(index: ImportMatchIndex, row: ContactFields): RowMatch {
  const contact = index.findContact(row);
  if (!contact) {
    const newContact = { id: '', fields: row };
    index.addContact(newContact);
    return { row, contact: newContact, outcome: 'created' };
  }
  const completedFields = completeContact(contact.fields, row);
  if (isEqual(completedFields, contact.fields)) {
    return { row, contact, outcome: 'unchanged' };
  }
  contact.fields = completedFields;
  index.addContact(contact);
  return { row, contact, outcome: 'updated' };
}

/** Starts from the stored record, which sync may have changed since it was indexed. */
async function completeStoredContacts(
  transaction: WorkspaceStore,
  runId: string,
  matches: RowMatch[],
): Promise<void> {
  const matchesById = groupBy(matches, ({ contact }) => contact.id);
  const changes: ImportChange[] = [];
  await updateRecords(transaction, 'contact', Object.keys(matchesById), (stored) => {
    const rows = (matchesById[stored.id] ?? []).map(({ row }) => row);
    const contactChange = buildContactChange(stored, rows.reduce(completeContact, stored));
    changes.push({ entity: 'contact', entityId: stored.id, contactChange });
    return contactChange.after;
  });
  await logImportChanges(transaction, runId, changes);
}

async function storeNewContacts(
  transaction: WorkspaceStore,
  runId: string,
  contacts: MatchableContact[],
): Promise<void> {
  const records = await createImportedRecords(
    transaction,
    runId,
    'contact',
    contacts.map(({ fields }) => fields),
  );
  for (const [contact, record] of zip(contacts, records)) {
    contact.id = record.id;
  }
}
