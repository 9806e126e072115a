import type { ReactNode } from 'react';
import { ExportSection } from '@/components/fileExport/ExportSection';
import { ChooseFileCard } from '@/components/fileImport/ChooseFileCard';
import { RecentImports } from '@/components/fileImport/RecentImports';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { useI18n } from '@/context/I18nContext';

export function ImportExportScreen(): ReactNode {
  const { t } = useI18n();
  return (
    <Screen kind="detail" title={t('fileImport.title')}>
      <ScreenBody>
        <ChooseFileCard />
        <RecentImports />
        <ExportSection />
      </ScreenBody>
    </Screen>
  );
}
