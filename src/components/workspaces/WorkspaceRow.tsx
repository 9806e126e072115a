import type { ComponentProps, ReactNode } from 'react';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { useI18n } from '@/context/I18nContext';
import type { WorkspaceSummary } from '@/domain/workspaces/workspace';

interface Props extends Partial<ComponentProps<typeof ListRow>> {
  summary: WorkspaceSummary;
}

export function WorkspaceRow({ summary, ...row }: Props): ReactNode {
  const { t } = useI18n();
  const { workspace, userId, memberCount } = summary;
  const role = workspace.ownerId === userId ? 'owner' : 'member';
  return workspace.isSolo ? (
    <ListRow
      leading={<IconBadge icon="phone-portrait-outline" tone="neutral" size={40} />}
      title={workspace.name}
      subtitle={t('workspaces.summary.solo')}
      {...row}
    />
  ) : (
    <ListRow
      leading={<IconBadge icon="people-outline" size={40} />}
      title={workspace.name}
      subtitle={t(`workspaces.summary.${role}`, { count: memberCount })}
      {...row}
    />
  );
}
