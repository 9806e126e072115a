import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useI18n } from '@/context/I18nContext';
import { useExportFile } from '@/hooks/useFileExport';
import { usePipelineTotals } from '@/hooks/usePipeline';

/** Shares every deal as a CSV file. Renders nothing in a workspace without deals. */
export function ExportDealsButton({ hasLabel }: { hasLabel: boolean }): ReactNode {
  const { t } = useI18n();
  const exportFile = useExportFile();
  const dealCount = usePipelineTotals({}).data?.dealCount;
  const action = {
    label: t('fileImport.export.dealsCsv'),
    icon: 'share-outline',
    onPress: () => exportFile.mutate('dealsCsv'),
  } as const;
  if (!dealCount) {
    return null;
  }
  return hasLabel ? (
    <Button {...action} variant="outlined" isLoading={exportFile.isPending} />
  ) : (
    <IconButton {...action} background="surface" disabled={exportFile.isPending} />
  );
}
