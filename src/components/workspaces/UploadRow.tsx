import type { ReactNode } from 'react';
import { IconBadge } from '@/components/ui/IconBadge';
import { useI18n } from '@/context/I18nContext';
import type { Workspace } from '@/domain/workspaces/workspace';
import { useUploadWorkspace } from '@/hooks/useWorkspaces';
import { RequestRow } from './RequestRow';

export function UploadRow({ workspace }: { workspace: Workspace }): ReactNode {
  const { t } = useI18n();
  const uploadWorkspace = useUploadWorkspace(workspace);
  return (
    <RequestRow
      leading={<IconBadge icon="cloud-upload-outline" size={40} />}
      title={t('workspaces.upload.action', { workspace: workspace.name })}
      subtitle={t('workspaces.upload.hint')}
      hasChevron
      request={uploadWorkspace}
    />
  );
}
