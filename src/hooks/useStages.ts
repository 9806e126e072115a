import type { UseQueryResult } from '@tanstack/react-query';
import type { Stage, StageDetails } from '@/domain/stages/stage';
import {
  createStage,
  deleteStage,
  reorderStages,
  type StageDeletion,
  type StageDeletionResult,
  type StageUpdate,
  updateStage,
} from '@/services/database/repositories/stageEdits';
import { listStages } from '@/services/database/repositories/stages';
import { type StoreMutation, useStoreMutation } from './useStoreMutation';
import { useStoreQuery } from './useStoreQuery';

export function useStages(): UseQueryResult<Stage[]> {
  return useStoreQuery({ queryKey: ['stages'], topics: ['stage'], queryFn: listStages });
}

export function useStage(id: string | null): Stage | undefined {
  return useStages().data?.find((stage) => stage.id === id);
}

export function useCreateStage(): StoreMutation<StageDetails, Stage> {
  return useStoreMutation(createStage);
}

export function useUpdateStage(): StoreMutation<StageUpdate> {
  return useStoreMutation(updateStage);
}

export function useReorderStages(): StoreMutation<string[]> {
  return useStoreMutation(reorderStages);
}

export function useDeleteStage(): StoreMutation<StageDeletion, StageDeletionResult> {
  return useStoreMutation(deleteStage);
}
