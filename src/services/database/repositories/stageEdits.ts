import { and, eq, type SQL } from 'drizzle-orm';
import { getStageChanges } from '@/domain/deals/transitions';
import {
  MAX_STAGE_COUNT,
  MIN_STAGE_COUNT,
  resolveStage,
  type Stage,
  type StageDetails,
} from '@/domain/stages/stage';
import { listRecords } from '../recordReads';
import { createRecord, deleteRecords, updateRecords } from '../recordWrites';
import { deals } from '../schema/deals';
import { runTransaction, type WorkspaceStore } from '../workspaceStore';
import { getPipelineTotals } from './pipeline';
import { listStages } from './stages';

export interface StageUpdate {
  id: string;
  changes: Partial<StageDetails>;
}

export interface StageDeletion {
  id: string;
  /** Receives the stage's deals. Without it, a stage that holds deals is not deleted. */
  targetStageId?: string;
}

export type StageDeletionResult = 'deleted' | 'holdsDeals' | 'tooFewStages';

/** Appends a stage to the pipeline. */
export function createStage(store: WorkspaceStore, details: StageDetails): Promise<Stage> {
  return runTransaction(store, async (transaction) => {
    const stages = await listStages(transaction);
    if (stages.length >= MAX_STAGE_COUNT) {
      throw new Error(`stage count must be at most ${MAX_STAGE_COUNT}, got ${stages.length + 1}`);
    }
    const order = (stages.at(-1)?.order ?? -1) + 1;
    return createRecord(transaction, 'stage', { ...details, order });
  });
}

/** A new default probability also applies to the stage's open deals without one of their own. */
export function updateStage(store: WorkspaceStore, { id, changes }: StageUpdate): Promise<void> {
  return runTransaction(store, async (transaction) => {
    await updateRecords(transaction, 'stage', [id], changes);
    if (changes.defaultProbability !== undefined) {
      const followsStage = and(eq(deals.status, 'open'), eq(deals.probabilityEdited, false));
      const dealIds = await listStageDealIds(transaction, id, followsStage);
      await updateRecords(transaction, 'deal', dealIds, {
        probability: changes.defaultProbability,
      });
    }
  });
}

export function reorderStages(store: WorkspaceStore, orderedIds: string[]): Promise<void> {
  return updateRecords(store, 'stage', orderedIds, ({ id }) => ({ order: orderedIds.indexOf(id) }));
}

/** Deleted deals and those of deleted contacts move too, so they have a stage when restored. */
export function deleteStage(
  store: WorkspaceStore,
  { id, targetStageId }: StageDeletion,
): Promise<StageDeletionResult> {
  return runTransaction(store, async (transaction) => {
    const otherStages = (await listStages(transaction)).filter((stage) => stage.id !== id);
    if (otherStages.length < MIN_STAGE_COUNT) {
      return 'tooFewStages';
    }
    const { dealCount } = await getPipelineTotals(transaction, { stageId: id });
    if (dealCount > 0 && !targetStageId) {
      return 'holdsDeals';
    }
    const targetStage = resolveStage(otherStages, targetStageId);
    const dealIds = await listStageDealIds(transaction, id);
    await updateRecords(transaction, 'deal', dealIds, (deal) => getStageChanges(deal, targetStage));
    await deleteRecords(transaction, 'stage', [id]);
    return 'deleted';
  });
}

/** Includes deleted deals. */
async function listStageDealIds(
  store: WorkspaceStore,
  stageId: string,
  condition?: SQL,
): Promise<string[]> {
  const stageDeals = await listRecords(store, 'deal', and(eq(deals.stageId, stageId), condition));
  return stageDeals.map((deal) => deal.id);
}
