import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { MetricCard } from '@/components/ui/MetricCard';
import { Row } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import { countStoredRows, type ImportRun } from '@/domain/fileImport/importRun';
import { useChooseImportFile } from '@/hooks/useImportFile';
import { useGeocodeProgress, useImportStatus } from '@/hooks/useImportRuns';
import { GeocodeProgressCard } from './GeocodeProgressCard';
import { ImportActions } from './ImportActions';
import { IMPORT_STATUS_BADGES } from './importStatusBadges';
import { ProgressCard } from './ProgressCard';
import { RowIssues } from './RowIssues';

const METRIC_PAIRS = [
  ['createdCount', 'updatedCount'],
  ['unchangedCount', 'skippedCount'],
] as const;

export function ImportSummary({ run }: { run: ImportRun }): ReactNode {
  const { t, formatNumber } = useI18n();
  const status = useImportStatus(run);
  const geocodeProgress = useGeocodeProgress(run.id).data;
  const chooseFile = useChooseImportFile();
  const heading = {
    ...IMPORT_STATUS_BADGES[status],
    title: t(`fileImport.result.status.${status}`),
  };
  if (status === 'undone') {
    return (
      <EmptyState
        {...heading}
        message={t('fileImport.result.undoneMessage')}
        action={{ label: t('fileImport.fileErrors.chooseAnother'), onPress: chooseFile }}
      />
    );
  }

  const storedCount = countStoredRows(run);
  const isInterrupted = status === 'interrupted';
  return (
    <>
      <ProgressCard
        {...heading}
        subtitle={t('fileImport.result.progress', { stored: storedCount, total: run.recordCount })}
        progress={status === 'finished' ? undefined : storedCount / run.recordCount}
        note={isInterrupted ? t('fileImport.result.interruptedMessage') : undefined}
      >
        {isInterrupted && (
          <Button
            label={t('fileImport.start.chooseFile')}
            icon="document-text-outline"
            variant="tonal"
            onPress={chooseFile}
          />
        )}
      </ProgressCard>
      <Row align="stretch" wrap>
        {METRIC_PAIRS.map((names) => (
          <Row key={names[0]} align="stretch" style={{ flexGrow: 1, flexBasis: 280 }}>
            {names.map((name) => (
              <MetricCard
                key={name}
                label={t(`fileImport.result.${name}`)}
                values={[formatNumber(run[name])]}
                isCompact
              />
            ))}
          </Row>
        ))}
      </Row>
      {geocodeProgress && <GeocodeProgressCard {...geocodeProgress} />}
      {status !== 'running' && <ImportActions run={run} />}
      <RowIssues issues={run.issues} />
    </>
  );
}
