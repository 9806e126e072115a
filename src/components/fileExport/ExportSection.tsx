import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { useI18n } from '@/context/I18nContext';
import { useExportCounts, useExportFile } from '@/hooks/useFileExport';
import type { ExportKind } from '@/services/fileExport/exportFiles';

const EXPORTS: { kind: ExportKind; icon: IconName }[] = [
  { kind: 'contactsCsv', icon: 'people-outline' },
  { kind: 'contactsVcard', icon: 'id-card-outline' },
  { kind: 'dealsCsv', icon: 'briefcase-outline' },
  { kind: 'activitiesCsv', icon: 'time-outline' },
];

export function ExportSection(): ReactNode {
  const { t } = useI18n();
  const exportCounts = useExportCounts();
  const exportFile = useExportFile();

  function startExport(kind: ExportKind): void {
    if (!exportFile.isPending) {
      exportFile.mutate(kind);
    }
  }

  function renderRow(kind: ExportKind, icon: IconName, count: number): ReactNode {
    const row = { icon, title: t(`fileImport.export.${kind}`) };
    if (count === 0) {
      return <ListRow key={kind} {...row} subtitle={t('fileImport.export.empty')} />;
    }
    const isExporting = exportFile.isPending && exportFile.variables === kind;
    return (
      <ListRow
        key={kind}
        {...row}
        subtitle={t('fileImport.export.recordCount', { count })}
        trailing={
          isExporting ? (
            <ActivityIndicator size={20} aria-label={t('common.loading')} />
          ) : (
            <Icon name="share-outline" color="textMuted" />
          )
        }
        onPress={() => startExport(kind)}
      />
    );
  }

  return (
    <Section title={t('fileImport.sections.export')}>
      <QueryView query={exportCounts}>
        {(counts) => (
          <ListGroup>
            {EXPORTS.map(({ kind, icon }) => renderRow(kind, icon, counts[kind]))}
          </ListGroup>
        )}
      </QueryView>
    </Section>
  );
}
