import {
  useMutation,
  useMutationState,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { showErrorToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { useWorkspaceStore } from '@/context/WorkspaceContext';
import type { ImportPreview } from '@/domain/fileImport/importPreview';
import { getImportStatus, type ImportRun, type ImportStatus } from '@/domain/fileImport/importRun';
import type { GeocodeProgress } from '@/services/database/repositories/geocodeProgress';
import { getGeocodeProgress } from '@/services/database/repositories/importChanges';
import { listImportRuns } from '@/services/database/repositories/importRuns';
import { type ImportRequest, startImport, storeImportRows } from '@/services/fileImport/runImport';
import { undoImport } from '@/services/fileImport/undoImport';
import { type StoreMutation, useStoreMutation } from './useStoreMutation';
import { useStoreQuery } from './useStoreQuery';

const STORE_ROWS_KEY = 'storeImportRows';

interface StoreRowsVariables {
  runId: string;
  preview: ImportPreview;
}

export function useImportRuns(): UseQueryResult<ImportRun[]> {
  return useStoreQuery({ queryKey: ['imports'], topics: ['import'], queryFn: listImportRuns });
}

export function useImportStatus(run: ImportRun): ImportStatus {
  const activeRunIds = useMutationState({
    filters: { mutationKey: [STORE_ROWS_KEY], status: 'pending' },
    select: ({ state }) => (state.variables as StoreRowsVariables).runId,
  });
  return getImportStatus(run, activeRunIds.includes(run.id));
}

export function useGeocodeProgress(runId: string): UseQueryResult<GeocodeProgress> {
  return useStoreQuery({
    queryKey: ['imports', runId, 'geocoding'],
    topics: ['contact'],
    queryFn: (store) => getGeocodeProgress(store, runId),
  });
}

/** Resolves with the run's id once it has started. The run continues on whichever screen. */
export function useStartImport(): StoreMutation<ImportRequest, string> {
  const { t } = useI18n();
  const store = useWorkspaceStore();
  const queryClient = useQueryClient();
  const storeRows = useMutation({
    mutationKey: [STORE_ROWS_KEY],
    // Runs wait for each other, so that each one matches against the contacts of the one before.
    scope: { id: STORE_ROWS_KEY },
    gcTime: 0,
    mutationFn: ({ runId, preview }: StoreRowsVariables) => storeImportRows(store, runId, preview),
    onError: () => showErrorToast(t('errors.saveFailed')),
    // The run stays active until its final counts are loaded, or it would show as interrupted.
    onSettled: () =>
      queryClient.refetchQueries({
        predicate: ({ meta }) => Boolean(meta?.topics.includes('import')),
      }),
  });
  return useStoreMutation(async (_store, request: ImportRequest) => {
    const runId = await startImport(store, request);
    storeRows.mutate({ runId, preview: request.preview });
    return runId;
  });
}

export function useUndoImport(): StoreMutation<string> {
  return useStoreMutation(undoImport);
}
