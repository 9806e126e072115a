import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CreateBackupRow } from '@/components/backup/BackupRows';
import { RejectionList } from '@/components/sync/RejectionList';
import { SyncOverview } from '@/components/sync/SyncOverview';
import { SyncStatusCard } from '@/components/sync/SyncStatusCard';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { ReadableColumn, Screen, ScreenBody } from '@/components/ui/Screen';
import { UploadRow } from '@/components/workspaces/UploadRow';
import { useI18n } from '@/context/I18nContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useSession } from '@/hooks/useSession';
import { useRejections, useSyncSummary } from '@/hooks/useSync';

export function SyncScreen(): ReactNode {
  const { t } = useI18n();
  const { name, isSolo } = useWorkspace();
  return (
    <Screen kind="detail" title={t('sync.title')} subtitle={name}>
      {isSolo ? <SoloWorkspaceContent /> : <SharedWorkspaceContent />}
    </Screen>
  );
}

function SoloWorkspaceContent(): ReactNode {
  const { t } = useI18n();
  const { navigate } = useNavigation();
  const workspace = useWorkspace();
  const { account, isExpired } = useSession();
  return (
    <ScreenBody>
      <SyncStatusCard condition="local">
        {account && !isExpired ? (
          <ListGroup>
            <UploadRow workspace={workspace} />
          </ListGroup>
        ) : (
          <Button
            label={t('sync.signIn')}
            icon="log-in-outline"
            onPress={() => navigate('SignIn')}
          />
        )}
      </SyncStatusCard>
      <ListGroup>
        <CreateBackupRow />
      </ListGroup>
    </ScreenBody>
  );
}

function SharedWorkspaceContent(): ReactNode {
  const overview = (
    <QueryView query={useSyncSummary()}>
      {(summary) => <SyncOverview summary={summary} />}
    </QueryView>
  );
  return (
    <ReadableColumn>
      <QueryView query={useRejections()}>
        {(rejections) => <RejectionList rejections={rejections} header={overview} />}
      </QueryView>
    </ReadableColumn>
  );
}
