import { RECORD_COLORS } from '@/constants/colors';
import type { StageFields } from './stage';

const DEFAULT_STAGES = [
  { key: 'lead', defaultProbability: 10, color: RECORD_COLORS.blue },
  { key: 'qualified', defaultProbability: 25, color: RECORD_COLORS.teal },
  { key: 'proposal', defaultProbability: 50, color: RECORD_COLORS.violet },
  { key: 'negotiation', defaultProbability: 75, color: RECORD_COLORS.amber },
  { key: 'closing', defaultProbability: 100, color: RECORD_COLORS.green },
] as const;

export type DefaultStageKey = (typeof DEFAULT_STAGES)[number]['key'];

export function buildDefaultStages(getName: (key: DefaultStageKey) => string): StageFields[] {
  return DEFAULT_STAGES.map(({ key, ...stage }, order) => ({
    ...stage,
    name: getName(key),
    order,
  }));
}
