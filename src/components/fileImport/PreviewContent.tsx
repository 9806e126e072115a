import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { MetricCard } from '@/components/ui/MetricCard';
import { ScreenBody } from '@/components/ui/Screen';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { Column, Row } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { countRecords, countSkippedRows } from '@/domain/fileImport/importPreview';
import { useLayout } from '@/hooks/useLayout';
import { ColumnMapping } from './ColumnMapping';
import { PreviewOptions } from './PreviewOptions';
import type { PreviewProps } from './previewProps';
import { PreviewQuestions } from './PreviewQuestions';
import { PreviewRecords } from './PreviewRecords';
import { RowIssues } from './RowIssues';
import { StageMapping } from './StageMapping';

const RECORD_TYPES = ['contact', 'deal'] as const;

/** On a wide window the result stays in view beside the settings that change it. */
export function PreviewContent(props: PreviewProps): ReactNode {
  const { hasInspectorColumn: isWide } = useLayout();
  if (!isWide) {
    return (
      <ScreenBody>
        <PreviewResult {...props} />
        <PreviewSettings {...props} />
      </ScreenBody>
    );
  }
  return (
    <Row align="stretch" fill>
      <Column fill>
        <ScreenBody>
          <PreviewResult {...props} />
        </ScreenBody>
      </Column>
      <Column fill>
        <ScreenBody>
          <PreviewSettings {...props} />
        </ScreenBody>
      </Column>
    </Row>
  );
}

function PreviewResult(props: PreviewProps): ReactNode {
  const { t, formatNumber } = useI18n();
  const { isSolo } = useWorkspace();
  const { preview } = props;
  const skippedCount = countSkippedRows(preview);
  const hasNoMappedColumn = preview.mapping?.columns.every(({ field }) => field === null);
  return (
    <>
      <Row align="stretch">
        <MetricCard
          label={t('fileImport.preview.ready')}
          values={[formatNumber(countRecords(preview))]}
          isHero
          isCompact
        />
        <MetricCard
          label={t('fileImport.preview.skipped')}
          values={[formatNumber(skippedCount)]}
          isCompact
        />
        <MetricCard
          label={t('fileImport.preview.warnings')}
          values={[formatNumber(preview.issues.length - skippedCount)]}
          isCompact
        />
      </Row>
      {!isSolo && (
        <Banner icon="people-outline" tone="primary" message={t('fileImport.preview.sharedNote')} />
      )}
      <PreviewQuestions {...props} />
      <PreviewRecords preview={preview} />
      {hasNoMappedColumn ? (
        <Banner
          icon="help-circle-outline"
          tone="warning"
          message={t('fileImport.preview.noMappedColumn')}
        />
      ) : (
        <RowIssues issues={preview.issues} />
      )}
    </>
  );
}

function PreviewSettings(props: PreviewProps): ReactNode {
  const { t } = useI18n();
  const { preview, choices, onChange } = props;
  return (
    <>
      {preview.mapping && (
        <SegmentedTabs
          options={RECORD_TYPES.map((value) => ({
            value,
            label: t(`fileImport.recordTypes.${value}`),
          }))}
          value={choices.recordType ?? preview.recordType}
          onChange={(recordType) => onChange({ recordType })}
        />
      )}
      <ColumnMapping {...props} />
      <StageMapping {...props} />
      <PreviewOptions {...props} />
    </>
  );
}
