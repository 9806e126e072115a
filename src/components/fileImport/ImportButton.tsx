import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useI18n } from '@/context/I18nContext';
import { countRecords, hasAmbiguousValues } from '@/domain/fileImport/importPreview';
import { useStartImport } from '@/hooks/useImportRuns';
import type { ImportRequest } from '@/services/fileImport/runImport';

interface Props {
  request: ImportRequest;
  /** True while the preview is being rebuilt for a changed choice. */
  isStale: boolean;
}

export function ImportButton({ request, isStale }: Props): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const startImport = useStartImport();
  const { preview } = request;
  const count = countRecords(preview);
  return (
    <Button
      label={
        count > 0
          ? t(`fileImport.preview.submit.${preview.recordType}`, { count })
          : t('fileImport.preview.submit.none')
      }
      icon="download-outline"
      isLoading={isStale || startImport.isPending}
      disabled={count === 0 || hasAmbiguousValues(preview) || startImport.isSuccess}
      onPress={() =>
        startImport.mutate(request, {
          onSuccess: (runId) => navigation.dispatch(StackActions.popTo('ImportResult', { runId })),
        })
      }
    />
  );
}
