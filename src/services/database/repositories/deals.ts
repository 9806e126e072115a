import { and, eq, ne, sql } from 'drizzle-orm';
import { orderBy } from 'es-toolkit';
import type { Deal, DealFields } from '@/domain/deals/deal';
import {
  CLOSED_PROBABILITIES,
  type DealOutcome,
  getClosingChanges,
  getReopeningChanges,
  getStageChanges,
} from '@/domain/deals/transitions';
import { resolveStage, type Stage } from '@/domain/stages/stage';
import { applyTagEdit } from '@/domain/tags/tagRules';
import { getCorrectedTime } from '../commitChanges';
import { listActiveRecords, listRecords } from '../recordReads';
import { createRecord, deleteRecords, restoreRecords, updateRecords } from '../recordWrites';
import { activities } from '../schema/activities';
import { contacts } from '../schema/contacts';
import { deals } from '../schema/deals';
import { runTransaction, type WorkspaceStore } from '../workspaceStore';
import { isVisibleDeal } from './dealSummaries';
import { listStages } from './stages';

export type NewDeal = Pick<DealFields, 'contactId' | 'title' | 'currency'> & Partial<DealFields>;

export interface DealUpdate {
  id: string;
  changes: Partial<DealFields>;
  /** The tags that `changes.tagIds` was edited from, if sync may have changed them since. */
  originalTagIds?: string[];
}

export interface StageMove {
  id: string;
  stageId: string;
}

/** Without a known `stageId`, the deal starts in the first of `stages`. */
export function buildDealFields(store: WorkspaceStore, stages: Stage[], deal: NewDeal): DealFields {
  const stage = resolveStage(stages, deal.stageId);
  const { status = 'open', probability = stage.defaultProbability } = deal;
  const isOpen = status === 'open';
  return {
    value: 0,
    probabilityEdited: isOpen && probability !== stage.defaultProbability,
    expectedClose: null,
    lostReason: null,
    tagIds: [],
    ownerId: store.userId,
    ...deal,
    stageId: stage.id,
    status,
    probability: isOpen ? probability : CLOSED_PROBABILITIES[status],
    closedAt: isOpen ? null : (deal.closedAt ?? new Date(store.getDeviceTime()).toISOString()),
  };
}

/** Returns null when the deal or its contact is missing or deleted. */
export async function findDeal(store: WorkspaceStore, id: string): Promise<Deal | null> {
  const hasContact = sql`EXISTS (SELECT 1 FROM ${contacts} WHERE ${isVisibleDeal(store)})`;
  const [deal] = await listRecords(store, 'deal', and(eq(deals.id, id), hasContact));
  return deal ?? null;
}

/** Open deals come first, then the newest. */
export async function listContactDeals(store: WorkspaceStore, contactId: string): Promise<Deal[]> {
  const contactDeals = await listActiveRecords(store, 'deal', eq(deals.contactId, contactId));
  return orderBy(contactDeals, [(deal): boolean => deal.status === 'open', 'id'], ['desc', 'desc']);
}

export function createDeal(store: WorkspaceStore, deal: NewDeal): Promise<Deal> {
  return runTransaction(store, async (transaction) => {
    const fields = buildDealFields(transaction, await listStages(transaction), deal);
    return createRecord(transaction, 'deal', fields);
  });
}

/** Applies the probability rules to `changes`. A deal's activities follow it to a new contact. */
export function updateDeal(
  store: WorkspaceStore,
  { id, changes, originalTagIds }: DealUpdate,
): Promise<void> {
  return runTransaction(store, async (transaction) => {
    const stages = await listStages(transaction);
    await updateRecords(transaction, 'deal', [id], (deal) => {
      const { status, stageId, ...edited } = { ...deal, ...changes };
      const stage = resolveStage(stages, stageId);
      const moved = getStageChanges({ ...edited, status, stageId: deal.stageId }, stage);
      const probability =
        status === 'open'
          ? (changes.probability ?? moved.probability)
          : CLOSED_PROBABILITIES[status];
      const tagIds =
        changes.tagIds && applyTagEdit(deal.tagIds, originalTagIds ?? deal.tagIds, changes.tagIds);
      return { ...changes, stageId: stage.id, probability, tagIds };
    });
    if (changes.contactId) {
      await reassignActivities(transaction, id, changes.contactId);
    }
  });
}

export function moveDealToStage(store: WorkspaceStore, { id, stageId }: StageMove): Promise<void> {
  return updateDeal(store, { id, changes: { stageId } });
}

/** Closing a deal again with the same outcome keeps its `closedAt`. */
export async function closeDeal(
  store: WorkspaceStore,
  { id, outcome }: { id: string; outcome: DealOutcome },
): Promise<void> {
  const closedAt = new Date(await getCorrectedTime(store)).toISOString();
  await updateRecords(store, 'deal', [id], (deal) =>
    deal.status === outcome.status ? {} : getClosingChanges(outcome, closedAt),
  );
}

export function reopenDeal(store: WorkspaceStore, id: string): Promise<void> {
  return runTransaction(store, async (transaction) => {
    const stages = await listStages(transaction);
    await updateRecords(transaction, 'deal', [id], (deal) =>
      deal.status === 'open' ? {} : getReopeningChanges(resolveStage(stages, deal.stageId)),
    );
  });
}

export function deleteDeals(store: WorkspaceStore, ids: string[]): Promise<void> {
  return deleteRecords(store, 'deal', ids);
}

export function restoreDeals(store: WorkspaceStore, ids: string[]): Promise<void> {
  return restoreRecords(store, 'deal', ids);
}

async function reassignActivities(
  store: WorkspaceStore,
  dealId: string,
  contactId: string,
): Promise<void> {
  const condition = and(eq(activities.dealId, dealId), ne(activities.contactId, contactId));
  const activityIds = (await listRecords(store, 'activity', condition)).map(({ id }) => id);
  await updateRecords(store, 'activity', activityIds, { contactId });
}
