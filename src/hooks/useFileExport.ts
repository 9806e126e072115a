import { useIsFocused } from '@react-navigation/native';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { showErrorToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { useAdapters } from '@/context/ServicesContext';
import { useWorkspaceStore } from '@/context/WorkspaceContext';
import { getDecimalSeparator } from '@/domain/money/parseAmount';
import { countContacts } from '@/services/database/repositories/contactList';
import { countReferringRecords } from '@/services/database/repositories/fileContacts';
import { buildExportFile, type ExportKind } from '@/services/fileExport/exportFiles';
import type { StoreMutation } from './useStoreMutation';
import { useStoreQuery } from './useStoreQuery';

export function useExportCounts(): UseQueryResult<Record<ExportKind, number>> {
  return useStoreQuery({
    queryKey: ['exportCounts'],
    topics: ['contact', 'deal', 'activity'],
    // The screen stays mounted below a running import, whose every batch would refetch the counts.
    enabled: useIsFocused(),
    async queryFn(store) {
      const contactCount = await countContacts(store, {});
      return {
        contactsCsv: contactCount,
        contactsVcard: contactCount,
        dealsCsv: await countReferringRecords(store, 'deal'),
        activitiesCsv: await countReferringRecords(store, 'activity'),
      };
    },
  });
}

export function useExportFile(): StoreMutation<ExportKind> {
  const { t, locale } = useI18n();
  const { files } = useAdapters();
  const store = useWorkspaceStore();
  return useMutation({
    mutationFn: (kind: ExportKind) =>
      files.shareFile(buildExportFile(store, kind, getDecimalSeparator(locale))),
    onError: () => showErrorToast(t('fileImport.export.failed')),
  });
}
