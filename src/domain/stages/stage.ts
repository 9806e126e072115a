import type { RecordMetadata } from '@/domain/records';

export const MIN_STAGE_COUNT = 2;
export const MAX_STAGE_COUNT = 12;

export interface StageFields {
  name: string;
  order: number;
  defaultProbability: number;
  color: string;
}

export type StageDetails = Omit<StageFields, 'order'>;
export type Stage = StageFields & RecordMetadata;

/** Returns the stage with `stageId`, or like the server the first one if it no longer exists. */
export function resolveStage(stages: Stage[], stageId?: string): Stage {
  const stage = stages.find((candidate) => candidate.id === stageId) ?? stages[0];
  if (!stage) {
    throw new Error('stages must contain at least 1 item, got 0');
  }
  return stage;
}
