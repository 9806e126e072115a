import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { AccountRow } from '@/components/account/AccountRow';
import { ConnectionBanner } from '@/components/account/ConnectionBanner';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { InviteList } from '@/components/workspaces/InviteList';
import { MemberList } from '@/components/workspaces/MemberList';
import { UploadRow } from '@/components/workspaces/UploadRow';
import {
  DeleteWorkspaceSheet,
  RenameWorkspaceSheet,
} from '@/components/workspaces/WorkspaceSheets';
import { useI18n } from '@/context/I18nContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useInvites } from '@/hooks/useInvites';
import { useIsWorkspaceOwner } from '@/hooks/useMembers';
import { useSession } from '@/hooks/useSession';

/** For the owner only. It closes when the ownership is transferred, here or on another device. */
export function WorkspaceSettingsScreen(): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const isOwner = useIsWorkspaceOwner();

  useEffect(() => {
    if (!isOwner) {
      navigation.dispatch(StackActions.popToTop());
    }
  }, [isOwner, navigation]);

  return (
    <Screen kind="detail" title={t('workspaces.settings.title')}>
      {isOwner && <WorkspaceSettings />}
    </Screen>
  );
}

function WorkspaceSettings(): ReactNode {
  const { t } = useI18n();
  const workspace = useWorkspace();
  const { account } = useSession();
  const invites = useInvites();
  const [sheet, setSheet] = useState<'rename' | 'delete' | null>(null);
  const closeSheet = (): void => setSheet(null);

  return (
    <ScreenBody>
      {!workspace.isSolo && (
        <ConnectionBanner offlineMessage={t('workspaces.settings.offline')} query={invites} />
      )}
      <Section title={t('workspaces.settings.general')}>
        <ListGroup>
          <ListRow
            icon="create-outline"
            title={t('workspaces.settings.name')}
            value={workspace.name}
            hasChevron
            onPress={() => setSheet('rename')}
          />
        </ListGroup>
      </Section>
      {workspace.isSolo ? (
        <Section title={t('workspaces.settings.team')}>
          <ListGroup>{account ? <UploadRow workspace={workspace} /> : <AccountRow />}</ListGroup>
        </Section>
      ) : (
        <>
          <MemberList />
          <InviteList query={invites} />
        </>
      )}
      <ListGroup>
        <ListRow
          icon="trash-outline"
          title={t('workspaces.deletion.action')}
          isDestructive
          onPress={() => setSheet('delete')}
        />
      </ListGroup>
      {sheet === 'rename' && <RenameWorkspaceSheet onClose={closeSheet} />}
      {sheet === 'delete' && <DeleteWorkspaceSheet onClose={closeSheet} />}
    </ScreenBody>
  );
}
