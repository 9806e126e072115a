import { useNavigation } from '@react-navigation/native';
import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { v7 as createUuid } from 'uuid';
import { create } from 'zustand';
import { showErrorToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { useAdapters } from '@/context/ServicesContext';
import { useWorkspace, useWorkspaceStore } from '@/context/WorkspaceContext';
import type { ImportChoices, ImportPreview } from '@/domain/fileImport/importPreview';
import type { PickedFile } from '@/services/device/files';
import { buildImportPreview } from '@/services/fileImport/buildImportPreview';
import { loadImportContext } from '@/services/fileImport/importContext';
import { readImportSource } from '@/services/fileImport/readImportSource';

export interface ImportFile extends PickedFile {
  id: string;
}

/** A file's rows are too large to compare deeply, or to keep after the preview has closed. */
const LARGE_RESULT_OPTIONS = { gcTime: 0, staleTime: Infinity, structuralSharing: false };

/** Holds the file for the preview screen, because navigation parameters must be serializable. */
export const useImportFile = create<ImportFile | null>(() => null);

/** Returns a function that opens the document picker, and then the preview of the chosen file. */
export function useChooseImportFile(): () => void {
  const { t } = useI18n();
  const { files } = useAdapters();
  const navigation = useNavigation();
  const pickFile = useMutation({
    mutationFn: files.pickFile,
    onSuccess(file) {
      if (file) {
        useImportFile.setState({ ...file, id: createUuid() }, true);
        navigation.navigate('ImportPreview');
      }
    },
    onError: () => showErrorToast(t('fileImport.start.pickFailed')),
  });
  return () => {
    if (!pickFile.isPending) {
      pickFile.mutate();
    }
  };
}

export function useImportPreview(
  file: ImportFile,
  choices: ImportChoices,
): Pick<UseQueryResult<ImportPreview>, 'data' | 'error' | 'isPlaceholderData'> {
  const store = useWorkspaceStore();
  const { currency } = useWorkspace();
  const { data: source, error: sourceError } = useQuery({
    ...LARGE_RESULT_OPTIONS,
    queryKey: ['importSource', file.id, choices.encoding],
    queryFn: () => readImportSource(file, choices.encoding),
  });
  const { data, error, isPlaceholderData } = useQuery({
    ...LARGE_RESULT_OPTIONS,
    queryKey: ['importPreview', file.id, choices],
    queryFn: source
      ? async (): Promise<ImportPreview> =>
          buildImportPreview(source, choices, await loadImportContext(store, currency))
      : skipToken,
    meta: { topics: ['stage'] },
    placeholderData: keepPreviousData,
  });
  return { data, error: sourceError ?? error, isPlaceholderData };
}
