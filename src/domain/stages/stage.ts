import type { RecordMetadata } from '../records';

export const MIN_STAGE_COUNT = 2;
export const MAX_STAGE_COUNT = 12;

export interface StageFields {
  name: string;
  order: number;
  defaultProbability: number;
  color: string;
}

export type Stage = StageFields & RecordMetadata;
