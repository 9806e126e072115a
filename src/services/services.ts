import { type ApiClient, createApiClient } from './api/apiClient';
import type { Database } from './database/database';
import { openDatabase } from './database/openDatabase';
import type { Adapters } from './device/adapters';
import { loadPreferenceStore, type PreferenceStore } from './preferences/preferenceStore';

/** The long-lived objects that the app creates at startup. */
export interface Services {
  adapters: Adapters;
  apiClient: ApiClient;
  database: Database;
  preferences: PreferenceStore;
}

export async function createServices(adapters: Adapters, apiUrl: string): Promise<Services> {
  const [database, preferences] = await Promise.all([
    adapters.openSqlConnection().then(openDatabase),
    loadPreferenceStore(),
  ]);
  return { adapters, apiClient: createApiClient(apiUrl), database, preferences };
}
