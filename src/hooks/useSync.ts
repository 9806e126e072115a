import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useConfirmation } from '@/context/ConfirmContext';
import { useI18n } from '@/context/I18nContext';
import { useSyncControls } from '@/context/SyncContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { Rejection } from '@/domain/sync/rejection';
import type { SyncActivity, SyncSummary } from '@/domain/sync/syncStatus';
import { discardRejections, retryRejections } from '@/services/sync/rejectionResolution';
import { listRejections } from '@/services/sync/rejections';
import { readSyncSummary } from '@/services/sync/syncSummary';
import { type StoreMutation, useStoreMutation } from './useStoreMutation';
import { useStoreQuery } from './useStoreQuery';

/** Has no data in a solo workspace. */
export function useSyncSummary(): UseQueryResult<SyncSummary> {
  return useStoreQuery({
    queryKey: ['sync', 'summary'],
    topics: ['syncOp', 'photo'],
    queryFn: readSyncSummary,
    enabled: !useWorkspace().isSolo,
  });
}

export function useSyncActivity(): SyncActivity {
  return useStore(useSyncControls().activity);
}

export function useRejections(): UseQueryResult<Rejection[]> {
  return useStoreQuery({
    queryKey: ['sync', 'rejections'],
    topics: ['syncOp'],
    queryFn: listRejections,
  });
}

export function useRetryRejections(): StoreMutation<Rejection[]> {
  return useStoreMutation(retryRejections);
}

/** Returns a function that discards rejections after the user confirms. */
export function useRejectionDiscard(): (rejections: Rejection[]) => Promise<void> {
  const { t } = useI18n();
  const requestConfirmation = useConfirmation();
  const { mutate } = useStoreMutation(discardRejections);
  return async (rejections) => {
    const isConfirmed = await requestConfirmation({
      title: t('sync.rejections.discardTitle', { count: rejections.length }),
      message: t('sync.rejections.discardMessage'),
      confirmLabel: t('sync.rejections.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate(rejections);
    }
  };
}
