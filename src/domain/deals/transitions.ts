import type { Instant } from '@/domain/records';
import type { Stage } from '@/domain/stages/stage';
import type { DealFields } from './deal';

type DealProgress = Pick<DealFields, 'status' | 'stageId' | 'probability' | 'probabilityEdited'>;
type StageDefaults = Pick<Stage, 'id' | 'defaultProbability'>;

export type DealOutcome = { status: 'won' } | { status: 'lost'; lostReason: string | null };

export const CLOSED_PROBABILITIES = { won: 100, lost: 0 } as const;

/** An open deal takes the default probability of its new stage, unless the user has set one. */
export function getStageChanges(
  deal: DealProgress,
  stage: StageDefaults,
): Pick<DealFields, 'stageId' | 'probability'> {
  const keepsProbability =
    deal.status !== 'open' || deal.probabilityEdited || deal.stageId === stage.id;
  return {
    stageId: stage.id,
    probability: keepsProbability ? deal.probability : stage.defaultProbability,
  };
}

export function getClosingChanges(outcome: DealOutcome, closedAt: Instant): Partial<DealFields> {
  return {
    lostReason: null,
    ...outcome,
    probability: CLOSED_PROBABILITIES[outcome.status],
    closedAt,
  };
}

export function getReopeningChanges(stage: StageDefaults): Partial<DealFields> {
  return {
    status: 'open',
    stageId: stage.id,
    probability: stage.defaultProbability,
    probabilityEdited: false,
    closedAt: null,
    lostReason: null,
  };
}
