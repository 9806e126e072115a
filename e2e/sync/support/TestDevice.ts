import { Agent } from 'node:http';
import { setImmediate } from 'node:timers/promises';
import axios, { type AxiosResponse } from 'axios';
import { WebSocket } from 'ws';
import { createStore } from 'zustand/vanilla';
import type { EntityName } from '@/domain/entities';
import { deriveSyncCondition } from '@/domain/sync/syncStatus';
import type { Workspace } from '@/domain/workspaces/workspace';
import { type ApiClient, createApiClient } from '@/services/api/apiClient';
import type { SyncRequest, SyncResponse } from '@/services/api/sync';
import type { Database } from '@/services/database/database';
import { ENTITY_NAMES } from '@/services/database/entityTables';
import { openDatabase } from '@/services/database/openDatabase';
import { getRecordsById, listRecords } from '@/services/database/recordReads';
import type { WorkspaceStore } from '@/services/database/workspaceStore';
import type { SqlConnection } from '@/services/device/sqlite';
import { loadSession, type Session } from '@/services/session/session';
import { createActivityStore, createSyncRunner } from '@/services/sync/syncRunner';
import { startSyncScheduler } from '@/services/sync/syncScheduler';
import { readSyncSummary } from '@/services/sync/syncSummary';
import { syncWorkspace } from '@/services/sync/syncWorkspace';
import { createFakeConnectivity } from '@dev/fakes/fakeConnectivity';
import { createFakePhotoStorage } from '@dev/fakes/fakePhotoStorage';
import { createFakeSecureStorage } from '@dev/fakes/fakeSecureStorage';
import { openMemoryConnection } from '@dev/fakes/nodeSqlite';

// Node 20 has no global WebSocket.
Object.assign(globalThis, { WebSocket });

/** Below uvicorn's 5 s, so that no request reuses a socket that the server is closing. */
const IDLE_SOCKET_TIMEOUT_MS = 2000;

/** Stands between a device and the server. `forwardRequest` sends the request on. */
export type SyncInterceptor = (
  forwardRequest: () => Promise<SyncResponse>,
  request: SyncRequest,
) => Promise<unknown>;

/** One installation of the app without its interface: the real database, session and sync code. */
export class TestDevice {
  readonly connectivity = createFakeConnectivity();
  readonly photoStorage = createFakePhotoStorage();
  readonly preferences = createStore<Record<string, unknown>>(() => ({}));
  readonly activity = createActivityStore();
  readonly wipedWorkspaces: Workspace[] = [];
  readonly onWipe = (workspace: Workspace) => this.wipedWorkspaces.push(workspace);
  apiClient!: ApiClient;
  session!: Session;
  database!: Database;
  workspaceId = '';
  clockSkewMs = 0;
  interceptSync: SyncInterceptor | null = null;
  /** Called before each SQL statement. Throwing fails the statement. */
  interceptStatement: ((sql: string) => void) | null = null;

  private readonly secureStorage = createFakeSecureStorage();
  private readonly getDeviceTime = () => Date.now() + this.clockSkewMs;

  private constructor(
    readonly apiUrl: string,
    private readonly connection: SqlConnection,
  ) {}

  static async installApp(apiUrl: string, connection = openMemoryConnection()) {
    const device = new TestDevice(apiUrl, connection);
    await device.launchApp();
    return device;
  }

  /** Starts from the stored data alone. Like SQLite after a crash, it drops an open transaction. */
  async launchApp() {
    await this.connection.execute('ROLLBACK').catch(() => undefined);
    this.interceptStatement = null;
    this.database = await openDatabase({
      execute: async (sql, parameters) => {
        // expo-sqlite answers from another thread, so requests make progress between statements.
        await setImmediate();
        this.interceptStatement?.(sql);
        return this.connection.execute(sql, parameters);
      },
    });
    this.apiClient = this.createInterceptedClient();
    this.session = await loadSession(this.apiClient, this.secureStorage, this.getDeviceTime);
  }

  /** Fails the first statement that `isLastStatement` accepts, and every later one. */
  killAppAt(isLastStatement: (sql: string) => boolean) {
    let isKilled = false;
    this.interceptStatement = (sql) => {
      isKilled ||= isLastStatement(sql);
      if (isKilled) {
        throw new Error('the process was killed');
      }
    };
  }

  get account() {
    return this.session.state.getState().account!;
  }

  get store(): WorkspaceStore {
    const { database, workspaceId, getDeviceTime } = this;
    return { database, workspaceId, userId: this.account.id, getDeviceTime };
  }

  /** Syncs once, and throws on a failure. */
  syncWorkspace() {
    return syncWorkspace(this.store, this);
  }

  /** Syncs once as the scheduler does, and returns the condition that the user then sees. */
  async attemptSync() {
    const { signal } = new AbortController();
    await createSyncRunner(this.store, this, this.activity, signal).requestSync();
    return deriveSyncCondition(await this.readSummary(), this.activity.getState());
  }

  startScheduler() {
    return startSyncScheduler(this.store, this, this.activity);
  }

  readSummary() {
    return readSyncSummary(this.store);
  }

  /** Returns a record or a tombstone. */
  async readRecord<Name extends EntityName>(entity: Name, id: string) {
    return (await getRecordsById(this.store, entity, [id])).get(id);
  }

  async readAllRecords() {
    const lists = await Promise.all(ENTITY_NAMES.map((entity) => listRecords(this.store, entity)));
    return Object.fromEntries(lists.flat().map((record) => [record.id, record]));
  }

  private createInterceptedClient() {
    const client = createApiClient(this.apiUrl);
    client.defaults.httpAgent = new Agent({ keepAlive: true, timeout: IDLE_SOCKET_TIMEOUT_MS });
    const sendRequest = axios.getAdapter('http');
    client.defaults.adapter = async (config) => {
      if (config.url !== '/sync' || !this.interceptSync) {
        return sendRequest(config);
      }
      let response: AxiosResponse = { status: 200, statusText: '', headers: {}, config, data: '' };
      const data = await this.interceptSync(async () => {
        response = await sendRequest(config);
        return JSON.parse(response.data);
      }, JSON.parse(config.data));
      return { ...response, data };
    };
    return client;
  }
}
