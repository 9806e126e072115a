import { retry } from 'es-toolkit';
import { buildDefaultStages } from '@/domain/stages/defaultStages';
import { en } from '@/i18n/locales/en';
import { createApiClient } from '@/services/api/apiClient';
import { logIn } from '@/services/api/auth';
import { fetchWorkspace } from '@/services/api/workspaces';
import { openDatabase } from '@/services/database/openDatabase';
import { createRecords } from '@/services/database/recordWrites';
import { listStages } from '@/services/database/repositories/stages';
import { saveSharedWorkspace } from '@/services/database/repositories/workspaces';
import { createWorkspaceStore } from '@/services/database/workspaceStore';
import { loadSession } from '@/services/session/session';
import { syncWorkspace } from '@/services/sync/syncWorkspace';
import { createFakeSecureStorage } from '../fakes/fakeSecureStorage';
import { openMemoryConnection } from '../fakes/nodeSqlite';
import { addDemoTerritory, DEMO_TERRITORY } from './demoTerritory';
import { DEMO_OWNER, DEMO_PASSWORD, DEMO_WORKSPACE_ID } from './testLogins';

/**
 * Acts as a device of the demo team's owner, and uploads the demo territory unless the workspace
 * has been filled before. Returns whether it added records.
 */
export async function seedDemoTeam(apiUrl: string): Promise<boolean> {
  const apiClient = createApiClient(apiUrl);
  const session = await loadSession(apiClient, createFakeSecureStorage());
  const auth = await logIn(apiClient, { email: DEMO_OWNER.email, password: DEMO_PASSWORD });
  await session.startSession(auth);

  const database = await openDatabase(openMemoryConnection());
  const store = createWorkspaceStore(database, DEMO_WORKSPACE_ID, auth.user.id);
  const details = await fetchWorkspace(apiClient, DEMO_WORKSPACE_ID);
  await saveSharedWorkspace(store, details);
  await syncWorkspace(store, { apiClient, session });
  if ((await listStages(store)).length > 0) {
    return false;
  }

  const stages = buildDefaultStages((key) => en.common.defaultStages[key]);
  const ownerIds = details.members.map((member) => member.userId);
  await createRecords(store, 'stage', stages);
  await addDemoTerritory(store, { ...DEMO_TERRITORY, ownerIds });
  // The server may have closed the idle connection while the records were generated.
  await retry(() => syncWorkspace(store, { apiClient, session }), { retries: 2 });
  return true;
}
