import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ImportButton } from '@/components/fileImport/ImportButton';
import { PreviewContent } from '@/components/fileImport/PreviewContent';
import { FirstPullGate } from '@/components/sync/FirstPullGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useI18n } from '@/context/I18nContext';
import { ImportFileError, MissingStagesError } from '@/domain/fileImport/importIssues';
import { useImportChoices } from '@/hooks/useImportChoices';
import {
  type ImportFile,
  useChooseImportFile,
  useImportFile,
  useImportPreview,
} from '@/hooks/useImportFile';
import { useLayout } from '@/hooks/useLayout';
import { translateFileError } from '@/i18n/importMessages';

export function ImportPreviewScreen(): ReactNode {
  const file = useImportFile();
  // A row cannot match a record that the first pull has not delivered, so it would be duplicated.
  return <FirstPullGate>{file && <FilePreview key={file.id} file={file} />}</FirstPullGate>;
}

function FilePreview({ file }: { file: ImportFile }): ReactNode {
  const { t } = useI18n();
  const { isPhone, hasInspectorColumn, gutter } = useLayout();
  const [choices, updateChoices] = useImportChoices();
  const { data: preview, error, isPlaceholderData } = useImportPreview(file, choices);
  const header = {
    kind: 'detail',
    title: t('fileImport.preview.title'),
    subtitle: file.name,
  } as const;

  if (error || !preview) {
    return <Screen {...header}>{error ? <FileErrorState error={error} /> : <Skeleton />}</Screen>;
  }
  const importButton = (
    <ImportButton request={{ fileName: file.name, preview }} isStale={isPlaceholderData} />
  );
  return (
    <Screen {...header} isFullWidth={hasInspectorColumn} headerActions={!isPhone && importButton}>
      <PreviewContent preview={preview} choices={choices} onChange={updateChoices} />
      {isPhone && (
        <View style={{ paddingHorizontal: gutter, paddingVertical: 12 }}>{importButton}</View>
      )}
    </Screen>
  );
}

function FileErrorState({ error }: { error: Error }): ReactNode {
  const { t } = useI18n();
  const chooseFile = useChooseImportFile();
  if (error instanceof MissingStagesError) {
    return (
      <EmptyState
        icon="cloud-download-outline"
        title={t('fileImport.missingStages.title')}
        message={t('fileImport.missingStages.message')}
      />
    );
  }
  return (
    <EmptyState
      icon="document-outline"
      tone="warning"
      title={t('fileImport.fileErrors.title')}
      message={
        error instanceof ImportFileError
          ? translateFileError(t, error.code)
          : t('fileImport.start.pickFailed')
      }
      action={{ label: t('fileImport.fileErrors.chooseAnother'), onPress: chooseFile }}
    />
  );
}
