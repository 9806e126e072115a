import type { ImportContext } from '@/domain/fileImport/importPreview';
import { normalizeText } from '@/domain/text';
import { listContactReferences } from '@/services/database/repositories/contactReferences';
import { listStages } from '@/services/database/repositories/stages';
import type { WorkspaceStore } from '@/services/database/workspaceStore';

/** An e-mail address or a company that several contacts share refers to the oldest of them. */
export async function loadImportContext(
  store: WorkspaceStore,
  currency: string,
): Promise<ImportContext> {
  const contacts = await listContactReferences(store);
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
