import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useI18n } from '@/context/I18nContext';
import type { ImportRun } from '@/domain/fileImport/importRun';
import { joinNonEmpty } from '@/domain/text';
import { useImportRuns, useImportStatus } from '@/hooks/useImportRuns';
import { IMPORT_STATUS_BADGES } from './importStatusBadges';

export function RecentImports(): ReactNode {
  const { t } = useI18n();
  const runs = useImportRuns().data ?? [];
  if (runs.length === 0) {
    return null;
  }
  return (
    <Section title={t('fileImport.sections.recentImports')}>
      <ListGroup>
        {runs.map((run) => (
          <ImportRunRow key={run.id} run={run} />
        ))}
      </ListGroup>
    </Section>
  );
}

function ImportRunRow({ run }: { run: ImportRun }): ReactNode {
  const { t, formatDateTime } = useI18n();
  const navigation = useNavigation();
  const status = useImportStatus(run);
  return (
    <ListRow
      leading={<IconBadge {...IMPORT_STATUS_BADGES[status]} />}
      title={run.fileName}
      subtitle={joinNonEmpty([
        t(`fileImport.result.status.${status}`),
        formatDateTime(new Date(run.startedAt)),
      ])}
      hasChevron
      onPress={() => navigation.navigate('ImportResult', { runId: run.id })}
    />
  );
}
