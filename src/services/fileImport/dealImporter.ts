import { zip } from 'es-toolkit';
import type { DealFields } from '@/domain/deals/deal';
import type { RowOutcome } from '@/domain/fileImport/importRun';
import type { ImportedDeal } from '@/domain/fileImport/records/readDeal';
import { normalizeText } from '@/domain/text';
import { readRecordBatches } from '@/services/database/recordBatches';
import { buildDealFields } from '@/services/database/repositories/deals';
import { createImportedRecords } from '@/services/database/repositories/importChanges';
import { listStages } from '@/services/database/repositories/stages';
import type { WorkspaceStore } from '@/services/database/workspaceStore';
import { createContactImporter } from './contactImporter';
import type { TagImporter } from './tagImporter';

export type DealImporter = (
  transaction: WorkspaceStore,
  rows: ImportedDeal[],
) => Promise<RowOutcome[]>;

export async function createDealImporter(
  store: WorkspaceStore,
  runId: string,
  tagImporter: TagImporter,
): Promise<DealImporter> {
  const importContacts = await createContactImporter(store, runId, tagImporter);
  const claimStoredDeal = await createDealMatcher(store);

  return async (transaction, rows) => {
    const contacts = rows.flatMap(({ contactId, contact }) => (contactId ? [] : [contact]));
    const matchesByContact = new Map(zip(contacts, await importContacts(transaction, contacts)));
    await tagImporter.createMissingTags(transaction, rows);
    const stages = await listStages(transaction);

    const deals = rows.map(({ contact, tagNames, ...fields }) =>
      buildDealFields(store, stages, {
        ...fields,
        contactId: matchesByContact.get(contact)?.contact.id ?? fields.contactId,
        tagIds: tagImporter.getTagIds(tagNames),
      }),
    );
    const outcomes = deals.map((deal): RowOutcome =>
      claimStoredDeal(deal) ? 'unchanged' : 'created',
    );
    await createImportedRecords(
      transaction,
      runId,
      'deal',
      deals.filter((_deal, index) => outcomes[index] === 'created'),
    );
    return outcomes;
  };
}

/** Each stored deal matches one row only, so equal rows of one file stay separate deals. */
async function createDealMatcher(store: WorkspaceStore): Promise<(deal: DealFields) => boolean> {
  const getKey = (deal: DealFields): string =>
    [deal.contactId, deal.value, deal.currency, deal.expectedClose, normalizeText(deal.title)].join(
      '|',
    );
  const countsByKey = new Map<string, number>();
  const adjustCount = (deal: DealFields, difference: number): number => {
    const count = (countsByKey.get(getKey(deal)) ?? 0) + difference;
    countsByKey.set(getKey(deal), count);
    return count;
  };
  await readRecordBatches(store, 'deal', (deals) => deals.forEach((deal) => adjustCount(deal, 1)));
  return (deal) => adjustCount(deal, -1) >= 0;
}
