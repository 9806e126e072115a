import { type ApiClient, createApiClient } from './api/apiClient';
import type { Database } from './database/database';
import { openDatabase } from './database/openDatabase';
import type { Adapters } from './device/adapters';
import { loadPreferenceStore, type PreferenceStore } from './preferences/preferenceStore';
import { loadSession, type Session } from './session/session';

/** The long-lived objects that the app creates at startup. */
export interface Services {
  adapters: Adapters;
  apiClient: ApiClient;
  database: Database;
  preferences: PreferenceStore;
  session: Session;
}

export async function createServices(adapters: Adapters, apiUrl: string): Promise<Services> {
  const apiClient = createApiClient(apiUrl);
  const [database, preferences, session] = await Promise.all([
    adapters.openSqlConnection().then(openDatabase),
    loadPreferenceStore(),
    loadSession(apiClient, adapters.secureStorage),
  ]);
  return { adapters, apiClient, database, preferences, session };
}
