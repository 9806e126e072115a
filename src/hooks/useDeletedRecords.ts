import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useWorkspaceStore } from '@/context/WorkspaceContext';
import { restoreRecords } from '@/services/database/recordWrites';
import {
  type DeletedRecord,
  listDeletedRecords,
} from '@/services/database/repositories/deletedRecords';
import { purgeExpiredRecords } from '@/services/database/repositories/purge';
import { type StoreMutation, useStoreMutation } from './useStoreMutation';
import { type PagedQueryResult, usePagedStoreQuery } from './useStoreQuery';
import { useToday } from './useToday';

/** Lets the first screen load before the purge takes the database. */
export const PURGE_DELAY_MS = 20_000;

export function useDeletedRecords(): PagedQueryResult<DeletedRecord> {
  return usePagedStoreQuery({
    queryKey: ['deletedRecords', useToday()],
    topics: ['contact', 'deal', 'activity', 'route'],
    queryFn: listDeletedRecords,
  });
}

export function useRestoreRecord(): StoreMutation<DeletedRecord> {
  return useStoreMutation((store, { entity, id }) => restoreRecords(store, entity, [id]));
}

/** A failure shows no toast: the user has changed nothing, and the next purge repeats the work. */
export function useDailyPurge(): void {
  const today = useToday();
  const store = useWorkspaceStore();
  const { mutate: purgeRecords } = useMutation({ mutationFn: () => purgeExpiredRecords(store) });
  useEffect(() => {
    const timer = setTimeout(purgeRecords, PURGE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [purgeRecords, today]);
}
