import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ImportSummary } from '@/components/fileImport/ImportSummary';
import { QueryView } from '@/components/ui/QueryView';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { useI18n } from '@/context/I18nContext';
import { useImportRuns } from '@/hooks/useImportRuns';

export function ImportResultScreen({ route }: StaticScreenProps<{ runId: string }>): ReactNode {
  const { t } = useI18n();
  const { data: runs, error, refetch } = useImportRuns();
  const run = runs?.find(({ id }) => id === route.params.runId);
  return (
    <Screen kind="detail" title={t('fileImport.result.title')} subtitle={run?.fileName}>
      <ScreenBody>
        <QueryView query={{ data: run, error, refetch }}>
          {(loadedRun) => <ImportSummary run={loadedRun} />}
        </QueryView>
      </ScreenBody>
    </Screen>
  );
}
