import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { useI18n } from '@/context/I18nContext';
import { useAdapters, useServices } from '@/context/ServicesContext';
import { useWorkspace, useWorkspaceStore } from '@/context/WorkspaceContext';
import { BackupError } from '@/domain/backup/backupFormat';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { buildBackupFile } from '@/services/backup/writeBackup';
import { useOpenWorkspace, useVisibleWorkspaces } from './useSession';
import { buildTranslatedStages } from './useWorkspaces';

/** Writes a backup of the open workspace and offers it in the share sheet. */
export function useShareBackup(): UseMutationResult<void, Error, void> {
  const { t } = useI18n();
  const { files, photoStorage } = useAdapters();
  const store = useWorkspaceStore();
  const workspace = useWorkspace();
  return useMutation({
    mutationFn: () => files.shareFile(buildBackupFile(store, workspace, photoStorage)),
    onError: () => showErrorToast(t('backup.createFailed')),
  });
}

/** Asks for a file, restores it and opens the new workspace. Needs no open workspace. */
export function useRestoreBackup(): UseMutationResult<void, Error, void> {
  const { t } = useI18n();
  const { adapters, database } = useServices();
  const openWorkspace = useOpenWorkspace();
  const usedNames = useVisibleWorkspaces().data?.map(({ workspace }) => workspace.name);

  async function restorePickedFile(): Promise<void> {
    const file = await adapters.files.pickFile();
    if (!file) {
      return;
    }
    const workspaceId = await restoreBackup(database, file, {
      buildName: (name) => (usedNames?.includes(name) ? t('backup.restoredName', { name }) : name),
      photoStorage: adapters.photoStorage,
      defaultStages: buildTranslatedStages(t),
    });
    await openWorkspace(workspaceId);
    showToast(t('backup.restored'));
  }

  return useMutation({
    mutationFn: restorePickedFile,
    onError: (error) =>
      showErrorToast(
        t(`backup.errors.${error instanceof BackupError ? error.code : 'unexpected'}`),
      ),
  });
}
