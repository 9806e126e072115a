import type { UseQueryResult } from '@tanstack/react-query';
import { useStoreQuery } from './useStoreQuery';
import type { Stage } from '@/domain/stages/stage';
import { listStages } from '@/services/database/repositories/stages';

export function useStages(): UseQueryResult<Stage[]> {
  return useStoreQuery({ queryKey: ['stages'], topics: ['stage'], queryFn: listStages });
}

export function useStage(id: string | null): Stage | undefined {
  return useStages().data?.find((stage) => stage.id === id);
}
