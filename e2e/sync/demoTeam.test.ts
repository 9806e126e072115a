import { createApiClient } from '@/services/api/apiClient';
import { logIn } from '@/services/api/auth';
import { postSync } from '@/services/api/sync';
import { loadSession } from '@/services/session/session';
import { seedDemoTeam } from '@dev/demo/demoTeam';
import { DEMO_TERRITORY } from '@dev/demo/demoTerritory';
import { DEMO_OWNER, DEMO_PASSWORD, DEMO_WORKSPACE_ID } from '@dev/demo/testLogins';
import { createFakeSecureStorage } from '@dev/fakes/fakeSecureStorage';
import { getApiUrl } from './support/devServer';

test('seeding twice gives the demo team one complete territory', async () => {
  await seedDemoTeam(getApiUrl());
  await seedDemoTeam(getApiUrl());

  const client = createApiClient(getApiUrl());
  const session = await loadSession(client, createFakeSecureStorage());
  await session.startSession(
    await logIn(client, { email: DEMO_OWNER.email, password: DEMO_PASSWORD }),
  );
  const { changes } = await postSync(client, {
    workspaceId: DEMO_WORKSPACE_ID,
    deviceId: 'test',
    ops: [],
  });
  expect(changes.contacts).toHaveLength(DEMO_TERRITORY.contactCount);
  expect(changes.deals).toHaveLength(DEMO_TERRITORY.dealCount);
  expect(changes.activities).toHaveLength(DEMO_TERRITORY.activityCount);
});
