import { partition } from 'es-toolkit';
import { formatPersonName } from '@/domain/contacts/names';
import type { ImportContext } from '@/domain/fileImport/importPreview';
import { normalizeText } from '@/domain/text';
import { listContactReferences } from '@/services/database/repositories/fileContacts';
import { listStages } from '@/services/database/repositories/stages';
import type { WorkspaceStore } from '@/services/database/workspaceStore';

export async function loadImportContext(
  store: WorkspaceStore,
  currency: string,
): Promise<ImportContext> {
  // The last entry for a shared key wins: the company's own contact, or else the oldest person.
  const contacts = partition(
    await listContactReferences(store),
    (contact) => formatPersonName(contact) !== '',
  ).flat();
  return {
    stages: await listStages(store),
    currency,
    contactIdsByEmail: new Map(
      contacts.flatMap(({ id, emails }) => emails.map((email) => [email.toLowerCase(), id])),
    ),
    contactIdsByCompany: new Map(
      contacts.flatMap(({ id, company }) => (company ? [[normalizeText(company), id]] : [])),
    ),
  };
}
