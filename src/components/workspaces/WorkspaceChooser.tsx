import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { AccountRow } from '@/components/account/AccountRow';
import { ConnectionBanner } from '@/components/account/ConnectionBanner';
import { RestoreBackupButton } from '@/components/backup/RestoreBackupButton';
import { CheckMark } from '@/components/ui/CheckMark';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { useI18n } from '@/context/I18nContext';
import { useTheme } from '@/context/ThemeContext';
import type { WorkspaceSummary } from '@/domain/workspaces/workspace';
import {
  useActiveWorkspace,
  useOpenWorkspace,
  useSession,
  useVisibleWorkspaces,
} from '@/hooks/useSession';
import { useWorkspaceRefresh } from '@/hooks/useWorkspaceRefresh';
import { useUnsentChangeCount } from '@/hooks/useWorkspaces';
import { UploadRow } from './UploadRow';
import { WorkspaceRow } from './WorkspaceRow';
import { CreateWorkspaceSheet, JoinWorkspaceSheet } from './WorkspaceSheets';

/** The workspaces that the user can open, and the ways to add one. */
export function WorkspaceChooser(): ReactNode {
  const { t } = useI18n();
  const { account } = useSession();
  const summaries = useVisibleWorkspaces().data ?? [];
  const refresh = useWorkspaceRefresh();
  return (
    <>
      {account && (
        <ConnectionBanner offlineMessage={t('workspaces.chooser.offline')} query={refresh} />
      )}
      {summaries.length > 0 && (
        <Section title={t('workspaces.chooser.yours')}>
          <ListGroup>
            {summaries.map((summary) => (
              <WorkspaceOption key={summary.workspace.id} summary={summary} />
            ))}
          </ListGroup>
        </Section>
      )}
      <Section title={t('workspaces.chooser.add')}>
        {account ? (
          <NewWorkspaceOptions summaries={summaries} />
        ) : (
          <ListGroup>
            <AccountRow />
          </ListGroup>
        )}
        <RestoreBackupButton />
      </Section>
    </>
  );
}

function NewWorkspaceOptions({ summaries }: { summaries: WorkspaceSummary[] }): ReactNode {
  const { t } = useI18n();
  const [sheet, setSheet] = useState<'create' | 'join' | null>(null);
  const closeSheet = (): void => setSheet(null);
  return (
    <>
      <ListGroup>
        {summaries.map(
          ({ workspace }) =>
            workspace.isSolo && <UploadRow key={workspace.id} workspace={workspace} />,
        )}
        <ListRow
          leading={<IconBadge icon="add" size={40} />}
          title={t('workspaces.create.action')}
          subtitle={t('workspaces.create.hint')}
          hasChevron
          onPress={() => setSheet('create')}
        />
        <ListRow
          leading={<IconBadge icon="mail-open-outline" size={40} />}
          title={t('workspaces.join.action')}
          subtitle={t('workspaces.join.hint')}
          hasChevron
          onPress={() => setSheet('join')}
        />
      </ListGroup>
      {sheet === 'create' && <CreateWorkspaceSheet onClose={closeSheet} />}
      {sheet === 'join' && <JoinWorkspaceSheet onClose={closeSheet} />}
    </>
  );
}

function WorkspaceOption({ summary }: { summary: WorkspaceSummary }): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const openWorkspace = useOpenWorkspace();
  const { id } = summary.workspace;
  const isActive = useActiveWorkspace()?.workspace.id === id;
  const count = useUnsentChangeCount(id);

  return isActive ? (
    <WorkspaceRow
      summary={summary}
      trailing={<CheckMark isChecked />}
      onPress={navigation.goBack}
    />
  ) : (
    <WorkspaceRow
      summary={summary}
      value={
        count > 0 && (
          <Pill label={t('workspaces.summary.unsent', { count })} color={colors.warning} />
        )
      }
      hasChevron
      onPress={() => openWorkspace(id)}
    />
  );
}
