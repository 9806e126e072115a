import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { useConfirmation } from '@/context/ConfirmContext';
import { useI18n } from '@/context/I18nContext';
import type { ImportRun } from '@/domain/fileImport/importRun';
import { useUndoImport } from '@/hooks/useImportRuns';

const RECORD_TABS = { contact: 'Contacts', deal: 'Pipeline' } as const;

export function ImportActions({ run }: { run: ImportRun }): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const undoImport = useUndoImport();

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('fileImport.result.undoTitle'),
      message: t('fileImport.result.undoMessage'),
      confirmLabel: t('fileImport.result.undo'),
      isDestructive: true,
    });
    if (isConfirmed) {
      undoImport.mutate(run.id);
    }
  }

  return (
    <Column gap={4}>
      <Button
        label={t(`fileImport.result.showRecords.${run.recordType}`)}
        onPress={() =>
          navigation.navigate('Tabs', { screen: RECORD_TABS[run.recordType] }, { pop: true })
        }
      />
      <Button
        label={t('fileImport.result.undo')}
        icon="arrow-undo-outline"
        variant="text"
        isLoading={undoImport.isPending}
        onPress={confirmUndo}
      />
    </Column>
  );
}
