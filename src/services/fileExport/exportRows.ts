import { compact } from 'es-toolkit';
import type { EntityRecord } from '@/domain/entities';
import type {
  ActivityRow,
  ContactReference,
  ContactRow,
  DealRow,
} from '@/domain/fileExport/csvColumns';
import { resolveStage } from '@/domain/stages/stage';
import { readRecordBatches } from '@/services/database/recordBatches';
import { listContactReferences } from '@/services/database/repositories/fileContacts';
import { listMembers } from '@/services/database/repositories/members';
import { listStages } from '@/services/database/repositories/stages';
import { listTags } from '@/services/database/repositories/tags';
import type { WorkspaceStore } from '@/services/database/workspaceStore';

/** Passes a workspace's records to `handleRows` in batches, with names in place of ids. */
export type ExportRowReader<Row> = (
  store: WorkspaceStore,
  handleRows: (rows: Row[]) => void,
) => Promise<void>;

interface NameLookup {
  getTagNames: (tagIds: string[]) => string[];
  getMemberEmail: (userId: string) => string | undefined;
}

export const readContactRows: ExportRowReader<ContactRow> = async (store, handleRows) => {
  const { getTagNames, getMemberEmail } = await loadNameLookup(store);
  await readRecordBatches(store, 'contact', (contacts) =>
    handleRows(
      contacts.map((contact) => ({
        contact,
        tagNames: getTagNames(contact.tagIds),
        ownerEmail: getMemberEmail(contact.ownerId),
      })),
    ),
  );
};

export const readDealRows: ExportRowReader<DealRow> = async (store, handleRows) => {
  const { getTagNames, getMemberEmail } = await loadNameLookup(store);
  const stages = await listStages(store);
  await readWithContacts(store, 'deal', handleRows, (deal, contact) => ({
    deal,
    contact,
    stageName: resolveStage(stages, deal.stageId).name,
    tagNames: getTagNames(deal.tagIds),
    ownerEmail: getMemberEmail(deal.ownerId),
  }));
};

export const readActivityRows: ExportRowReader<ActivityRow> = async (store, handleRows) => {
  const { getMemberEmail } = await loadNameLookup(store);
  const dealTitlesById = new Map<string | null, string>();
  await readRecordBatches(store, 'deal', (deals) =>
    deals.forEach(({ id, title }) => dealTitlesById.set(id, title)),
  );
  await readWithContacts(store, 'activity', handleRows, (activity, contact) => ({
    activity,
    contact,
    dealTitle: dealTitlesById.get(activity.dealId),
    authorEmail: getMemberEmail(activity.authorId),
  }));
};

/** Omits the records of deleted contacts. */
async function readWithContacts<Name extends 'deal' | 'activity', Row>(
  store: WorkspaceStore,
  entity: Name,
  handleRows: (rows: Row[]) => void,
  buildRow: (record: EntityRecord<Name>, contact: ContactReference) => Row,
): Promise<void> {
  const contactsById = new Map(
    (await listContactReferences(store)).map((contact) => [contact.id, contact]),
  );
  await readRecordBatches(store, entity, (records) =>
    handleRows(
      records.flatMap((record) => {
        const contact = contactsById.get(record.contactId);
        return contact ? [buildRow(record, contact)] : [];
      }),
    ),
  );
}

async function loadNameLookup(store: WorkspaceStore): Promise<NameLookup> {
  const tagNamesById = new Map((await listTags(store)).map(({ id, name }) => [id, name]));
  const emailsByUserId = new Map(
    (await listMembers(store)).map(({ userId, email }) => [userId, email]),
  );
  return {
    getTagNames: (tagIds) => compact(tagIds.map((id) => tagNamesById.get(id))),
    getMemberEmail: (userId) => emailsByUserId.get(userId),
  };
}
