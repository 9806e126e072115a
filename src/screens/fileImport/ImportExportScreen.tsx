import type { ReactNode } from 'react';
import { CreateBackupRow, RestoreBackupRow } from '@/components/backup/BackupRows';
import { DeviceImportRow } from '@/components/deviceContacts/DeviceImportRow';
import { DuplicatesRow } from '@/components/duplicates/DuplicatesRow';
import { ExportSection } from '@/components/fileExport/ExportSection';
import { ChooseFileCard } from '@/components/fileImport/ChooseFileCard';
import { RecentImports } from '@/components/fileImport/RecentImports';
import { ListGroup } from '@/components/ui/ListRow';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useI18n } from '@/context/I18nContext';

export function ImportExportScreen(): ReactNode {
  const { t } = useI18n();
  return (
    <Screen kind="detail" title={t('fileImport.title')}>
      <ScreenBody>
        <ChooseFileCard />
        <ListGroup>
          <DeviceImportRow />
          <DuplicatesRow />
        </ListGroup>
        <RecentImports />
        <ExportSection />
        <Section title={t('fileImport.sections.backup')}>
          <ListGroup>
            <CreateBackupRow />
            <RestoreBackupRow />
          </ListGroup>
        </Section>
      </ScreenBody>
    </Screen>
  );
}
