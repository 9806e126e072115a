import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useI18n } from '@/context/I18nContext';
import { useIsWorkspaceOwner } from '@/hooks/useMembers';
import { useActiveWorkspace, useSession, useVisibleWorkspaces } from '@/hooks/useSession';
import { useLeaveWorkspace } from '@/hooks/useWorkspaceManagement';
import { CurrencyRow } from './CurrencyRow';
import { NewInviteRow } from './NewInviteRow';
import { RequestRow } from './RequestRow';
import { UploadRow } from './UploadRow';
import { WorkspaceRow } from './WorkspaceRow';

export function WorkspaceSection(): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const active = useActiveWorkspace();
  const isSignedIn = useSession().account !== null;
  const workspaceCount = useVisibleWorkspaces().data?.length ?? 0;
  const canSwitch = isSignedIn || workspaceCount > 1;
  const isOwner = useIsWorkspaceOwner();
  const leaveWorkspace = useLeaveWorkspace();
  const switchAction = {
    label: t('workspaces.switch'),
    onPress: (): void => navigation.navigate('Workspaces'),
  };

  return (
    <Section title={t('workspaces.section')} action={canSwitch ? switchAction : undefined}>
      <ListGroup>
        {active && <WorkspaceRow summary={active} />}
        {active?.workspace.isSolo && isSignedIn && <UploadRow workspace={active.workspace} />}
        {isOwner && !active?.workspace.isSolo && <NewInviteRow />}
      </ListGroup>
      <ListGroup>
        <ListRow
          title={t('stages.title')}
          icon="albums-outline"
          hasChevron
          onPress={() => navigation.navigate('Stages')}
        />
        <ListRow
          title={t('tags.title')}
          icon="pricetags-outline"
          hasChevron
          onPress={() => navigation.navigate('Tags')}
        />
        <CurrencyRow />
        {isOwner ? (
          <ListRow
            icon="options-outline"
            title={t('workspaces.settings.title')}
            subtitle={t('workspaces.settings.hint')}
            hasChevron
            onPress={() => navigation.navigate('WorkspaceSettings')}
          />
        ) : (
          <RequestRow
            icon="exit-outline"
            title={t('workspaces.leave.action')}
            isDestructive
            request={leaveWorkspace}
          />
        )}
      </ListGroup>
    </Section>
  );
}
