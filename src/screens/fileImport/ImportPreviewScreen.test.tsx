import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildDefaultStages } from '@/domain/stages/defaultStages';
import { postSync } from '@/services/api/sync';
import { InMemoryApiServer } from '@dev/fakes/apiServer/inMemoryApiServer';
import { createPickedFile } from '@dev/fakes/blobFile';
import { renderApp } from '@dev/testing/renderApp';
import { createTestTeam, createTestUser, type TestUser } from '@dev/testing/testUsers';

const DEAL_FILE = createPickedFile('deals.csv', new Blob(['Deal,Value,Company\nRollout,500,Acme']));
const SYNC_INTERVAL_MS = 60_000;

let apiServer: InMemoryApiServer;
let user: TestUser;
let workspaceId: string;

beforeEach(async () => {
  apiServer = new InMemoryApiServer();
  user = await createTestUser(apiServer);
  workspaceId = await createTestTeam(apiServer, user);
  const files = { pickFile: async () => DEAL_FILE, shareFile: jest.fn() };
  await renderApp({ apiServer, adapters: { files, secureStorage: user.secureStorage } });
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  fireEvent.press(await screen.findByText('Switch workspace'));
  await screen.findByText('North Sales');
});

async function previewDealsInTeamWorkspace() {
  await act(async () => fireEvent.press(screen.getByText('North Sales')));
  fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  fireEvent.press(await screen.findByText('Import and export'));
  fireEvent.press(await screen.findByText('Choose a file'));
}

function pushStagesFromOtherDevice() {
  const ops = buildDefaultStages((key) => key).map((stage) => ({
    id: `create-${stage.name}`,
    entity: 'stage' as const,
    entityId: stage.name,
    op: 'upsert' as const,
    payload: { ...stage },
    updatedAt: new Date().toISOString(),
  }));
  return postSync(user.apiClient, { workspaceId, deviceId: 'other', cursor: null, ops });
}

test('the preview waits for the first pull', async () => {
  apiServer.isReachable = false;

  await previewDealsInTeamWorkspace();

  expect(await screen.findByText('The download continues where it stopped.')).toBeOnTheScreen();
});

test('a preview of deals says that the stages have not synced', async () => {
  await previewDealsInTeamWorkspace();

  expect(await screen.findByText('Waiting for the pipeline stages')).toBeOnTheScreen();
});

test('a preview of deals opens when the stages arrive', async () => {
  await previewDealsInTeamWorkspace();
  await screen.findByText('Waiting for the pipeline stages');

  await pushStagesFromOtherDevice();
  await act(() => jest.advanceTimersByTimeAsync(SYNC_INTERVAL_MS));

  expect(await screen.findByText('Import 1 deal')).toBeOnTheScreen();
});
