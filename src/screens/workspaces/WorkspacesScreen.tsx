import type { ReactNode } from 'react';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { WorkspaceChooser } from '@/components/workspaces/WorkspaceChooser';
import { useI18n } from '@/context/I18nContext';

export function WorkspacesScreen(): ReactNode {
  const { t } = useI18n();
  return (
    <Screen kind="detail" title={t('workspaces.title')}>
      <ScreenBody>
        <WorkspaceChooser />
      </ScreenBody>
    </Screen>
  );
}
