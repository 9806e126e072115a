import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { App } from '@/App';
import { openDatabase } from '@/services/database/openDatabase';
import type { WorkspaceStore } from '@/services/database/workspaceStore';
import type { Adapters } from '@/services/device/adapters';
import { createNativeAdapters } from '@/services/device/native/nativeAdapters';
import { InMemoryApiServer } from '../fakes/apiServer/inMemoryApiServer';
import { createFakeConnectivity } from '../fakes/fakeConnectivity';
import { createFakeNotifications } from '../fakes/fakeNotifications';
import { createFakeSecureStorage } from '../fakes/fakeSecureStorage';
import { openMemoryConnection } from '../fakes/nodeSqlite';
import { createTestStore } from './testStore';

interface RenderOptions {
  /** Adds records before the app starts. */
  seedRecords?: (store: WorkspaceStore) => Promise<unknown>;
  adapters?: Partial<Adapters>;
  /** Without it the device is offline, so the app sends no request. */
  apiServer?: InMemoryApiServer;
}

/** Renders the whole app with the native adapters, on the Map of a new solo workspace. */
export async function renderApp({
  seedRecords,
  adapters,
  apiServer,
}: RenderOptions = {}): Promise<WorkspaceStore> {
  const connection = openMemoryConnection();
  const store = await createTestStore(await openDatabase(connection));
  await seedRecords?.(store);
  await AsyncStorage.mergeItem(
    'preferences',
    JSON.stringify({ activeWorkspaceId: store.workspaceId }),
  );
  const connectivity = createFakeConnectivity();
  connectivity.setOnline(apiServer !== undefined);
  axios.defaults.adapter = (apiServer ?? createUnreachableServer()).adapter;

  render(
    <App
      apiUrl=""
      adapters={{
        ...createNativeAdapters(),
        openSqlConnection: async () => connection,
        connectivity,
        notifications: createFakeNotifications(),
        secureStorage: createFakeSecureStorage(),
        ...adapters,
      }}
    />,
  );
  await screen.findByRole('tab', { name: 'Map' });
  return store;
}

function createUnreachableServer(): InMemoryApiServer {
  return Object.assign(new InMemoryApiServer(), { isReachable: false });
}
